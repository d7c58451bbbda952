import { type ReactElement, useState } from 'react';

import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { SegmentedRow } from '../../component/controls/SegmentedRow';
import { TextPromptSheet } from '../../component/controls/TextPromptSheet';
import { selectSettings } from '../../store/core/selectors';
import { updateSettings } from '../../store/core/settingsCommands';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { PAPER_SIZES } from '../../types/records';
import { formatDecimal } from '../../utils/format/formatNumber';
import { parseNumber } from '../../utils/format/parseInput';

const SLACK_PERCENT_RANGE = { minimum: 0, maximum: 100 };

export function PlanningSection(): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate, language } = localization;
  const settings = useAppState(selectSettings);
  const [isEditingSlack, setIsEditingSlack] = useState(false);
  const slackText = formatDecimal(settings.slackPercent, language);
  return (
    <>
      <RowGroup title={translate('settings.planning')} footnote={translate('settings.slackHint')}>
        <SegmentedRow
          title={translate('settings.defaultPaper')}
          options={PAPER_SIZES.map((value) => ({ value, label: value }))}
          value={settings.defaultPaper}
          onChange={(defaultPaper) => updateSettings(store, { defaultPaper })}
        />
        <Row
          title={translate('settings.slack')}
          value={`${slackText} %`}
          onPress={() => setIsEditingSlack(true)}
        />
      </RowGroup>
      {isEditingSlack && (
        <TextPromptSheet
          title={translate('settings.slack')}
          label={translate('settings.slackField')}
          hint={translate('settings.slackHint')}
          suffix="%"
          inputMode="decimal"
          initialText={slackText}
          confirmLabel={translate('common.save')}
          parse={(text) => parseNumber(text, SLACK_PERCENT_RANGE, localization)}
          onSubmit={(slackPercent) => updateSettings(store, { slackPercent })}
          onClose={() => setIsEditingSlack(false)}
        />
      )}
    </>
  );
}
