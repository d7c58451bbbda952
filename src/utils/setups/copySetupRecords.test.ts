import { createSetupChanges } from '../../../dev/factories/graph';
import {
  createCable,
  createInstance,
  createLocation,
  createRackCase,
  createRackItem,
} from '../../../dev/factories/records';
import { copySetupRecords } from './copySetupRecords';

const [{ record: setup }, ...children] = createSetupChanges({
  locations: [createLocation({ id: 'old-location' })],
  rackCases: [createRackCase({ id: 'old-case' })],
  rackItems: [createRackItem('old-case', { id: 'old-shelf' })],
  instances: [
    createInstance('old-instance', 'camera-model', {
      name: 'Camera 1',
      caseId: 'old-case',
      shelfId: 'old-shelf',
      locationId: 'old-location',
    }),
  ],
  cables: [createCable('old-instance/out', 'old-dangling/in', { id: 'old-cable', label: 'PGM' })],
});
const copy = copySetupRecords({ setup, children });
const copiesByType = Object.fromEntries(copy.children.map(({ type, record }) => [type, record]));

it('leaves no id of the original in the copy', () => {
  expect(JSON.stringify(copy)).not.toMatch(new RegExp(`old-|${setup.id}`));
});

it("redirects a device's references", () => {
  expect(copiesByType.instance).toMatchObject({
    setupId: copy.setup.id,
    caseId: copiesByType.rackCase.id,
    shelfId: copiesByType.rackItem.id,
    locationId: copiesByType.location.id,
  });
});

it('redirects a shelf to the copied case', () => {
  expect(copiesByType.rackItem.caseId).toBe(copiesByType.rackCase.id);
});

it('redirects a cable to the same socket of the copied device', () => {
  expect(copiesByType.cable.fromSocketRef).toEqual({
    instanceId: copiesByType.instance.id,
    socketId: 'out',
  });
});

it('keeps the fields that are not references', () => {
  expect(copiesByType.cable).toMatchObject({ cableNumber: 'V001', label: 'PGM' });
});
