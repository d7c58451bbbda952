import type { ReactElement } from 'react';

import { PickerRow } from '../../component/controls/PickerRow';
import { useLocalization } from '../../store/core/storeContext';
import { listSignalTypes } from '../../utils/catalogue/cablingTypes';
import { localizeName } from '../../utils/catalogue/localizeName';

interface SdiRateRowProps {
  rateGbps: number | undefined;
  /** The label of the option that removes the limit. */
  unsetLabel: string;
  onChange: (rateGbps: number | undefined) => void;
}

export function SdiRateRow({ rateGbps, unsetLabel, onChange }: SdiRateRowProps): ReactElement {
  const { translate, language } = useLocalization();
  const rateOptions = listSignalTypes()
    .filter(({ standard }) => standard === 'sdi')
    .map((signalType) => ({
      value: signalType.rateGbps,
      label: localizeName(signalType, language),
    }));
  return (
    <PickerRow
      title={translate('workspace.details.sdiRate')}
      options={[{ value: undefined, label: unsetLabel }, ...rateOptions]}
      value={rateGbps}
      onChange={onChange}
    />
  );
}
