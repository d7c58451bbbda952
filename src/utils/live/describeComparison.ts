import type { SetupGraph } from '../../types/graph';
import type { CabledPorts, LiveRow, LiveWarning, PortSide } from '../../types/live';
import type { Localization } from '../../types/localization';
import type { DeviceInstance } from '../../types/records';
import type { RouterInfo } from '../../types/router';
import { formatLabelRanges } from '../deviceText/formatLabelRanges';
import { formatSocketName } from '../graph/socketNodes';
import { getCabledPorts } from './getCabledPorts';
import { listCrosspointPorts } from './liveRows';
import { countPlannedPorts } from './routerSockets';

/** Returns "Camera 2", "Monitor 1 + 2 more", or "Input 9" for a port without a cable. */
export function describePort(
  ports: CabledPorts,
  side: PortSide,
  portIndex: number,
  { translate }: Localization,
): string {
  const [name, ...otherNames] = ports[side].get(portIndex)?.endNames ?? [];
  if (name === undefined) return translate(`live.port.${side}`, { number: portIndex + 1 });
  return otherNames.length > 0
    ? translate('live.port.more', { name, count: otherNames.length })
    : name;
}

/** Returns one side of the planned device for a list; each `value` is a zero-based port index. */
export function listPortOptions(
  graph: SetupGraph,
  router: DeviceInstance,
  side: PortSide,
  localization: Localization,
): { value: number; label: string; description: string }[] {
  const { translate } = localization;
  const ports = getCabledPorts(graph, router);
  return Array.from({ length: countPlannedPorts(graph, router, side) }, (_, portIndex) => ({
    value: portIndex,
    label: describePort(ports, side, portIndex, localization),
    description: ports[side].has(portIndex)
      ? translate(`live.port.${side}`, { number: portIndex + 1 })
      : translate('live.row.noCable'),
  }));
}

export function describeSource(
  ports: CabledPorts,
  { inputIndex }: LiveRow,
  localization: Localization,
): string {
  return inputIndex === undefined
    ? localization.translate('live.row.unknownSource')
    : describePort(ports, 'input', inputIndex, localization);
}

/** Returns one text for each way in which `row` departs from the plan. */
export function listRowFlags(
  ports: CabledPorts,
  row: LiveRow,
  localization: Localization,
): string[] {
  const { translate } = localization;
  const flags: string[] = [];
  if (row.expectedInputIndex !== undefined) {
    const name = describePort(ports, 'input', row.expectedInputIndex, localization);
    flags.push(translate('live.row.planned', { name }));
  }
  if (row.inputIndex === undefined) flags.push(translate('live.row.notReported'));
  else if (!row.isInputCabled || !row.isOutputCabled) flags.push(translate('live.row.noCable'));
  const rowPorts = listCrosspointPorts(ports, row.outputIndex, row.inputIndex);
  if (rowPorts.some((port) => port.hasDoublePatch)) flags.push(translate('live.row.doublePatch'));
  return flags;
}

export function describeWarning(
  ports: CabledPorts,
  warning: LiveWarning,
  localization: Localization,
): { title: string; detail?: string } {
  const { translate } = localization;
  switch (warning.kind) {
    case 'unroutedCamera':
      return { title: translate('live.warning.unroutedCamera', { name: warning.camera.name }) };
    case 'doublePatch':
      return {
        title: translate('live.warning.doublePatch', {
          count: warning.cables.length,
          socket: formatSocketName(warning.node),
        }),
        detail: warning.cables.map(({ cableNumber }) => cableNumber).join(', '),
      };
    case 'uncabledInput': {
      const names = warning.rows.map((row) =>
        describePort(ports, 'output', row.outputIndex, localization),
      );
      return {
        title: translate('live.warning.uncabledInput', { number: warning.inputIndex + 1 }),
        detail: translate('live.warning.routedTo', { names: formatLabelRanges(names) }),
      };
    }
    case 'uncabledOutputs': {
      const numbers = formatLabelRanges(warning.rows.map((row) => String(row.outputIndex + 1)));
      const name = describePort(ports, 'input', warning.inputIndex, localization);
      return {
        title: translate('live.warning.uncabledOutputs', { count: warning.rows.length, numbers }),
        detail: translate('live.warning.routedFrom', { name }),
      };
    }
    case 'uncabledCrosspoints':
      return {
        title: translate('live.warning.uncabledCrosspoints', { count: warning.rows.length }),
      };
  }
}

/** Returns a text such as "Gallery monitor ← Camera 2". */
export function describeCrosspoint(
  ports: CabledPorts,
  row: LiveRow,
  localization: Localization,
): string {
  const destination = describePort(ports, 'output', row.outputIndex, localization);
  return `${destination} ← ${describeSource(ports, row, localization)}`;
}

/** Returns undefined when the router has the size of the planned device. */
export function describeSizeDifference(
  graph: SetupGraph,
  router: DeviceInstance,
  { inputCount, outputCount }: RouterInfo,
  { translate }: Localization,
): string | undefined {
  const plannedInputCount = countPlannedPorts(graph, router, 'input');
  const plannedOutputCount = countPlannedPorts(graph, router, 'output');
  const hasSameInputCount = inputCount === undefined || inputCount === plannedInputCount;
  if (hasSameInputCount && outputCount === plannedOutputCount) return undefined;
  return inputCount === undefined
    ? translate('live.size.outputs', { outputCount, plannedOutputCount })
    : translate('live.size.ports', {
        inputCount,
        outputCount,
        plannedInputCount,
        plannedOutputCount,
      });
}
