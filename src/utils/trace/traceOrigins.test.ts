import { createGraph } from '../../../dev/factories/graph';
import { parseSocketRef } from '../../../dev/factories/records';
import { createGraphFromWires, getCable } from '../../../dev/factories/wiring';
import { findTraceOrigin, findTraceStart, listTraceOrigins } from './traceOrigins';

const graph = createGraphFromWires([
  ['microphone/out', 'preamplifier/mic-in-1'],
  ['poeCamera/sdi-out-2', 'bncPanel/rear-1'],
  ['bncPanel/front-1', 'distributionAmplifier/sdi-in'],
  ['monitor3g/sdi-in-1', 'distributionAmplifier/sdi-out-1'],
]);

it('lists cabled outputs by family, with true sources first', () => {
  expect(listTraceOrigins(graph, 'downstream').map(({ key }) => key)).toEqual([
    'poeCamera/sdi-out-2',
    'distributionAmplifier/sdi-out-1',
    'microphone/out',
  ]);
});

it('traces a patch point from the source of its run', () => {
  expect(findTraceStart(graph, parseSocketRef('bncPanel/front-1'), 'upstream')).toMatchObject({
    node: { key: 'poeCamera/sdi-out-2' },
    direction: 'downstream',
  });
});

it('traces an input upstream', () => {
  expect(findTraceStart(graph, parseSocketRef('monitor3g/sdi-in-1'), 'downstream')?.direction).toBe(
    'upstream',
  );
});

it('falls back to the first source when the traced socket is gone', () => {
  expect(findTraceStart(graph, parseSocketRef('deleted/out'), 'downstream')?.node.key).toBe(
    'poeCamera/sdi-out-2',
  );
});

it('has no start in a setup without cables', () => {
  expect(findTraceStart(createGraph(), undefined, 'downstream')).toBeUndefined();
});

it('traces a cable from its source end', () => {
  const cableId = getCable(graph, 'V004').id;

  expect(findTraceOrigin(graph, { kind: 'cable', cableId })).toEqual(
    parseSocketRef('distributionAmplifier/sdi-out-1'),
  );
});

it('traces a device without a cabled output from its input', () => {
  expect(findTraceOrigin(graph, { kind: 'device', instanceId: 'monitor3g' })).toEqual(
    parseSocketRef('monitor3g/sdi-in-1'),
  );
});
