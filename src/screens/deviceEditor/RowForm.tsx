import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerRow } from '../../component/controls/PickerRow';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { StepperRow } from '../../component/controls/StepperRow';
import { SwitchRow } from '../../component/controls/SwitchRow';
import { TextField } from '../../component/controls/TextField';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { updateRow } from '../../store/deviceEditor/toolCommands';
import type { RowDraft } from '../../types/deviceEditor';
import { formatLabel } from '../../utils/deviceEditor/socketLabels';
import { getPreset } from '../../utils/deviceEditor/socketPresets';
import { resolveRow } from '../../utils/deviceEditor/socketRow';
import { formatDecimal } from '../../utils/format/formatNumber';
import { NudgePad } from './NudgePad';
import { listPresetOptions } from './pickerOptions';

const COMMON_COUNTS = [2, 4, 8, 12, 16, 24, 32];
const MAX_SOCKET_COUNT = 96;
const MAX_ROW_COUNT = 8;
const MAX_FIRST_NUMBER = 999;
const MAX_LABEL_PREFIX_LENGTH = 40;
const PITCH_RANGE_MM = { minimum: 4, maximum: 200, step: 0.5 };

export function RowForm({ row }: { row: RowDraft }): ReactElement {
  const editor = useEditor();
  const localization = useLocalization();
  const { translate, language } = localization;
  const device = useEditorState((state) => state.device);
  const { count, rowCount, pitchMm, origin, labelPrefix, firstNumber } = resolveRow(device, row);
  const changeRow = (fields: Partial<RowDraft>): void => updateRow(editor, fields);
  return (
    <View style={styles.form}>
      <SegmentedControl
        accessibilityLabel={translate('editor.row.count')}
        options={COMMON_COUNTS.map((value) => ({ value, label: String(value) }))}
        value={count}
        onChange={(value) => changeRow({ count: value })}
      />
      <RowGroup>
        <StepperRow
          title={translate('editor.row.count')}
          value={count}
          minimum={1}
          maximum={MAX_SOCKET_COUNT}
          onChange={(value) => changeRow({ count: value })}
        />
        <PickerRow
          title={translate('editor.row.preset')}
          options={listPresetOptions(localization)}
          value={row.preset.id}
          onChange={(presetId) => changeRow({ preset: getPreset(presetId) })}
        />
        <StepperRow
          title={translate('editor.row.rowCount')}
          value={rowCount}
          minimum={1}
          maximum={Math.min(count, MAX_ROW_COUNT)}
          onChange={(value) => changeRow({ rowCount: value })}
        />
        <StepperRow
          {...PITCH_RANGE_MM}
          title={translate('editor.row.pitch')}
          value={pitchMm}
          valueText={`${formatDecimal(pitchMm, language)} mm`}
          onChange={(value) => changeRow({ pitchMm: value })}
        />
        <Row
          title={translate('editor.row.position')}
          trailing={<NudgePad point={origin} onChange={(point) => changeRow({ origin: point })} />}
        />
      </RowGroup>
      <TextField
        label={translate('editor.socket.label')}
        hint={`${formatLabel(labelPrefix, firstNumber)} … ${formatLabel(labelPrefix, firstNumber + count - 1)}`}
        value={labelPrefix}
        maxLength={MAX_LABEL_PREFIX_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => changeRow({ labelPrefix: text })}
      />
      <RowGroup>
        <StepperRow
          title={translate('editor.row.firstNumber')}
          value={firstNumber}
          minimum={0}
          maximum={MAX_FIRST_NUMBER}
          onChange={(value) => changeRow({ firstNumber: value })}
        />
        {rowCount > 1 && (
          <SwitchRow
            title={translate('editor.row.byColumn')}
            isChecked={row.order === 'column'}
            onChange={(isChecked) => changeRow({ order: isChecked ? 'column' : 'row' })}
          />
        )}
        <SwitchRow
          title={translate('editor.row.rightToLeft')}
          isChecked={row.isRightToLeft}
          onChange={(isRightToLeft) => changeRow({ isRightToLeft })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md, paddingTop: SPACING.xs } });
