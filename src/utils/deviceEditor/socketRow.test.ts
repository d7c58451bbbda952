import { createDraftWithRows, createRowDraft } from '../../../dev/factories/deviceEditor';
import { validateDevice } from '../catalogue/validateDevice';
import { createBlankDevice } from './createDraft';
import { changeRackSize } from './panelEdits';
import { addSockets } from './socketEdits';
import { SOCKET_PRESETS } from './socketPresets';
import { createRowSockets } from './socketRow';

it.each([
  ['a 16 × 16 router', [createRowDraft('sdi-12g:in', 16), createRowDraft('sdi-12g:out', 16)]],
  ['a 24-way patch panel', [createRowDraft('patch-rj45:bidi', 24)]],
  ['16 XLR inputs', [createRowDraft('mic:in', 16)]],
])('fits %s into one rack unit', (_name, rows) => {
  expect(validateDevice(createDraftWithRows('accessory', rows))).toEqual([]);
});

it('continues the numbering of an earlier row', () => {
  const { sockets } = createDraftWithRows('router', [
    createRowDraft('sdi-12g:in', 2),
    createRowDraft('sdi-3g:in', 2),
  ]);

  expect(sockets.map(({ label }) => label)).toEqual([
    'SDI IN 1',
    'SDI IN 2',
    'SDI IN 3',
    'SDI IN 4',
  ]);
});

it('numbers from the right on request', () => {
  const row = createRowDraft('sdi-12g:in', 3, {
    origin: { xMm: 100, yMm: 20 },
    pitchMm: 20,
    isRightToLeft: true,
  });

  const { sockets } = createDraftWithRows('router', [row]);

  expect(sockets.map(({ x }) => Math.round(x * 482.6))).toEqual([140, 120, 100]);
});

it('keeps a row that starts near the edge inside the panel', () => {
  const row = createRowDraft('sdi-12g:in', 8, { origin: { xMm: 480, yMm: 43 } });

  expect(validateDevice(createDraftWithRows('router', [row]))).toEqual([]);
});

it('gives a valid socket for every preset', () => {
  const device = changeRackSize(createBlankDevice('Draft'), { rackUnits: 2 });

  const problems = SOCKET_PRESETS.flatMap(({ id }) =>
    validateDevice(addSockets(device, createRowSockets(device, createRowDraft(id, 1)))),
  );

  expect(problems).toEqual([]);
});
