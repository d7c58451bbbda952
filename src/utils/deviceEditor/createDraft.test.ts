import { createLocalization } from '../../../dev/factories/localization';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { createCatalogue } from '../catalogue/createCatalogue';
import { createDraft, duplicateDevice } from './createDraft';
import { createDeviceForm, parseDeviceForm } from './deviceForm';
import { finishDraft } from './finishDraft';

const catalogue = createCatalogue([]);

function mapPortIndices({ sockets }) {
  return Object.fromEntries(sockets.map(({ id, routerPortIndex }) => [id, routerPortIndex]));
}

it('makes the panels of a duplicate approximate and drops their references', () => {
  const { panels } = duplicateDevice(catalogue.findDevice(DEVICE_IDS.router), 'Copy');

  for (const panel of panels) {
    expect(panel).toMatchObject({ layoutAccuracy: 'approximate', referenceUrl: undefined });
  }
});

it('saves a duplicate of every catalogue router with its port numbers', () => {
  const routers = catalogue.listDeviceHeaders().filter(({ category }) => category === 'router');

  for (const { id } of routers) {
    const original = catalogue.findDevice(id);
    const draft = duplicateDevice(original, 'Copy');
    expect(mapPortIndices(finishDraft(draft, draft))).toEqual(mapPortIndices(original));
  }
});

it('accepts the name and figures of every catalogue device', () => {
  const localization = createLocalization();

  const rejectedHeaders = catalogue
    .listDeviceHeaders()
    .filter(
      (header) => !parseDeviceForm(createDeviceForm(header, localization), localization).fields,
    );

  expect(rejectedHeaders).toEqual([]);
});

it('has no draft for a deleted device', () => {
  expect(
    createDraft({ mode: 'edit', deviceId: 'deleted' }, new Map(), createLocalization()),
  ).toBeUndefined();
});
