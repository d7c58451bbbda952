import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerRow } from '../../component/controls/PickerRow';
import { RowGroup } from '../../component/controls/RowGroup';
import { SocketBadge } from '../../component/panel/SocketBadge';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import {
  COMMON_PRESETS,
  describePreset,
  getPreset,
  getPresetProperties,
} from '../../utils/deviceEditor/socketPresets';
import { listPresetOptions } from './pickerOptions';
import { Tile } from './Tile';

/** Chooses what a tap on the panel places. The tiles are shortcuts into the full list. */
export function PresetPalette(): ReactElement {
  const editor = useEditor();
  const localization = useLocalization();
  const { translate } = localization;
  const selectedPreset = useEditorState((state) => state.preset);
  return (
    <>
      <RowGroup>
        <PickerRow
          title={translate('editor.presets.next')}
          options={listPresetOptions(localization)}
          value={selectedPreset.id}
          onChange={(presetId) => editor.setState({ preset: getPreset(presetId) })}
        />
      </RowGroup>
      <View role="radiogroup" aria-label={translate('editor.presets.next')} style={styles.tiles}>
        {COMMON_PRESETS.map((preset) => (
          <Tile
            key={preset.id}
            label={describePreset(preset, localization)}
            isSelected={preset === selectedPreset}
            onPress={() => editor.setState({ preset })}
          >
            <SocketBadge socket={getPresetProperties(preset)} />
          </Tile>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
