import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Chip } from '../../component/controls/Chip';
import { FamilyDot } from '../../component/lists/FamilyDot';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { addToStock } from '../../store/stock/stockCommands';
import type { PackingRow } from '../../types/lists';
import { describeShortfall, formatCableName, formatSpares } from '../../utils/lists/describeRows';
import { useStockUndoToast } from '../stock/useStockUndoToast';

export function ShortfallRow({ row }: { row: PackingRow }): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const showUndoToast = useStockUndoToast();
  const { cableTypeId, lengthM, missingCount: quantity } = row;
  const cable = formatCableName(row, localization);
  const spares = formatSpares(row, localization);

  function addMissingCables(): void {
    const undo = addToStock(store, [{ cableTypeId, lengthM, quantity }]);
    showUndoToast(translate('stock.added', { quantity, cable }), undo);
  }

  return (
    <View style={styles.row}>
      <FamilyDot family={row.family} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{describeShortfall(row, localization)}</AppText>
        {spares !== '' && (
          <AppText variant="secondary">{translate('lists.packing.spares', { spares })}</AppText>
        )}
      </View>
      <Chip
        label={translate('lists.packing.addToStock')}
        accessibilityLabel={translate('lists.packing.addCableToStock', { quantity, cable })}
        onPress={addMissingCables}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1, paddingVertical: 10 },
});
