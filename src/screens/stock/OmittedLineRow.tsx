import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import { getToneColorName } from '../../component/theme/colors';
import { STATUS_ICONS, type StatusTone } from '../../component/theme/icons';
import { useLocalization } from '../../store/core/storeContext';
import type { OmittedLine } from '../../types/stock';

interface OmittedLineRowProps {
  line: OmittedLine;
  tone: StatusTone;
}

export function OmittedLineRow({ line, tone }: OmittedLineRowProps): ReactElement {
  const { translate } = useLocalization();
  const { lineNumber, text, cause } = line;
  return (
    <Row
      icon={STATUS_ICONS[tone]}
      iconColor={getToneColorName(tone)}
      title={translate('stock.import.line', { lineNumber, text })}
      subtitle={cause}
    />
  );
}
