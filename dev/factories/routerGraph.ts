import type { SetupGraph } from '../../src/types/graph';
import type { LiveRow } from '../../src/types/live';
import type { DeviceInstance } from '../../src/types/records';
import { listLiveRows } from '../../src/utils/live/liveRows';
import { createInstance, parseSocketRef } from './records';
import { createWiredGraph, type Wire } from './wiring';

const DEVICE_IDS_BY_NAME = {
  Camera: 'marshall-cv503',
  Monitor: 'blackmagic-smartview-duo',
  Recorder: 'blackmagic-hyperdeck-studio-hd-plus',
  Switcher: 'blackmagic-atem-1-me-constellation-hd',
  Patch: 'generic-bnc-patch-panel-24',
  DA: 'blackmagic-mini-converter-sdi-distribution',
  PTZ: 'sony-brc-x400',
  Network: 'netgear-m4250-10g2f-poe-plus',
  Encoder: 'blackmagic-web-presenter-hd',
  Converter: 'blackmagic-micro-converter-sdi-to-hdmi-3g',
};

interface RouterGraph {
  graph: SetupGraph;
  router: DeviceInstance;
}

/** Creates a 10 × 10 "Router" and those devices of `DEVICE_IDS_BY_NAME` that `wires` mention. */
export function createRouterGraph(
  wires: readonly Wire[],
  routerFields: Partial<DeviceInstance> = {},
): RouterGraph {
  const names = wires
    .flatMap(([fromKey, toKey]) => [fromKey, toKey])
    .map((key) => parseSocketRef(key).instanceId);
  const devices = Object.entries(DEVICE_IDS_BY_NAME).filter(([name]) => names.includes(name));
  const router = createInstance('Router', 'blackmagic-videohub-10x10-12g', routerFields);
  return {
    graph: createWiredGraph(Object.fromEntries(devices), wires, { instances: [router] }),
    router,
  };
}

/** Returns the rows for a router that reports one zero-based input index for each of its outputs. */
export function createLiveRows(
  { graph, router }: RouterGraph,
  inputIndices: readonly number[],
): LiveRow[] {
  return listLiveRows(graph, router, {
    routerInfo: { outputCount: inputIndices.length },
    crosspoints: new Map(inputIndices.entries()),
  });
}
