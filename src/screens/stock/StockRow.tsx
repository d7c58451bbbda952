import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../component/controls/Row';
import { Stepper } from '../../component/controls/Stepper';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { updateStockItem } from '../../store/stock/stockCommands';
import type { StockItem } from '../../types/records';
import { formatLength } from '../../utils/format/formatNumber';
import { formatCableName } from '../../utils/lists/describeRows';
import { describeCoveredBucket } from '../../utils/stock/describeCoveredBucket';
import { QUANTITY_RANGE } from '../../utils/stock/parseStockFields';

interface StockRowProps {
  item: StockItem;
  onPress: () => void;
}

export function StockRow({ item, onPress }: StockRowProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const name = formatCableName(item, localization);
  const bucketNote = describeCoveredBucket(item.lengthM, localization);
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <Row
          title={formatLength(item.lengthM, localization)}
          subtitle={bucketNote}
          accessibilityLabel={bucketNote ? `${name}, ${bucketNote}` : name}
          hasChevron={false}
          onPress={onPress}
        />
      </View>
      <Stepper
        accessibilityLabel={name}
        value={item.quantity}
        minimum={QUANTITY_RANGE.minimum}
        maximum={QUANTITY_RANGE.maximum}
        onChange={(quantity) => updateStockItem(store, item.id, { quantity })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  name: { flex: 1 },
});
