import type { SetupGraph } from '../../types/graph';
import type { LiveRow, LiveWarning } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import { groupBy } from '../collections/groupBy';
import { memoizeByObject } from '../collections/memoize';
import { isDoublePatched, listSocketNodes } from '../graph/socketNodes';
import { listUnroutedCameras } from './listUnroutedCameras';

const listDoublePatches = memoizeByObject((graph: SetupGraph): LiveWarning[] => {
  const warnings: LiveWarning[] = [];
  for (const instance of graph.instances.values()) {
    for (const node of listSocketNodes(graph, instance)) {
      const cables = graph.cablesBySocketKey.get(node.key);
      if (cables && isDoublePatched(graph, node)) {
        warnings.push({ id: node.key, kind: 'doublePatch', node, cables });
      }
    }
  }
  return warnings;
});

/** A router reports a source for every unused output, so the rows of one input share a warning. */
function createWarningsByInput(
  kind: 'uncabledInput' | 'uncabledOutputs',
  rows: readonly LiveRow[],
): LiveWarning[] {
  return [...groupBy(rows, (row) => row.inputIndex)].flatMap(([inputIndex, inputRows]) =>
    inputIndex === undefined
      ? []
      : { id: `${kind}/${inputIndex}`, kind, inputIndex, rows: inputRows },
  );
}

/** Returns the warnings, the most urgent during a show first. */
export function listLiveWarnings(
  graph: SetupGraph,
  router: DeviceInstance,
  rows: readonly LiveRow[],
): LiveWarning[] {
  const warnings: LiveWarning[] = [
    ...listUnroutedCameras(graph, router, rows).map((camera): LiveWarning => ({
      id: camera.id,
      kind: 'unroutedCamera',
      camera,
    })),
    ...createWarningsByInput(
      'uncabledInput',
      rows.filter((row) => row.isOutputCabled && !row.isInputCabled),
    ),
    ...listDoublePatches(graph),
    ...createWarningsByInput(
      'uncabledOutputs',
      rows.filter((row) => row.isInputCabled && !row.isOutputCabled),
    ),
  ];
  const unusedRows = rows.filter(
    (row) => row.inputIndex !== undefined && !row.isInputCabled && !row.isOutputCabled,
  );
  if (unusedRows.length > 0) {
    warnings.push({ id: 'uncabledCrosspoints', kind: 'uncabledCrosspoints', rows: unusedRows });
  }
  return warnings;
}
