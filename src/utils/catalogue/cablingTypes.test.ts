import { SIGNAL_FAMILIES } from '../../types/cabling';
import { socketPropertiesSchema } from '../../types/socket';
import { listDuplicates } from '../collections/listDuplicates';
import {
  findCableType,
  findConnectorType,
  findMaxRateGbps,
  findSignalType,
  listCableTypes,
  listConnectorTypes,
  listSignalTypes,
} from './cablingTypes';
import { localizeName } from './localizeName';
import { listSocketProfiles } from './socketProfiles';

describe.each([
  ['connector types', listConnectorTypes()],
  ['signal types', listSignalTypes()],
  ['cable types', listCableTypes()],
  ['socket profiles', listSocketProfiles()],
])('%s', (_description, items) => {
  it('have unique ids', () => {
    expect(listDuplicates(items, (item) => item.id)).toEqual([]);
  });

  it.each(['en', 'de'])('have unique names in %s', (language) => {
    expect(listDuplicates(items, (item) => localizeName(item, language))).toEqual([]);
  });
});

it('assigns every signal type to a known family', () => {
  expect(listSignalTypes().filter(({ family }) => !SIGNAL_FAMILIES.includes(family))).toEqual([]);
});

it('has a cable type for every connector type', () => {
  expect(listConnectorTypes().filter(({ cableTypeIds }) => cableTypeIds.length === 0)).toEqual([]);
});

it('refers only to known connector types', () => {
  const ids = listCableTypes().flatMap(({ ends }) =>
    ends.flatMap((end) => end.matingConnectorTypeIds),
  );

  expect(ids.filter((id) => !findConnectorType(id))).toEqual([]);
});

it('refers only to known signal types', () => {
  const runLimits = listCableTypes().flatMap((cableType) => cableType.runLimits ?? []);
  const ids = [
    ...listConnectorTypes().flatMap((connectorType) => connectorType.signalTypeIds),
    ...listCableTypes().flatMap((cableType) => cableType.preferredSignalTypeIds ?? []),
    ...runLimits.flatMap((runLimit) => runLimit.signalTypeIds ?? []),
  ];

  expect(ids.filter((id) => !findSignalType(id))).toEqual([]);
});

it('has only socket profiles with valid fields', () => {
  const invalidProfiles = listSocketProfiles().filter(
    ({ properties }) => !socketPropertiesSchema.safeParse(properties).success,
  );

  expect(invalidProfiles).toEqual([]);
});

it('has only socket profiles whose connector carries their signals', () => {
  const unsupportedIds = listSocketProfiles().flatMap(({ properties }) => {
    const connectorType = findConnectorType(properties.connectorTypeId);
    return properties.signalTypeIds.filter((id) => !connectorType.signalTypeIds.includes(id));
  });

  expect(unsupportedIds).toEqual([]);
});

it('prefers the 75 Ω, 12G cable named BNC for a BNC socket', () => {
  const cableType = findCableType(findConnectorType('bnc').cableTypeIds[0]);

  expect(cableType).toMatchObject({
    name: 'BNC',
    maxRateGbps: 11.88,
    ends: [{ impedanceOhm: 75 }, { impedanceOhm: 75 }],
  });
});

it.each([
  ['sdi-12g', 70],
  ['aes3', 100],
  ['usb-2', 5],
])('limits %s to %d m', (signalTypeId, expectedM) => {
  expect(findSignalType(signalTypeId).errorAboveM).toBe(expectedM);
});

it('finds no maximum rate for analogue signals', () => {
  expect(findMaxRateGbps(['analog-audio', 'composite'])).toBeUndefined();
});
