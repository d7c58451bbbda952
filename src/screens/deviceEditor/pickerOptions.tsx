import type { PickerOption } from '../../component/controls/OptionSheet';
import { SocketBadge } from '../../component/panel/SocketBadge';
import type { Localization } from '../../types/localization';
import type { Socket, SocketProperties } from '../../types/socket';
import { localizeName } from '../../utils/catalogue/localizeName';
import { memoizeByObject } from '../../utils/collections/memoize';
import {
  describePreset,
  getPresetProperties,
  SOCKET_PRESETS,
} from '../../utils/deviceEditor/socketPresets';
import { describeSocketCabling } from '../../utils/deviceText/describeSocketCabling';

function createCablingOption(
  socket: SocketProperties,
  localization: Localization,
): Omit<PickerOption<string>, 'value' | 'label'> {
  return {
    description: describeSocketCabling(socket, localization),
    picture: <SocketBadge socket={socket} />,
  };
}

export function createSocketOption(
  socket: Socket,
  localization: Localization,
): PickerOption<string> {
  return { ...createCablingOption(socket, localization), value: socket.id, label: socket.label };
}

export const listPresetOptions = memoizeByObject(
  (localization: Localization): PickerOption<string>[] =>
    SOCKET_PRESETS.map((preset) => ({
      ...createCablingOption(getPresetProperties(preset), localization),
      value: preset.id,
      label: describePreset(preset, localization),
      searchAliases: [localizeName(preset.profile, localization.language)],
    })),
);
