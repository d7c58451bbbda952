import type { Fix } from '../../types/fixes';
import type { SetupGraph, SocketNode } from '../../types/graph';
import type { Cable } from '../../types/records';
import type { Violation } from '../../types/rules';
import { getMoveOptions, planConnection } from '../cables/planConnection';
import { listFollowingSockets } from '../patching/planCableRange';
import { putRecord } from '../records/recordChanges';
import { checkCable } from '../rules/checkConnection';

function getLabelStem({ socket }: SocketNode): string {
  return socket.label.replace(/\d+$/, '');
}

/** Only a socket of the same numbered series has the same purpose: MAIN R cannot replace MAIN L. */
function findNextFreeSocket(graph: SetupGraph, occupiedNode: SocketNode): SocketNode | undefined {
  return listFollowingSockets(graph, occupiedNode).find(
    (node) =>
      !graph.cablesBySocketKey.has(node.key) && getLabelStem(node) === getLabelStem(occupiedNode),
  );
}

/** Offers to move `cable` off each socket that `violations` report as shared with another cable. */
export function listFreeSocketFixes(
  graph: SetupGraph,
  cable: Cable | undefined,
  violations: readonly Violation[],
): Fix[] {
  const check = cable && checkCable(graph, cable);
  if (!check) return [];
  const { fromNode, toNode } = check;
  const options = { ...getMoveOptions(cable), acceptedRuleIds: cable.acceptedRuleIds };
  return violations
    .filter(({ ruleId }) => ruleId === 'socket-occupied')
    .flatMap(({ causeKey }): Fix[] => {
      const [occupiedNode, farNode] =
        causeKey === fromNode.key ? [fromNode, toNode] : [toNode, fromNode];
      const node = findNextFreeSocket(graph, occupiedNode);
      if (!node) return [];
      const plan = planConnection(graph, farNode, node, options);
      const addsWarning = plan.check.violations.length >= check.violations.length;
      if (!plan.cable || addsWarning) return [];
      const changes = [putRecord('cable', plan.cable)];
      return [{ id: `moveCable/${node.key}`, kind: 'moveCable', cable, node, changes }];
    });
}
