import type { ReactElement } from 'react';

import { CommitTextField } from '../../component/controls/CommitTextField';
import { useLocalization } from '../../store/core/storeContext';
import type { LengthEstimate } from '../../types/length';
import { formatLengthValue } from '../../utils/format/formatNumber';
import { parseLengthM, parseOptional } from '../../utils/format/parseInput';

interface LengthFieldProps {
  overrideLengthM: number | undefined;
  estimate: LengthEstimate | undefined;
  onCommit: (overrideLengthM: number | undefined) => void;
}

/** An empty field means that the estimate applies. */
export function LengthField({
  overrideLengthM,
  estimate,
  onCommit,
}: LengthFieldProps): ReactElement {
  const localization = useLocalization();
  const { translate, lengthUnit } = localization;
  return (
    <CommitTextField
      label={translate('inspector.length.real')}
      hint={translate('inspector.length.realHint')}
      inputMode="decimal"
      suffix={lengthUnit}
      placeholder={estimate && formatLengthValue(estimate.lengthM, localization)}
      value={overrideLengthM === undefined ? '' : formatLengthValue(overrideLengthM, localization)}
      parse={(text) => parseOptional(text, parseLengthM, localization)}
      onCommit={onCommit}
    />
  );
}
