import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../component/controls/Button';
import { Card } from '../../component/controls/Card';
import { FormSheet } from '../../component/controls/FormSheet';
import { PickerRow } from '../../component/controls/PickerRow';
import { TextField } from '../../component/controls/TextField';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { addToStock, deleteStockItem, updateStockItem } from '../../store/stock/stockCommands';
import type { StockItem } from '../../types/records';
import type { StockFields } from '../../types/stock';
import { formatCableName } from '../../utils/lists/describeRows';
import { useCableTypeOptions } from './useCableTypeOptions';
import { useStockItemForm } from './useStockItemForm';
import { useStockUndoToast } from './useStockUndoToast';

interface StockItemSheetProps {
  /** Unset when adding. */
  item?: StockItem;
  onClose: () => void;
}

export function StockItemSheet({ item, onClose }: StockItemSheetProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate, lengthUnit } = localization;
  const cableTypeOptions = useCableTypeOptions();
  const showUndoToast = useStockUndoToast();
  const form = useStockItemForm(item);
  const dismissal = useSheetDismissal(onClose);

  function submitForm(): void {
    const fields = form.validateFields();
    if (fields) dismissal.dismissSheet(() => saveItem(fields));
  }

  function saveItem(fields: StockFields): void {
    // A row that a sync has deleted during the edit is added again.
    if (item && store.getState().tables.stockItem.has(item.id)) {
      updateStockItem(store, item.id, fields);
    } else {
      const cable = formatCableName(fields, localization);
      const undo = addToStock(store, [fields]);
      showUndoToast(translate('stock.added', { quantity: fields.quantity, cable }), undo);
    }
  }

  function deleteItem(deletedItem: StockItem): void {
    const cable = formatCableName(deletedItem, localization);
    const undo = deleteStockItem(store, deletedItem.id);
    showUndoToast(translate('stock.deleted', { cable }), undo);
  }

  return (
    <FormSheet
      dismissal={dismissal}
      isDirty={form.isDirty}
      title={item ? formatCableName(item, localization) : translate('stock.addCables')}
      footer={
        <View style={styles.columns}>
          {item && (
            <Button
              variant="destructive"
              icon={Trash2}
              label={translate('common.delete')}
              onPress={() => dismissal.dismissSheet(() => deleteItem(item))}
              style={styles.column}
            />
          )}
          <Button label={translate('common.save')} onPress={submitForm} style={styles.column} />
        </View>
      }
      onClose={onClose}
    >
      <Card>
        <PickerRow
          title={translate('stock.fields.name')}
          options={cableTypeOptions}
          value={form.values.cableTypeId}
          onChange={(cableTypeId) => form.updateValues({ cableTypeId })}
        />
      </Card>
      <View style={styles.columns}>
        <TextField
          selectTextOnFocus
          label={translate('stock.fields.length')}
          inputMode="decimal"
          suffix={lengthUnit}
          value={form.values.lengthText}
          errorMessage={form.lengthError}
          onChangeText={(lengthText) => form.updateValues({ lengthText })}
          onSubmitEditing={submitForm}
          style={styles.column}
        />
        <TextField
          selectTextOnFocus
          label={translate('stock.fields.quantity')}
          inputMode="numeric"
          value={form.values.quantityText}
          errorMessage={form.quantityError}
          onChangeText={(quantityText) => form.updateValues({ quantityText })}
          onSubmitEditing={submitForm}
          style={styles.column}
        />
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
