import { createBlankDevice } from './createDraft';
import { createSocket } from './socketEdits';
import { getPreset } from './socketPresets';
import {
  changeConnector,
  changeMaxRate,
  listConnectorSignals,
  overrideProperties,
} from './socketProperties';

function createPresetSocket(presetId) {
  return createSocket(createBlankDevice('Draft'), 'rear', getPreset(presetId));
}

it('gives an XLR output a male connector', () => {
  expect(createPresetSocket('line:out').connectorTypeId).toBe('xlr3-m');
});

it('offers only the signals that the connector carries', () => {
  expect(listConnectorSignals(createPresetSocket('mains:in'))).toMatchObject([{ id: 'mains' }]);
});

it('keeps a signal and its level on a connector that carries it', () => {
  expect(changeConnector(createPresetSocket('mic:in'), 'jack-635')).toMatchObject({
    signalTypeIds: ['analog-audio'],
    level: 'mic',
  });
});

it('replaces a signal and its level on a connector that cannot carry it', () => {
  expect(changeConnector(createPresetSocket('mic:in'), 'hdmi')).toMatchObject({
    signalTypeIds: ['hdmi-21', 'hdmi-20', 'hdmi-14', 'hdmi-hd'],
    level: 'digital',
  });
});

it('removes the faster speeds when the maximum rate is lowered', () => {
  expect(changeMaxRate(createPresetSocket('sdi-12g:in'), 'sdi-3g')).toMatchObject({
    signalTypeIds: ['sdi-3g', 'sdi-hd', 'sdi-sd'],
    maxRateGbps: 2.97,
  });
});

it('keeps Dante as the main signal when the Ethernet rate changes', () => {
  expect(changeMaxRate(createPresetSocket('dante:bidi'), 'ethernet-100m').signalTypeIds).toEqual([
    'dante',
    'ethernet-100m',
  ]);
});

it('drops modes that would override a chosen level', () => {
  expect(
    overrideProperties(createPresetSocket('mic-line:in'), { level: 'instrument' }).socketModes,
  ).toBeUndefined();
});
