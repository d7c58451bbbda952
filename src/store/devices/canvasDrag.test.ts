import { parseSocketRef } from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import { createWiredStudio } from '../../../dev/factories/studio';
import type { PointMm } from '../../types/drawing';
import { findSocketAnchor } from '../../utils/canvas/layoutCanvas';
import { updateCable } from '../cables/cableCommands';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';
import { openInspector } from '../core/workspaceCommands';
import { finishDrag, moveDrag, startDrag } from './canvasDrag';
import { deleteInstance } from './deviceCommands';

const viewport = { pointsPerMm: 1, offsetX: 0, offsetY: 0 };

let store: AppStore;
let triggerHaptic: jest.Mock;

beforeEach(async () => {
  triggerHaptic = jest.fn();
  store = await createTestStore(createWiredStudio(), { triggerHaptic });
});

function locateSocket(socketKey: string) {
  return findSocketAnchor(getOpenGraph(store), parseSocketRef(socketKey))!;
}

function pressAndMove(from: PointMm, to: PointMm) {
  const screenPoint = { x: from.xMm, y: from.yMm };
  return moveDrag(store, startDrag(store, { screenPoint, viewport, isOnHandle: false })!, to, 1);
}

function dragBetweenSockets(fromSocketKey: string, toSocketKey: string) {
  const target = locateSocket(toSocketKey);
  return finishDrag(store, pressAndMove(locateSocket(fromSocketKey), target), target);
}

it('confirms the start, the target and the new cable with haptics', () => {
  dragBetweenSockets('Router/sdi-out-1', 'Camera/sdi-in');

  expect(triggerHaptic.mock.calls.flat()).toEqual(['impact', 'selection', 'success']);
});

it('refuses the nearest socket although a compatible one is within reach', () => {
  const result = dragBetweenSockets('Router/sdi-out-1', 'Camera/sdi-out');

  expect(result?.check.violations[0]?.ruleId).toBe('direction-mismatch');
  expect(getOpenGraph(store).cables.size).toBe(2);
});

it('connects the previewed socket, wherever the lifting finger slips', () => {
  const drag = pressAndMove(locateSocket('Monitor/sdi-out-1'), locateSocket('Router/sdi-in-5'));

  const result = finishDrag(store, drag, locateSocket('Router/sdi-in-7'));

  expect(result?.cable?.toSocketRef.socketId).toBe('sdi-in-5');
});

it('ignores a release on a device that was deleted during the drag', () => {
  const target = locateSocket('Camera/sdi-in');
  const drag = pressAndMove(locateSocket('Router/sdi-out-1'), target);
  deleteInstance(store, 'Camera');

  expect(finishDrag(store, drag, target)).toBeUndefined();
});

it('snaps a moved device to 5 mm', () => {
  const end = { xMm: 20 + 102, yMm: 450 + 48 };

  finishDrag(store, pressAndMove({ xMm: 20, yMm: 450 }, end), end);

  expect(getOpenGraph(store).instances.get('Monitor')).toMatchObject({
    canvasXMm: 100,
    canvasYMm: 440 + 50,
  });
});

describe('with a selected cable', () => {
  beforeEach(() => {
    updateCable(store, 'V001', { label: 'Wide shot', overrideLengthM: 12, isInstalled: true });
    openInspector(store, { kind: 'cable', cableId: 'V001' });
  });

  it('keeps number, label and length when an end moves', () => {
    dragBetweenSockets('Router/sdi-in-1', 'Router/sdi-in-8');

    expect(getOpenGraph(store).cables.get('V001')).toMatchObject({
      toSocketRef: { socketId: 'sdi-in-8' },
      cableNumber: 'V001',
      label: 'Wide shot',
      overrideLengthM: 12,
    });
  });

  it.each([
    ['returns to its socket', 'Router/sdi-in-1'],
    ['is refused', 'Router/sdi-out-1'],
  ])('changes nothing when the end %s', (_, targetSocketKey) => {
    const graph = getOpenGraph(store);

    dragBetweenSockets('Router/sdi-in-1', targetSocketKey);

    expect(getOpenGraph(store)).toBe(graph);
  });

  it('starts a new cable from the socket beside its end', () => {
    dragBetweenSockets('Router/sdi-in-3', 'Monitor/sdi-out-1');

    expect(getOpenGraph(store).cables.size).toBe(3);
  });
});
