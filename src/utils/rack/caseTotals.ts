import type { SetupGraph } from '../../types/graph';
import type { CaseTotals, FigureTotal } from '../../types/rack';
import type { RackCase } from '../../types/records';
import { sumBy } from '../collections/sumBy';
import { listUnits } from './occupants';
import { listContainedInstances, listOccupants } from './rackIndex';

function sumFigures(figures: readonly (number | undefined)[]): FigureTotal {
  return {
    sum: sumBy(figures, (figure) => figure ?? 0),
    unknownCount: figures.filter((figure) => figure === undefined).length,
  };
}

/** A unit that is shared or partly filled counts once. Devices on shelves and in drawers count. */
export function calculateCaseTotals(graph: SetupGraph, rackCase: RackCase): CaseTotals {
  const usedUnits = listOccupants(graph, rackCase.id)
    .flatMap(listUnits)
    .filter((unit) => unit >= 1 && unit <= rackCase.heightRU);
  const devices = listContainedInstances(graph, rackCase.id).map(({ catalogueDeviceId }) =>
    graph.catalogue.findDevice(catalogueDeviceId),
  );
  return {
    usedUnitCount: new Set(usedUnits).size,
    deviceCount: devices.length,
    weightKg: sumFigures(devices.map((device) => device?.weightKg)),
    powerW: sumFigures(devices.map((device) => device?.powerW)),
  };
}
