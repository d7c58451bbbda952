import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../component/controls/RowGroup';
import { Section } from '../../component/controls/Section';
import { SegmentedRow } from '../../component/controls/SegmentedRow';
import { StepperRow } from '../../component/controls/StepperRow';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { editDraft } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { MAX_DEVICE_RACK_UNITS, WIDTH_FRACTIONS } from '../../types/catalogue';
import { changeRackSize } from '../../utils/deviceEditor/panelEdits';
import { CategoryRow } from './CategoryRow';
import { DeviceField } from './DeviceField';

export function DeviceStep(): ReactElement {
  const editor = useEditor();
  const { translate } = useLocalization();
  const { rackUnits, widthFraction } = useEditorState((state) => state.device);
  return (
    <>
      <View style={styles.names}>
        <DeviceField name="model" placeholder={translate('editor.device.modelPlaceholder')} />
        <DeviceField name="maker" placeholder={translate('editor.device.optional')} />
      </View>
      <RowGroup>
        <CategoryRow />
        <StepperRow
          title={translate('editor.device.height')}
          subtitle={translate(
            rackUnits > 0 ? 'editor.device.heightHint' : 'editor.device.notRacked',
          )}
          value={rackUnits}
          valueText={translate('common.rackUnits', { count: rackUnits })}
          minimum={0}
          maximum={MAX_DEVICE_RACK_UNITS}
          onChange={(value) =>
            editDraft(editor, (device) => changeRackSize(device, { rackUnits: value }))
          }
        />
        {rackUnits > 0 && (
          <SegmentedRow
            title={translate('editor.device.width')}
            options={WIDTH_FRACTIONS.map((value) => ({
              value,
              label: translate(`editor.device.widths.${value}`),
            }))}
            value={widthFraction}
            onChange={(value) =>
              editDraft(editor, (device) => changeRackSize(device, { widthFraction: value }))
            }
          />
        )}
      </RowGroup>
      <Section footnote={translate('editor.device.figuresHint')}>
        <View style={styles.figures}>
          <DeviceField name="depthMm" suffix="mm" />
          <DeviceField name="weightKg" suffix="kg" />
          <DeviceField name="powerW" suffix="W" />
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  names: { gap: SPACING.md },
  figures: { flexDirection: 'row', gap: SPACING.sm },
});
