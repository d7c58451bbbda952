import { createGraph } from '../../../dev/factories/graph';
import { createStudioInstances, createWiredStudio } from '../../../dev/factories/studio';
import { layoutCanvas } from './layoutCanvas';
import { searchCanvas } from './searchCanvas';

const layout = layoutCanvas(createGraph(createWiredStudio()));

function listMatchIds(query: string) {
  return searchCanvas(layout, query).map((match) => {
    if (match.kind === 'cable') return match.cable.cable.id;
    const { id } = match.device.instance;
    return match.kind === 'socket' ? `${id}/${match.socket.id}` : id;
  });
}

it('lists every device by name for an empty query', () => {
  expect(listMatchIds(' ')).toEqual(['Camera', 'Monitor', 'Router']);
});

it('finds a device by its model', () => {
  expect(listMatchIds('videohub')).toEqual(['Router']);
});

it('ranks the exact socket first', () => {
  expect(listMatchIds('router in 1')).toEqual(['Router/sdi-in-1', 'Router/sdi-in-10']);
});

it('ranks a device above the sockets that match equally well', () => {
  const instances = createStudioInstances().map((instance, index) => ({
    ...instance,
    name: `Device ${index + 1}`,
  }));

  const [firstMatch] = searchCanvas(layoutCanvas(createGraph({ instances })), '3');

  expect(firstMatch?.kind).toBe('device');
});

it('finds a cable number without its leading zeros', () => {
  expect(listMatchIds('d1')).toEqual(['D001']);
});
