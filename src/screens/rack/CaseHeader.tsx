import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { IconButton } from '../../component/controls/IconButton';
import { PageTitle } from '../../component/rack/PageTitle';
import { SPACING } from '../../component/theme/tokens';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '../../component/theme/typography';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import { flipCase } from '../../store/rack/caseCommands';
import type { RackCase } from '../../types/records';
import { calculateCaseTotals } from '../../utils/rack/caseTotals';
import { describeMissingFigures, describeTotals } from '../../utils/rack/describeTotals';
import { ViewSideSwitch } from './ViewSideSwitch';

interface CaseHeaderProps {
  rackCase: RackCase;
  hasSideSwitch: boolean;
  /** Aligns the header with the sides of the case. */
  margin: number;
}

export const CaseHeader = memo(function CaseHeader({
  rackCase,
  hasSideSwitch,
  margin,
}: CaseHeaderProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const totals = calculateCaseTotals(useSetupGraph(), rackCase);
  const notes = [
    rackCase.flipped && translate('rack.case.flipped'),
    describeMissingFigures(totals, localization),
  ];
  return (
    <View style={[styles.header, { paddingHorizontal: margin }]}>
      <View style={styles.row}>
        <PageTitle
          name={rackCase.name}
          summary={describeTotals(rackCase, totals, localization)}
          onPress={() => openInspector(store, { kind: 'rackCase', caseId: rackCase.id })}
        />
        {hasSideSwitch && <ViewSideSwitch />}
        <IconButton
          icon={RefreshCw}
          variant={rackCase.flipped ? 'primary' : 'secondary'}
          accessibilityLabel={translate('rack.case.flip')}
          onPress={() => flipCase(store, rackCase.id)}
        />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.notes}
      >
        {notes.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: 2, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The line keeps its height while empty, so that the case does not move when a note appears.
  notes: { minHeight: TEXT_STYLES.caption.lineHeight },
});
