import { createFlypackContent } from '../../../dev/factories/flypack';
import { createGraph } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createCable, createLocation } from '../../../dev/factories/records';
import { describeUnconfirmedLengths } from './unconfirmedLengths';

const UNCONFIRMED_LOCATIONS = [createLocation({ name: 'Room', isConfirmed: false })];

function describeContent(content) {
  return describeUnconfirmedLengths(
    createGraph(createFlypackContent(content)),
    createLocalization(),
  );
}

it('counts the cables that run to an unconfirmed location', () => {
  expect(describeContent({ locations: UNCONFIRMED_LOCATIONS })).toBe(
    '1 length depends on unconfirmed distances (Room).',
  );
});

it('ignores a confirmed location', () => {
  expect(describeContent({ locations: [createLocation({ isConfirmed: true })] })).toBeUndefined();
});

it('ignores an overridden length', () => {
  const cables = [createCable('Camera/sdi-out', 'Router/sdi-in-1', { overrideLengthM: 4 })];

  expect(describeContent({ locations: UNCONFIRMED_LOCATIONS, cables })).toBeUndefined();
});
