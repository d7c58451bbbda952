import { createLiveStudio } from '../../../dev/factories/liveStudio';
import { createTestStore } from '../../../dev/factories/store';
import { undoEdit } from '../core/commitChanges';
import { savePlannedRouting, saveRouterEndpoint, setPlannedInput } from './liveCommands';

function getRouter(store) {
  return store.getState().tables.instance.get('Router');
}

it('keeps the endpoint when an edit is undone', async () => {
  const store = await createTestStore(createLiveStudio());
  savePlannedRouting(store, 'Router', new Map([[5, 1]]));
  saveRouterEndpoint(store, {
    instanceId: 'Router',
    protocol: 'lw2',
    host: 'localhost',
    port: 10_001,
  });

  undoEdit(store);

  expect(getRouter(store)).toMatchObject({
    plannedCrosspoints: undefined,
    routerProtocol: 'lw2',
    routerHost: 'localhost',
    routerPort: 10_001,
  });
});

it('plans one output and keeps the others', async () => {
  const store = await createTestStore(createLiveStudio({ plannedCrosspoints: [[5, 1]] }));

  setPlannedInput(store, 'Router', 0, 3);

  expect(Object.fromEntries(getRouter(store).plannedCrosspoints)).toEqual({ 0: 3, 5: 1 });
});

it('removes the planned routing with its last output', async () => {
  const store = await createTestStore(createLiveStudio({ plannedCrosspoints: [[5, 1]] }));

  setPlannedInput(store, 'Router', 5, undefined);

  expect(getRouter(store).plannedCrosspoints).toBeUndefined();
});
