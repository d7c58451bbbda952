import type { Finding, Link } from '../../../types/rules';
import type { Socket } from '../../../types/socket';
import { isPassiveSocket } from '../../graph/socketSignals';
import { MAINS_VOLTAGE_V } from '../../records/mainsRegion';
import { findOverload, hasCabledPowerInlet } from '../powerLoads';

const POE_PLUS_CLASS = 4;

function compareVoltages(
  supplyRangeV: Socket['voltageRangeV'],
  ratedRangeV: Socket['voltageRangeV'],
): Finding | undefined {
  if (!supplyRangeV || !ratedRangeV) return undefined;
  if (supplyRangeV[0] >= ratedRangeV[0] && supplyRangeV[1] <= ratedRangeV[1]) return undefined;
  return {
    parameters: {
      supply: { numbers: supplyRangeV, separator: '–' },
      range: { numbers: ratedRangeV, separator: '–' },
    },
  };
}

export function checkMainsVoltage(link: Link): Finding | undefined {
  if (link.signal?.id !== 'mains') return undefined;
  const regionVoltageV = MAINS_VOLTAGE_V[link.graph.setup.mainsRegion];
  const supplyRangeV = link.sourceSocket.voltageRangeV ?? [regionVoltageV, regionVoltageV];
  // The run continues through a power strip, whose inlet has a rating of its own.
  const inlet = link.segment.toNode.socket;
  return (
    compareVoltages(supplyRangeV, link.destinationSocket.voltageRangeV) ??
    (isPassiveSocket(inlet) ? compareVoltages(supplyRangeV, inlet.voltageRangeV) : undefined)
  );
}

export function checkDcVoltage(link: Link): Finding | undefined {
  if (link.signal?.id !== 'dc') return undefined;
  return compareVoltages(link.sourceSocket.voltageRangeV, link.destinationSocket.voltageRangeV);
}

export function checkDcPolarity(link: Link): Finding | undefined {
  const { sourceSocket, destinationSocket } = link;
  if (!sourceSocket.polarity || !destinationSocket.polarity) return undefined;
  const reversalCount = link.runSegments.filter(
    ({ cableType }) => cableType?.reversesPolarity,
  ).length;
  const isReversed = reversalCount % 2 === 1;
  const needsReversal = sourceSocket.polarity !== destinationSocket.polarity;
  return isReversed === needsReversal ? undefined : {};
}

export function checkSupplyLoad(link: Link): Finding | undefined {
  if (link.signal?.family !== 'power' && link.sourceSocket.capacityW === undefined) {
    return undefined;
  }
  const overload = findOverload(link.segment, link.graph);
  if (!overload) return undefined;
  const { supplyNode, loadW, capacityW } = overload;
  return {
    parameters: { supply: supplyNode.instance.name, load: loadW, capacity: capacityW },
    causeKey: supplyNode.key,
  };
}

function getPoeTypeName(poeClass: number): string {
  if (poeClass < POE_PLUS_CLASS) return 'PoE';
  return poeClass === POE_PLUS_CLASS ? 'PoE+' : 'PoE++';
}

export function checkPoeClass(link: Link): Finding | undefined {
  const demandClass = link.destinationSocket.poeDemandClass;
  if (demandClass === undefined) return undefined;
  const supplyClass = link.sourceSocket.poeSupplyClass;
  if (supplyClass === undefined || (supplyClass !== 'none' && supplyClass >= demandClass)) {
    return undefined;
  }
  if (hasCabledPowerInlet(link.graph, link.destinationNode.instance)) return undefined;
  const demand = getPoeTypeName(demandClass);
  return supplyClass === 'none'
    ? { variant: 'none', parameters: { demand } }
    : { parameters: { demand, demandClass, supply: getPoeTypeName(supplyClass), supplyClass } };
}
