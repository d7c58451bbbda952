import { createGraph } from '../../../../dev/factories/graph';
import { createSceneInput } from '../../../../dev/factories/scene';
import { createSampleSetup } from '../../../../dev/samples/createSampleSetup';
import type { SceneLayer } from '../../../types/scene';
import { sumBy } from '../../collections/sumBy';
import { listLitSockets } from '../cableDrag';
import { listVisibleSockets } from '../hitTesting';
import { layoutCanvas } from '../layoutCanvas';
import { getRectCenter } from '../rects';
import { createViewport } from '../viewport';
import { createScene } from './createScene';
import { createRenderFrame, getBitmapResolution, getFrameSize } from './renderFrame';
import { countPanelElements } from './scenePanels';
import { createSelectionHighlight } from './selectionHighlight';
import { createSocketHighlight } from './socketHighlight';

const SCALES = [0.01, 0.05, 0.1, 0.24, 0.25, 0.35, 0.49, 0.5, 0.7, 1, 1.4, 1.7, 2, 2.5, 4, 8];
const SCREENS = [
  { name: 'phone', width: 390, height: 844, pixelRatio: 3 },
  { name: 'tablet', width: 1366, height: 1024, pixelRatio: 2 },
  { name: '5K display', width: 2560, height: 1440, pixelRatio: 2 },
];

const graph = createGraph(createSampleSetup('large', 1));
const centralDevice = [...layoutCanvas(graph).devicesById.values()][241]!;
const baseInput = createSceneInput(graph);

function listPaths({ backgroundPaths, foregroundPaths }: SceneLayer) {
  return [...backgroundPaths, ...foregroundPaths];
}

function countElements(layer: SceneLayer) {
  return listPaths(layer).length + countPanelElements(layer.panels);
}

function countCurves(layer: SceneLayer) {
  return new Set(listPaths(layer).flatMap(({ pathData }) => pathData.match(/M[^MC]+C[^M]+/g) ?? []))
    .size;
}

/** Returns the scene with each kind of highlight that can lie above it. */
function createLayers(screen: (typeof SCREENS)[number], scale: number) {
  const center = { x: screen.width / 2, y: screen.height / 2 };
  const viewport = createViewport(getRectCenter(centralDevice.bounds), center, scale);
  const frame = createRenderFrame(viewport, screen, screen.pixelRatio);
  const input = { ...baseInput, frame };
  const scene = createScene(input);
  const subject = { kind: 'cable', origin: listVisibleSockets(centralDevice)[0]! } as const;
  const litSockets = scale >= 0.5 ? listLitSockets(graph, subject, frame, input.palette.cable) : [];
  const selection = { kind: 'device', instanceId: centralDevice.instance.id } as const;
  const highlights = [
    createSocketHighlight(litSockets, scale),
    createSelectionHighlight({ selection }, scene, input)!,
    createSelectionHighlight({ highlightedCableIds: new Set(graph.cables.keys()) }, scene, input)!,
  ];
  return highlights.map((highlight) => ({ frame, scene, highlight }));
}

describe.each(SCREENS)('the large sample at every zoom level of a $name', (screen) => {
  let states: ReturnType<typeof createLayers>;
  beforeAll(() => {
    states = SCALES.flatMap((scale) => createLayers(screen, scale));
  });

  it('mounts at most 1,500 elements', () => {
    const counts = states.map(({ scene, highlight }) => {
      // A caption and a tag are each a view with a text.
      const labelViewCount =
        scene.texts.length + 2 * (scene.captions.length + highlight.tags.length);
      return sumBy([scene, highlight], countElements) + labelViewCount;
    });

    expect(Math.max(...counts)).toBeLessThanOrEqual(1500);
  });

  it('draws at most 1,000 cable curves', () => {
    const counts = states.map(({ scene, highlight }) => sumBy([scene, highlight], countCurves));

    expect(Math.max(...counts)).toBeLessThanOrEqual(1000);
  });

  it('shows at most 150 labels', () => {
    const counts = states.map(
      ({ scene, highlight }) => scene.texts.length + scene.captions.length + highlight.tags.length,
    );

    expect(Math.max(...counts)).toBeLessThanOrEqual(150);
  });

  it('allocates no bitmap above 64 MB', () => {
    const byteCounts = states.map(({ frame }) => {
      const { width, height } = getFrameSize(frame);
      return Math.round(width * height * (getBitmapResolution(frame) * screen.pixelRatio) ** 2 * 4);
    });

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(64_000_000);
  });

  it('still labels sockets at the scale for touch', () => {
    const { scene } = states.find(({ frame }) => frame.pointsPerMm === 2)!;

    expect(scene.texts.some(({ socketId }) => socketId)).toBe(true);
  });
});
