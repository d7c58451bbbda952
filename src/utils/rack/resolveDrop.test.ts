import { createGraph, type SetupContent } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createMountedInstance, createRackContent } from '../../../dev/factories/rack';
import { createInstance, createRackCase, createRackItem } from '../../../dev/factories/records';
import type { DeviceInstance, RackSide } from '../../types/records';
import { getUnitTopMm } from './caseGeometry';
import { describeDrop, describeSlotCell } from './describeDrop';
import { describeRefusal } from './describeIssue';
import { layoutCase } from './layoutCase';
import { findSubjectContent } from './planPlacement';
import { listSlotCells, resolveCaseDrop } from './resolveDrop';

const localization = createLocalization();
const switcher = createMountedInstance('Switcher', 'one-unit', 8);

type DropOptions = SetupContent & { viewSide?: RackSide };

function createDropContext(
  dragged: DeviceInstance,
  { instances = [], viewSide = 'front', ...content }: DropOptions,
) {
  const graph = createGraph(createRackContent({ ...content, instances: [dragged, ...instances] }));
  const layout = layoutCase(graph, graph.rackCases.get('case')!, viewSide);
  return [
    graph,
    layout,
    findSubjectContent(graph, { kind: 'device', instanceId: dragged.id })!,
  ] as const;
}

/** Releases `dragged` at the viewer's left of `unit`. */
function dropAt(unit: number, dragged: DeviceInstance, options: DropOptions = {}) {
  const [graph, layout, content] = createDropContext(dragged, options);
  const point = { xMm: 100, yMm: getUnitTopMm(layout.rackCase.heightRU, unit) + 20 };
  return resolveCaseDrop(graph, layout, content, point);
}

it('shifts a tall device away from an obstacle next to the touched unit', () => {
  const drop = dropAt(9, createInstance('Mixer', 'two-unit'), { instances: [switcher] });

  expect(describeDrop(drop, localization)).toBe('Video case · U 9–10');
});

it('refuses the touched unit when it is occupied, naming the obstacle', () => {
  const { conflict } = dropAt(8, createInstance('Mixer', 'two-unit'), { instances: [switcher] });

  expect(describeRefusal(conflict!, localization).title).toBe('U 8 is taken by Switcher');
});

it('refuses a device that is taller than the case', () => {
  const rackCases = [createRackCase({ id: 'case', heightRU: 1 })];

  const { conflict } = dropAt(1, createInstance('Mixer', 'two-unit'), { rackCases });

  expect(describeRefusal(conflict!, localization).title).toBe(
    'Mixer needs 2 U and does not fit in 1 U',
  );
});

it('offers the opposite rails when both depths fit', () => {
  const { behindDrop } = dropAt(8, createInstance('Router', 'one-unit'), { instances: [switcher] });

  expect(describeDrop(behindDrop!, localization)).toBe('Video case · U 8 · rear');
});

it('explains why two deep devices cannot share a unit', () => {
  const drop = dropAt(8, createInstance('Mixer', 'two-unit'), {
    instances: [switcher],
    viewSide: 'rear',
  });

  expect(drop.behindDrop).toBeUndefined();
  expect(describeRefusal(drop.conflict!, localization).detail).toBe(
    'Mixer and Switcher need 650 mm back to back.',
  );
});

it('mounts a new device on the rails and in the column that the viewer sees', () => {
  const { target } = dropAt(4, createInstance('Recorder', 'half-width'), { viewSide: 'rear' });

  expect(target).toMatchObject({ side: 'rear', columnIndex: 1 });
});

it('keeps a mounted device on its rails when it is moved in the rear view', () => {
  expect(dropAt(4, switcher, { viewSide: 'rear' }).target).toMatchObject({ side: 'front' });
});

it('accepts a device that is released where it already shares a unit', () => {
  const instances = [createMountedInstance('Router', 'one-unit', 8, { side: 'rear' })];

  expect(dropAt(8, switcher, { instances }).conflict).toBeUndefined();
});

it('puts a device without rack ears into the touched drawer', () => {
  const rackItems = [
    createRackItem('case', { id: 'drawer', kind: 'drawer', rackUnitTop: 2, heightRU: 2 }),
  ];

  const { target } = dropAt(1, createInstance('Converter', 'desktop'), { rackItems });

  expect(target).toEqual({ kind: 'shelf', shelfId: 'drawer' });
});

it('lists a labelled cell for each unit and column', () => {
  const context = createDropContext(createInstance('Recorder 2', 'half-width'), {
    rackCases: [createRackCase({ id: 'case', heightRU: 2 })],
    instances: [createMountedInstance('Recorder 1', 'half-width', 2)],
  });

  expect(listSlotCells(...context).map((cell) => describeSlotCell(cell, localization))).toEqual([
    'U 2 is taken by Recorder 1',
    'Place at U 2, right',
    'Place at U 1, left',
    'Place at U 1, right',
  ]);
});
