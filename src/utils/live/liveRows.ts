import type { SetupGraph } from '../../types/graph';
import type { CabledPort, CabledPorts, LiveRow, LiveSnapshot } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import type { Crosspoints } from '../../types/router';
import { getCabledPorts } from './getCabledPorts';
import { countPlannedPorts } from './routerSockets';

/** Returns a row for each reported output, and for each further output that the plan uses. */
export function listLiveRows(
  graph: SetupGraph,
  router: DeviceInstance,
  { routerInfo, crosspoints }: Pick<LiveSnapshot, 'routerInfo' | 'crosspoints'>,
): LiveRow[] {
  const ports = getCabledPorts(graph, router);
  const plannedCrosspoints = new Map(router.plannedCrosspoints);
  const outputCount = Math.max(routerInfo.outputCount, countPlannedPorts(graph, router, 'output'));
  const rows: LiveRow[] = [];
  for (let outputIndex = 0; outputIndex < outputCount; outputIndex += 1) {
    const inputIndex = crosspoints.get(outputIndex);
    const plannedInputIndex = plannedCrosspoints.get(outputIndex);
    const row = {
      outputIndex,
      inputIndex,
      isOutputCabled: ports.output.has(outputIndex),
      isInputCabled: inputIndex !== undefined && ports.input.has(inputIndex),
      expectedInputIndex: plannedInputIndex === inputIndex ? undefined : plannedInputIndex,
    };
    if (outputIndex < routerInfo.outputCount || isEssentialRow(row)) rows.push(row);
  }
  return rows;
}

export function differsFromPlan({ expectedInputIndex }: LiveRow): boolean {
  return expectedInputIndex !== undefined;
}

export function equalsPlannedRouting(
  { plannedCrosspoints = [] }: DeviceInstance,
  crosspoints: Crosspoints,
): boolean {
  return (
    plannedCrosspoints.length === crosspoints.size &&
    plannedCrosspoints.every(
      ([outputIndex, inputIndex]) => crosspoints.get(outputIndex) === inputIndex,
    )
  );
}

/** An essential row is always shown; the others can be collapsed. */
export function isEssentialRow(row: LiveRow): boolean {
  return row.isOutputCabled || differsFromPlan(row);
}

/** Returns those of the crosspoint's two ports that have a cable. */
export function listCrosspointPorts(
  ports: CabledPorts,
  outputIndex: number,
  inputIndex: number | undefined,
): CabledPort[] {
  const input = inputIndex === undefined ? undefined : ports.input.get(inputIndex);
  return [input, ports.output.get(outputIndex)].filter((port) => port !== undefined);
}

/** Returns the planned cables from the source to the router, and from there to the destinations. */
export function listCrosspointCableIds(
  ports: CabledPorts,
  outputIndex: number,
  inputIndex: number | undefined,
): string[] {
  return listCrosspointPorts(ports, outputIndex, inputIndex).flatMap((port) => port.cableIds);
}
