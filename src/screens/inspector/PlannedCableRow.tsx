import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import { STATUS_ICONS } from '../../component/theme/icons';
import { useLocalization } from '../../store/core/storeContext';
import type { ConnectionCheck } from '../../types/rules';
import { joinLabelWords } from '../../utils/format/lineBreaks';
import { describeViolation } from '../../utils/rules/describeViolation';

interface PlannedCableRowProps {
  fromLabel: string;
  toLabel: string;
  cableNumber: string | undefined;
  /** Undefined when the cable's far end is missing. */
  check: ConnectionCheck | undefined;
}

/** A cable in the preview of a bulk edit, with its first violation. */
export function PlannedCableRow({
  fromLabel,
  toLabel,
  cableNumber,
  check,
}: PlannedCableRowProps): ReactElement {
  const localization = useLocalization();
  const violation = check?.violations[0];
  const tone = check ? (violation?.severity ?? 'success') : 'error';
  return (
    <Row
      icon={STATUS_ICONS[tone]}
      iconColor={tone}
      title={`${joinLabelWords(fromLabel)} → ${joinLabelWords(toLabel)}`}
      subtitle={violation && describeViolation(violation, localization).reason}
      value={cableNumber}
    />
  );
}
