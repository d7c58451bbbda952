import { createDraftWithRows, createRowDraft } from '../../../dev/factories/deviceEditor';
import { createGraph } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createCable, createInstance } from '../../../dev/factories/records';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import { createCatalogue } from '../catalogue/createCatalogue';
import { describeRoutes } from '../deviceText/describeRoutes';
import { checkCable } from '../rules/checkConnection';
import { duplicateDevice } from './createDraft';
import { finishDraft } from './finishDraft';
import { createRouteDraft, loadRouteDraft } from './routeDraft';
import { applyRouteDraft, changeCategory } from './routeEdits';
import { routeAnyToAny, routeFrontToRear } from './routeShortcuts';
import { removeSocket, reorderSocket, replaceSocket } from './socketEdits';

const SDI_ROWS = [createRowDraft('sdi-12g:in', 2), createRowDraft('sdi-12g:out', 2)];

function listPassThroughs({ sockets }) {
  return sockets.map(({ passThrough }) => passThrough);
}

function createRoutedPair(category, profileId) {
  const device = createDraftWithRows(category, [
    createRowDraft(`${profileId}:in`, 1),
    createRowDraft(`${profileId}:out`, 1),
  ]);
  const [input, output] = device.sockets;
  return applyRouteDraft(device, {
    ...createRouteDraft(device),
    fromSocketIds: [input.id],
    toSocketIds: [output.id],
  });
}

it.each([
  ['distributionAmplifier', 'sdi-12g', [undefined, 'active']],
  ['recorder', 'sdi-12g', [undefined, undefined]],
  ['converter', 'sdi-12g', [undefined, undefined]],
  ['power', 'mains', ['passive', 'passive']],
])('sets passThrough for the default route of a %s', (category, profileId, expected) => {
  expect(listPassThroughs(createRoutedPair(category, profileId))).toEqual(expected);
});

it('removes a route and its passThrough together with its last input', () => {
  const device = createRoutedPair('distributionAmplifier', 'sdi-12g');

  expect(removeSocket(device, device.sockets[0].id)).toMatchObject({
    routes: [],
    sockets: [{ passThrough: undefined }],
  });
});

it('saves a patch point that became an input without passThrough', () => {
  const draft = createDraftWithRows('monitor', [createRowDraft('patch-bnc:bidi', 1)]);
  const editedDraft = replaceSocket(draft, { ...draft.sockets[0], direction: 'in' });

  expect(listPassThroughs(finishDraft(editedDraft, draft))).toEqual([undefined]);
});

it('keeps the breaks of edited normals', () => {
  const patchbay = duplicateDevice(createCatalogue([]).findDevice(DEVICE_IDS.patchbay), 'Copy');
  const listBreaks = ({ routes }) => routes.flatMap((route) => route.breakSocketIds ?? []);
  const normalIds = patchbay.routes.filter((route) => route.breakSocketIds).map(({ id }) => id);

  const edited = applyRouteDraft(patchbay, loadRouteDraft(patchbay, normalIds));

  expect(listBreaks(edited)).toEqual(listBreaks(patchbay));
});

describe('any input to any output', () => {
  const router = routeAnyToAny(createDraftWithRows('router', SDI_ROWS));

  it('passes a 3G signal through a 12G router to a 3G monitor', () => {
    const graph = createGraph({
      customDevices: [router],
      instances: [
        createInstance('camera', DEVICE_IDS.camera3g),
        createInstance('router', router.id),
        createInstance('monitor', DEVICE_IDS.monitor3g),
      ],
      cables: [
        createCable('camera/sdi-out', `router/${router.sockets[0].id}`),
        createCable(`router/${router.sockets[3].id}`, 'monitor/sdi-in-1', { id: 'output' }),
      ],
    });

    expect(checkCable(graph, graph.cables.get('output')).violations).toEqual([]);
  });

  it('leaves out reference, network and power sockets', () => {
    const otherRows = ['reference:in', 'ethernet-1g:bidi', 'mains:in'].map((presetId) =>
      createRowDraft(presetId, 1),
    );

    const device = routeAnyToAny(createDraftWithRows('router', [...SDI_ROWS, ...otherRows]));

    expect(describeRoutes(device, createLocalization())).toMatchObject([
      { sentence: 'SDI IN 1–2 can reach any of SDI OUT 1–2' },
    ]);
  });

  it('replaces its own matrix when repeated', () => {
    expect(routeAnyToAny(router).routes).toHaveLength(1);
  });

  it('stops repeating when the router becomes a switcher', () => {
    expect(listPassThroughs(changeCategory(router, 'switcher'))).not.toContain('active');
  });

  it('numbers inputs and outputs separately, in socket order', () => {
    const { sockets } = finishDraft(reorderSocket(router, router.sockets[1], 0), router);

    expect(sockets.map(({ label, routerPortIndex }) => [label, routerPortIndex])).toEqual([
      ['SDI IN 2', 0],
      ['SDI IN 1', 1],
      ['SDI OUT 1', 0],
      ['SDI OUT 2', 1],
    ]);
  });
});

describe('front to rear', () => {
  function createPatchPanel(frontCount, rearCount) {
    return createDraftWithRows('patchPanel', [
      createRowDraft('mic:in', frontCount, { side: 'front' }),
      createRowDraft('line:out', rearCount),
    ]);
  }

  it('links each socket with its partner only', () => {
    const { sockets, routes } = routeFrontToRear(createPatchPanel(2, 2));

    expect(routes).toMatchObject([
      { mode: 'fixed', fromSocketIds: [sockets[0].id], toSocketIds: [sockets[2].id] },
      { mode: 'fixed', fromSocketIds: [sockets[1].id], toSocketIds: [sockets[3].id] },
    ]);
  });

  it('makes patch points of both sides', () => {
    const patchPoint = { direction: 'bidi', passThrough: 'passive', level: 'n/a' };

    expect(routeFrontToRear(createPatchPanel(1, 1)).sockets).toMatchObject([
      patchPoint,
      patchPoint,
    ]);
  });

  it('refuses unequal socket counts', () => {
    expect(routeFrontToRear(createPatchPanel(2, 3))).toBeUndefined();
  });
});
