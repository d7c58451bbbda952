import { createGraph, type SetupContent } from '../../../dev/factories/graph';
import {
  createMountedInstance,
  createRackContent,
  RACK_DEVICE_IDS,
} from '../../../dev/factories/rack';
import { createInstance, createRackCase, createRackItem } from '../../../dev/factories/records';
import type { RackSide } from '../../types/records';
import { containsRect, intersectsRect } from '../canvas/rects';
import { END_WALL_MM, SIDE_WALL_MM } from './caseGeometry';
import { layoutCase } from './layoutCase';

function listItems(content: SetupContent, viewSide: RackSide = 'front') {
  const graph = createGraph(createRackContent(content));
  return layoutCase(graph, graph.rackCases.get('case')!, viewSide).items;
}

it('counts units from the bottom of the case', () => {
  const [item] = listItems({ instances: [createMountedInstance('mixer', 'two-unit', 2)] });

  expect(item?.rect).toEqual({
    xMm: SIDE_WALL_MM,
    yMm: END_WALL_MM + 444.5,
    widthMm: 482.6,
    heightMm: 88.9,
  });
});

it.each([
  { viewSide: 'front', side: 'front', flipped: false, expectedPanel: 'front' },
  { viewSide: 'rear', side: 'front', flipped: false, expectedPanel: 'rear' },
  { viewSide: 'rear', side: 'rear', flipped: false, expectedPanel: 'front' },
  { viewSide: 'front', side: 'front', flipped: true, expectedPanel: 'rear' },
] as const)(
  'shows the $expectedPanel panel from the $viewSide on the $side rails (flipped: $flipped)',
  ({ viewSide, side, flipped, expectedPanel }) => {
    const content = {
      rackCases: [createRackCase({ id: 'case', flipped })],
      instances: [createMountedInstance('router', 'one-unit', 5, { side })],
    };

    expect(listItems(content, viewSide)[0]?.visiblePanel?.panel.side).toBe(expectedPanel);
  },
);

it('mirrors the columns in the rear view', () => {
  const instances = [createMountedInstance('recorder', 'half-width', 5, { columnIndex: 0 })];

  expect(listItems({ instances }, 'rear')[0]?.rect.xMm).toBeCloseTo(SIDE_WALL_MM + 241.3);
});

it('paints the device on the near rails last', () => {
  const instances = [
    createMountedInstance('front', 'one-unit', 5),
    createMountedInstance('rear', 'one-unit', 5, { side: 'rear' }),
  ];

  expect(listItems({ instances }).map(({ id }) => id)).toEqual(['rear', 'front']);
});

it('keeps the devices of a crowded shelf inside it and apart', () => {
  const [shelf, ...devices] = listItems({
    rackItems: [createRackItem('case', { id: 'shelf' })],
    instances: Array.from({ length: 12 }, (_, index) =>
      createInstance(`camera ${index}`, RACK_DEVICE_IDS.camera, { shelfId: 'shelf' }),
    ),
  });

  expect(devices.filter(({ rect }) => containsRect(shelf!.rect, rect))).toHaveLength(12);
  expect(intersectsRect(devices[0]!.rect, devices[1]!.rect)).toBe(false);
});

it('hides the contents of a drawer', () => {
  const items = listItems({
    rackItems: [createRackItem('case', { id: 'drawer', kind: 'drawer' })],
    instances: [createInstance('converter', 'desktop', { shelfId: 'drawer' })],
  });

  expect(items.map(({ id }) => id)).toEqual(['drawer']);
});
