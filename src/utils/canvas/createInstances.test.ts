import fc from 'fast-check';

import { createGraph } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createInstance } from '../../../dev/factories/records';
import { createStudioInstances, STUDIO_DEVICE_IDS } from '../../../dev/factories/studio';
import { createInstanceCopy, createInstances, listDefaultPanelSides } from './createInstances';
import { layoutDevice } from './layoutDevice';
import { intersectsRect } from './rects';

const { camera12g, router } = STUDIO_DEVICE_IDS;
const { catalogue } = createGraph();
const english = createLocalization();

describe('createInstances', () => {
  it('names a generic item after its model', () => {
    const quantities = [{ catalogueDeviceId: 'generic-mains-outlet-schuko', count: 1 }];

    const [instance] = createInstances(createGraph(), quantities, english);

    expect(instance.name).toBe('Wall outlet 1');
  });

  it('numbers new devices around the names in use', () => {
    const graph = createGraph({ instances: [createInstance('Camera 2', camera12g)] });

    const instances = createInstances(graph, [{ catalogueDeviceId: camera12g, count: 2 }], english);

    expect(instances.map(({ name }) => name)).toEqual(['Camera 1', 'Camera 3']);
  });

  it("names devices in the user's language", () => {
    const quantities = [{ catalogueDeviceId: router, count: 1 }];

    const [instance] = createInstances(createGraph(), quantities, createLocalization('de'));

    expect(instance?.name).toBe('Kreuzschiene 1');
  });

  it('positions every new device in free space', () => {
    const graph = createGraph({ instances: createStudioInstances() });
    const quantity = fc.record({
      catalogueDeviceId: fc.constantFrom(...catalogue.listDeviceHeaders().map(({ id }) => id)),
      count: fc.integer({ min: 1, max: 3 }),
    });
    fc.assert(
      fc.property(fc.array(quantity, { maxLength: 8 }), (quantities) => {
        const rects = [
          ...graph.instances.values(),
          ...createInstances(graph, quantities, english),
        ].map((instance) => layoutDevice(instance, catalogue).bounds);
        expect(
          rects.filter((rect) =>
            rects.some((other) => other !== rect && intersectsRect(rect, other)),
          ),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('listDefaultPanelSides', () => {
  it.each([
    ['only the rear of a router', router, ['rear']],
    ['both sides of a patch panel', 'generic-bnc-patch-panel-24', ['front', 'rear']],
    ['each side of a camera that has signal sockets', camera12g, ['left', 'right']],
    ['no front for a headphone output alone', 'blackmagic-hyperdeck-studio-4k-pro', ['rear']],
  ])('shows %s', (_, deviceId, expectedSides) => {
    expect(listDefaultPanelSides(catalogue.findDevice(deviceId)!)).toEqual(expectedSides);
  });
});

describe('createInstanceCopy', () => {
  it.each([
    ['Camera 7', 'Camera 8'],
    ['Gallery monitor', 'Gallery monitor 2'],
    ['x'.repeat(80), `${'x'.repeat(78)} 2`],
  ])('names a copy of %s', (name, expectedName) => {
    const original = createInstance(name, router);

    expect(createInstanceCopy(createGraph({ instances: [original] }), original).name).toBe(
      expectedName,
    );
  });

  it('leaves the rack position to the original', () => {
    const original = createInstance('Router', router, { caseId: 'case', rackUnitTop: 4 });

    const { caseId, rackUnitTop } = createInstanceCopy(
      createGraph({ instances: [original] }),
      original,
    );

    expect([caseId, rackUnitTop]).toEqual([undefined, undefined]);
  });
});
