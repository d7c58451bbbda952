import type { ReactElement } from 'react';

import { AppText } from '../../component/controls/AppText';
import { Row } from '../../component/controls/Row';
import { CableTypeBadge } from '../../component/panel/CableTypeBadge';
import { useLocalization } from '../../store/core/storeContext';
import type { StockImportRow, StockMergeMode } from '../../types/stock';
import { formatCableName } from '../../utils/lists/describeRows';
import { mergeQuantity } from '../../utils/stock/stockChanges';

interface ImportRowProps {
  row: StockImportRow;
  mergeMode: StockMergeMode;
}

export function ImportRow({ row, mergeMode }: ImportRowProps): ReactElement {
  const localization = useLocalization();
  const { ownedQuantity, quantity } = row;
  const change =
    ownedQuantity === undefined
      ? undefined
      : localization.translate('stock.import.quantityChange', {
          before: ownedQuantity,
          after: mergeQuantity(ownedQuantity, quantity, mergeMode),
        });
  return (
    <Row
      leading={<CableTypeBadge cableTypeId={row.cableTypeId} />}
      title={formatCableName(row, localization)}
      subtitle={change}
      trailing={<AppText variant="monoStrong">{quantity}</AppText>}
    />
  );
}
