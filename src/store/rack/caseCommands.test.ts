import {
  createMountedInstance,
  createRackContent,
  RACK_DEVICE_IDS,
} from '../../../dev/factories/rack';
import {
  createCable,
  createInstance,
  createRackCase,
  createRackItem,
} from '../../../dev/factories/records';
import { createTestStore } from '../../../dev/factories/store';
import { sortCases } from '../../utils/rack/rackIndex';
import { checkCable } from '../../utils/rules/checkConnection';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph } from '../core/selectors';
import { addCase, deleteCase, flipCase, moveCase, setCaseGap, updateCase } from './caseCommands';

describe('the row of cases', () => {
  async function createRow() {
    const store = await createTestStore();
    const [, middleCase] = ['A', 'B', 'C'].map((name) =>
      addCase(store, { name, heightRU: 12, depthMm: 600 }),
    );
    return { store, middleCaseId: middleCase!.id };
  }

  function listPositions(store: AppStore) {
    return sortCases(getOpenGraph(store).rackCases).map(
      ({ name, positionX }) => `${name} ${positionX}`,
    );
  }

  it('has new cases 600 mm apart', async () => {
    const { store } = await createRow();

    expect(listPositions(store)).toEqual(['A 0', 'B 600', 'C 1200']);
  });

  it('keeps the later gaps when one gap changes', async () => {
    const { store, middleCaseId } = await createRow();

    setCaseGap(store, middleCaseId, 2000);

    expect(listPositions(store)).toEqual(['A 0', 'B 2000', 'C 2600']);
  });

  it('swaps the positions of a moved case and its neighbor', async () => {
    const { store, middleCaseId } = await createRow();

    moveCase(store, middleCaseId, -1);

    expect(listPositions(store)).toEqual(['B 0', 'A 600', 'C 1200']);
  });
});

describe('updateCase', () => {
  const nineOf24Units = createRackContent({
    rackCases: [createRackCase({ id: 'case', heightRU: 24 })],
    instances: Array.from({ length: 9 }, (_, index) =>
      createMountedInstance(`Device ${index + 1}`, 'one-unit', index + 1),
    ),
  });

  it('shrinks a case down to its highest occupied unit', async () => {
    const store = await createTestStore(nineOf24Units);

    updateCase(store, 'case', { heightRU: 9 });

    expect(getOpenGraph(store).rackCases.get('case')?.heightRU).toBe(9);
  });

  it('refuses a height that leaves a device outside', async () => {
    const store = await createTestStore(nineOf24Units);

    const conflict = updateCase(store, 'case', { heightRU: 8 });

    expect(conflict).toMatchObject({ kind: 'outsideCase', occupant: { id: 'Device 9' } });
    expect(getOpenGraph(store).rackCases.get('case')?.heightRU).toBe(24);
  });

  it('refuses a depth that two devices back to back exceed', async () => {
    const instances = [
      createMountedInstance('front', 'one-unit', 8),
      createMountedInstance('rear', 'one-unit', 8, { side: 'rear' }),
    ];
    const store = await createTestStore(createRackContent({ instances }));

    expect(updateCase(store, 'case', { depthMm: 399 })?.kind).toBe('overlap');
  });

  it('is not blocked by an overlap that a merge has left', async () => {
    const instances = [
      createMountedInstance('first', 'one-unit', 8),
      createMountedInstance('second', 'one-unit', 8),
    ];
    const store = await createTestStore(createRackContent({ instances }));

    expect(updateCase(store, 'case', { heightRU: 16 })).toBeUndefined();
  });
});

describe('with a cable from RU 10 of one case to RU 4 of the next', () => {
  const cable = createCable('router/sdi-out-1', 'switcher/sdi-in-1');
  const content = createRackContent({
    rackCases: [
      createRackCase({ id: 'case' }),
      createRackCase({ id: 'next', order: 1, positionX: 600 }),
    ],
    rackItems: [createRackItem('case', { id: 'shelf' })],
    instances: [
      createMountedInstance('router', RACK_DEVICE_IDS.router, 10),
      createMountedInstance('switcher', RACK_DEVICE_IDS.switcher, 4, { caseId: 'next' }),
      createInstance('converter', 'desktop', { shelfId: 'shelf' }),
    ],
    cables: [cable],
  });

  it('flipping a case adds its depth to the length', async () => {
    const store = await createTestStore(content);

    flipCase(store, 'next');

    expect(checkCable(getOpenGraph(store), cable)?.lengthM).toBeCloseTo(2.469, 3);
  });

  describe('deleting a case', () => {
    let graph;

    beforeAll(async () => {
      const store = await createTestStore(content);
      deleteCase(store, 'case');
      graph = getOpenGraph(store);
    });

    it('keeps its devices, outside any case', () => {
      expect(graph.instances.get('router').caseId).toBeUndefined();
    });

    it('keeps their cables', () => {
      expect(graph.cables.size).toBe(1);
    });

    it('deletes its shelf', () => {
      expect(graph.rackItems.size).toBe(0);
    });

    it('keeps the devices of that shelf', () => {
      expect(graph.instances.has('converter')).toBe(true);
    });
  });
});
