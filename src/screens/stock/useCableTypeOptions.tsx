import { useMemo } from 'react';

import type { PickerOption } from '../../component/controls/OptionSheet';
import { CableTypeBadge } from '../../component/panel/CableTypeBadge';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import { localizeName } from '../../utils/catalogue/localizeName';
import { listStockCableTypes } from '../../utils/stock/listStockCableTypes';

export function useCableTypeOptions(): PickerOption<string>[] {
  const { language } = useLocalization();
  const stockItems = useAppState((state) => state.tables.stockItem);
  return useMemo(
    () =>
      listStockCableTypes(stockItems).map((cableType) => ({
        value: cableType.id,
        label: localizeName(cableType, language),
        picture: <CableTypeBadge cableTypeId={cableType.id} />,
        searchAliases: [cableType.name, ...(cableType.searchAliases ?? [])],
      })),
    [stockItems, language],
  );
}
