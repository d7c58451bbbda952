import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Card } from '../../component/controls/Card';
import { Divider } from '../../component/controls/Divider';
import { CableTypeBadge } from '../../component/panel/CableTypeBadge';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { StockItem } from '../../types/records';
import type { StockCardContent } from '../../utils/stock/listStockCards';
import { sumQuantities } from '../../utils/stock/stockChanges';
import { StockRow } from './StockRow';

interface StockCardProps {
  content: StockCardContent;
  onEdit: (item: StockItem) => void;
}

export function StockCard({
  content: { cableTypeId, title, items },
  onEdit,
}: StockCardProps): ReactElement {
  const { translate } = useLocalization();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="secondary">
            {translate('common.cableCount', { count: sumQuantities(items) })}
          </AppText>
        </View>
        <CableTypeBadge cableTypeId={cableTypeId} />
      </View>
      {items.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          <StockRow item={item} onPress={() => onEdit(item)} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  titles: { flex: 1 },
});
