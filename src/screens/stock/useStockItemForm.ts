import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { useLocalization } from '../../store/core/storeContext';
import type { StockItem } from '../../types/records';
import type { StockFields } from '../../types/stock';
import { formatLengthValue } from '../../utils/format/formatNumber';
import { acceptInput } from '../../utils/format/parseInput';
import { DEFAULT_CABLE_TYPE_ID } from '../../utils/stock/listStockCableTypes';
import { parseStockLengthM, parseStockQuantity } from '../../utils/stock/parseStockFields';

interface StockItemValues {
  cableTypeId: string;
  lengthText: string;
  quantityText: string;
}

interface StockItemForm {
  values: StockItemValues;
  /** The errors appear after the first call of `validateFields`. */
  lengthError: string | undefined;
  quantityError: string | undefined;
  isDirty: boolean;
  updateValues: (values: Partial<StockItemValues>) => void;
  /** Returns undefined while a field is invalid. */
  validateFields: () => StockFields | undefined;
}

export function useStockItemForm(item: StockItem | undefined): StockItemForm {
  const localization = useLocalization();
  const initialValues: StockItemValues = {
    cableTypeId: item?.cableTypeId ?? DEFAULT_CABLE_TYPE_ID,
    lengthText: item ? formatLengthValue(item.lengthM, localization) : '',
    quantityText: String(item?.quantity ?? 1),
  };
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  // The displayed length is rounded, so an untouched field keeps the stored value.
  const lengthM =
    item && values.lengthText === initialValues.lengthText
      ? acceptInput(item.lengthM)
      : parseStockLengthM(values.lengthText, localization);
  const quantity = parseStockQuantity(values.quantityText, localization);

  return {
    values,
    lengthError: hasSubmitted && !lengthM.isValid ? lengthM.message : undefined,
    quantityError: hasSubmitted && !quantity.isValid ? quantity.message : undefined,
    isDirty: !shallow(values, initialValues),
    updateValues: (changedValues) => setValues({ ...values, ...changedValues }),
    validateFields: () => {
      setHasSubmitted(true);
      if (!lengthM.isValid || !quantity.isValid) return undefined;
      return { cableTypeId: values.cableTypeId, lengthM: lengthM.value, quantity: quantity.value };
    },
  };
}
