import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../component/controls/RowGroup';
import { Section } from '../../component/controls/Section';
import { SegmentedRow } from '../../component/controls/SegmentedRow';
import { StepperRow } from '../../component/controls/StepperRow';
import { SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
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
  const isLow = useIsLowLayout();
  return (
    <>
      <View style={isLow ? styles.columns : styles.names}>
        <DeviceField
          name="model"
          style={isLow && styles.column}
          placeholder={translate('editor.device.modelPlaceholder')}
        />
        <DeviceField
          name="maker"
          style={isLow && styles.column}
          placeholder={translate('editor.device.optional')}
        />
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
        <View style={styles.columns}>
          <DeviceField name="depthMm" suffix="mm" style={styles.column} />
          <DeviceField name="weightKg" suffix="kg" style={styles.column} />
          <DeviceField name="powerW" suffix="W" style={styles.column} />
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  names: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.sm },
});
