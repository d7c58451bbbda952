import type { SocketProfile } from '../../types/catalogueFile';
import type { SocketPreset } from '../../types/deviceEditor';
import type { Localization } from '../../types/localization';
import type { PanelSide, SocketDirection } from '../../types/socket';
import { localizeName } from '../catalogue/localizeName';
import { listSocketProfiles } from '../catalogue/socketProfiles';
import { indexById } from '../collections/indexById';
import { findMainSignal } from '../graph/socketSignals';

/** The connector of a profile that is used against its own direction. */
const OPPOSITE_CONNECTOR_IDS: Record<string, string> = {
  'xlr3-f': 'xlr3-m',
  'xlr5-f': 'xlr5-m',
  'iec-c14': 'iec-c13',
};

/** Panels are printed in English in every market, so labels are not translated. */
const LABEL_STEMS: Record<string, string> = {
  mic: 'MIC',
  line: 'LINE',
  'line-jack': 'LINE',
  'line-unbalanced': 'LINE',
  headphones: 'PHONES',
  reference: 'REF',
  mains: 'AC',
  dc: 'DC',
};

/** The profiles whose preset has a shorter name, which also tells the connector. */
const SHORT_NAME_KEYS = ['mic', 'line', 'line-jack', 'reference', 'patch-bnc', 'mains'] as const;

export const SOCKET_PRESETS: readonly SocketPreset[] = listSocketProfiles().flatMap((profile) => {
  const directions: SocketDirection[] =
    profile.properties.direction === 'bidi' ? ['bidi'] : ['in', 'out'];
  return directions.map((direction) => ({ id: `${profile.id}:${direction}`, profile, direction }));
});

const presetsById = indexById(SOCKET_PRESETS);

export function getPreset(presetId: string): SocketPreset {
  const preset = presetsById.get(presetId);
  if (!preset) throw new Error(`No socket preset with presetId ${presetId}`);
  return preset;
}

export const DEFAULT_PRESET = getPreset('sdi-12g:in');

export const COMMON_PRESETS = [
  'sdi-12g:in',
  'sdi-12g:out',
  'hdmi-20:in',
  'hdmi-20:out',
  'mic:in',
  'line:in',
  'line:out',
  'ethernet-1g:bidi',
  'sdi-3g:in',
  'sdi-3g:out',
  'line-jack:in',
  'line-jack:out',
  'reference:in',
  'patch-bnc:bidi',
  'mains:in',
].map(getPreset);

export function getPresetProperties({
  profile: { properties },
  direction,
}: SocketPreset): SocketProfile['properties'] {
  if (direction === properties.direction) return properties;
  const connectorTypeId =
    OPPOSITE_CONNECTOR_IDS[properties.connectorTypeId] ?? properties.connectorTypeId;
  return { ...properties, direction, connectorTypeId };
}

/** Returns a name such as "12G-SDI in" or "XLR mic in". */
export function describePreset(
  { profile, direction }: SocketPreset,
  { translate, language }: Localization,
): string {
  const shortNameKey = SHORT_NAME_KEYS.find((key) => key === profile.id);
  const name = shortNameKey
    ? translate(`editor.presets.shortNames.${shortNameKey}`)
    : localizeName(profile, language);
  return direction === 'bidi' ? name : translate(`editor.presets.${direction}`, { name });
}

/** Returns a label without its number, such as "SDI IN". Patch points are named after their `side`. */
export function createLabelPrefix({ profile, direction }: SocketPreset, side: PanelSide): string {
  const { passThrough, signalTypeIds } = profile.properties;
  if (passThrough) return side.toUpperCase();
  const stem = LABEL_STEMS[profile.id] ?? findMainSignal(signalTypeIds)?.standard ?? profile.name;
  return (direction === 'bidi' ? stem : `${stem} ${direction}`).toUpperCase();
}
