import { createGraph } from '../../../dev/factories/graph';
import { createWiredStudio } from '../../../dev/factories/studio';
import { findRevealViewport, findSelectionBounds } from './selectionBounds';
import { fitViewport } from './viewport';

it('fits the devices at both ends of a highlighted cable', () => {
  const graph = createGraph(createWiredStudio());
  const area = { x: 0, y: 0, width: 350, height: 480 };
  const expectedBounds = findSelectionBounds(graph, [
    { kind: 'device', instanceId: 'Camera' },
    { kind: 'device', instanceId: 'Router' },
  ]);

  const viewport = findRevealViewport(
    graph,
    { revealRequest: [{ kind: 'cable', cableId: 'V001' }], highlightedCableIds: new Set(['V001']) },
    area,
  );

  expect(viewport).toEqual(expectedBounds && fitViewport(expectedBounds, area));
});
