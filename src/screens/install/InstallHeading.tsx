import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../component/controls/ProgressBar';
import { GroupHeading } from '../../component/lists/GroupHeading';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { ListSection, PatchRow } from '../../types/lists';
import { countInstalled } from '../../utils/lists/installation';

/** The progress of one case, location or device. */
export function InstallHeading({
  section,
}: {
  section: ListSection<PatchRow>;
}): ReactElement | null {
  const { translate } = useLocalization();
  const { title, rows } = section;
  if (title === undefined) return null;
  const installedCount = countInstalled(rows);
  return (
    <View style={styles.heading}>
      <GroupHeading
        title={title}
        summary={translate('lists.fraction', { part: installedCount, total: rows.length })}
      />
      <ProgressBar accessibilityLabel={title} fraction={installedCount / rows.length} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: SPACING.md } });
