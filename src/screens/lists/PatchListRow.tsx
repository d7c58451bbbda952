import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Touchable } from '../../component/controls/Touchable';
import { SPACING } from '../../component/theme/tokens';
import { TEXT_STYLES } from '../../component/theme/typography';
import { useLocalization } from '../../store/core/storeContext';
import type { PatchRow } from '../../types/lists';
import { joinLastWords } from '../../utils/format/lineBreaks';
import { describePatchRow, formatPatchCableName } from '../../utils/lists/describeRows';
import { InstallCheckbox } from '../install/InstallCheckbox';
import { END_MARKER_SIZE, PatchEndText } from './PatchEndText';
import { PatchStatusLine } from './PatchStatusLine';

interface PatchListRowProps {
  row: PatchRow;
  /** Puts the number, the ends and the cable side by side. */
  hasColumns?: boolean;
  hasCheckbox?: boolean;
  onPress: () => void;
}

export function PatchListRow({
  row,
  hasColumns = false,
  hasCheckbox = false,
  onPress,
}: PatchListRowProps): ReactElement {
  const localization = useLocalization();
  const { cable, family } = row;
  const cableName = joinLastWords(formatPatchCableName(row, localization));

  const number = (
    <AppText
      variant="monoStrong"
      color={family}
      style={hasColumns ? styles.numberColumn : styles.number}
    >
      {cable.cableNumber}
    </AppText>
  );
  const ends = (
    <View style={hasColumns && styles.endColumns}>
      <PatchEndText row={row} end="from" style={hasColumns && styles.fill} />
      <PatchEndText row={row} end="to" style={hasColumns && styles.fill} />
    </View>
  );
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={describePatchRow(row, localization)}
        onPress={onPress}
        style={styles.content}
      >
        <View style={[styles.line, hasColumns && styles.columns]}>
          {number}
          {hasColumns && ends}
          <AppText variant="secondary" style={styles.cableName}>
            {cableName}
          </AppText>
        </View>
        {!hasColumns && ends}
        <View style={hasColumns && styles.indentedRemarks}>
          {cable.label ? (
            <AppText variant="secondary" style={styles.label}>
              {cable.label}
            </AppText>
          ) : null}
          <PatchStatusLine row={row} />
        </View>
      </Touchable>
      {hasCheckbox && <InstallCheckbox cable={cable} />}
    </View>
  );
}

const NUMBER_COLUMN_WIDTH = 64;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 24 },
  columns: { alignItems: 'flex-start', minHeight: 0 },
  number: { maxWidth: '60%' },
  numberColumn: { width: NUMBER_COLUMN_WIDTH },
  endColumns: { flex: 3.3, flexDirection: 'row', gap: SPACING.md },
  cableName: { flex: 1, lineHeight: TEXT_STYLES.body.lineHeight, textAlign: 'right' },
  label: { paddingLeft: END_MARKER_SIZE + SPACING.sm },
  indentedRemarks: { paddingLeft: NUMBER_COLUMN_WIDTH + SPACING.md },
});
