import { type ReactElement, useState } from 'react';

import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { TextPromptSheet } from '../../component/controls/TextPromptSheet';
import { useLocalization } from '../../store/core/storeContext';
import type { Panel } from '../../types/catalogue';
import { PANEL_SIZE_RANGE_MM } from '../../utils/deviceEditor/panelEdits';
import { formatDecimal } from '../../utils/format/formatNumber';
import { parseNumber } from '../../utils/format/parseInput';

const DIMENSIONS = ['widthMm', 'heightMm'] as const;

interface PanelSizeRowsProps {
  panel: Panel;
  onChange: (fields: Partial<Panel>) => void;
}

/** The size of a panel that no rack dictates. */
export function PanelSizeRows({ panel, onChange }: PanelSizeRowsProps): ReactElement {
  const localization = useLocalization();
  const { translate, language } = localization;
  const [editedDimension, setEditedDimension] = useState<(typeof DIMENSIONS)[number]>();
  return (
    <>
      <RowGroup>
        {DIMENSIONS.map((dimension) => (
          <Row
            key={dimension}
            title={translate(`editor.panel.${dimension}`)}
            value={`${formatDecimal(panel[dimension], language, 1)} mm`}
            onPress={() => setEditedDimension(dimension)}
          />
        ))}
      </RowGroup>
      {editedDimension && (
        <TextPromptSheet
          title={translate(`install.panel.${panel.side}`)}
          label={translate(`editor.panel.${editedDimension}`)}
          suffix="mm"
          inputMode="decimal"
          initialText={formatDecimal(panel[editedDimension], language, 1)}
          confirmLabel={translate('common.done')}
          parse={(text) => parseNumber(text, PANEL_SIZE_RANGE_MM, localization)}
          onSubmit={(sizeMm) => onChange({ [editedDimension]: sizeMm })}
          onClose={() => setEditedDimension(undefined)}
        />
      )}
    </>
  );
}
