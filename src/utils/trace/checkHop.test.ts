import fc from 'fast-check';

import { graphHistoryArbitrary } from '../../../dev/factories/randomEdits';
import { findSocketNode } from '../graph/socketNodes';
import { checkTracedCable } from '../rules/checkConnection';
import { checkHop } from './checkHop';
import { traceSignal } from './traceSignal';

it('agrees with a full evaluation of the rules at every input that a camera reaches', () => {
  const cameraArbitrary = fc.constantFrom('camera12g', 'camera3g');
  const property = fc.property(graphHistoryArbitrary, cameraArbitrary, (graphs, instanceId) => {
    for (const graph of graphs) {
      const startNode = findSocketNode(graph, { instanceId, socketId: 'sdi-out' });
      const hops = startNode ? traceSignal(graph, startNode, 'downstream').hops : [];
      for (const hop of hops.filter(({ node }) => node.socket.direction === 'in')) {
        const { signal, violations } = checkHop(graph, hop, 'downstream');

        expect(checkTracedCable(graph, hop.cable, hop.originNode)).toMatchObject({
          signal,
          violations,
        });
      }
    }
  });

  fc.assert(property, { seed: 7, numRuns: 60 });
});
