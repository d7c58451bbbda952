import type { ReactElement } from 'react';

import { OptionPicker } from '../../component/controls/OptionPicker';
import { useLocalization } from '../../store/core/storeContext';
import type { UnmatchedName } from '../../types/stock';
import { useCableTypeOptions } from './useCableTypeOptions';

interface UnmatchedNamePickerProps {
  unmatchedName: UnmatchedName;
  /** Undefined leaves the name's rows out. */
  onSelect: (cableTypeId: string | undefined) => void;
  onClose: () => void;
}

export function UnmatchedNamePicker({
  unmatchedName,
  ...pickerProps
}: UnmatchedNamePickerProps): ReactElement {
  const { translate } = useLocalization();
  const cableTypeOptions = useCableTypeOptions();
  return (
    <OptionPicker
      {...pickerProps}
      title={translate('stock.fields.name')}
      subtitle={unmatchedName.name}
      options={[
        { value: undefined, label: translate('stock.import.leaveOut') },
        ...cableTypeOptions,
      ]}
      value={unmatchedName.cableTypeId}
    />
  );
}
