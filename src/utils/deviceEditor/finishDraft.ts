import type { CatalogueDevice, Panel } from '../../types/catalogue';
import { ROUTE_ENDS } from '../../types/deviceEditor';
import type { CustomDevice } from '../../types/records';
import { containsPoint } from '../canvas/rects';
import { clampValue } from '../canvas/viewport';
import { listOrderedPorts } from '../live/routerSockets';
import { listRoutedSocketIds } from './routeEdits';
import { getPanelRect } from './socketPositions';

/** Returns a router's port indices by socket id: in socket order, inputs and outputs separately. */
export function indexRouterPorts(device: CatalogueDevice): Map<string, number> {
  return new Map(
    ROUTE_ENDS.flatMap((end) =>
      listOrderedPorts(device, end).map(({ id }, index) => [id, index] as const),
    ),
  );
}

/** Unchanged ports keep their indices, since those of a duplicated modular frame may have gaps. */
function numberRouterPorts(draft: CustomDevice, original: CatalogueDevice): CustomDevice {
  const portIndices = indexRouterPorts(draft);
  if ([...portIndices].join() === [...indexRouterPorts(original)].join()) return draft;
  const sockets = draft.sockets.map((socket) => ({
    ...socket,
    routerPortIndex: portIndices.get(socket.id),
  }));
  return { ...draft, sockets };
}

function removeOutsideElements(panel: Panel): Panel {
  const rect = getPanelRect(panel);
  const panelElements = panel.panelElements.filter((element) => containsPoint(rect, element));
  return { ...panel, panelElements };
}

/** A patch point that became an input or an output would otherwise escape the rate rules. */
function clearUnroutedPassThrough(device: CustomDevice): CustomDevice {
  const routedIds = new Set(device.routes.flatMap(listRoutedSocketIds));
  const sockets = device.sockets.map((socket) =>
    socket.direction === 'bidi' || routedIds.has(socket.id)
      ? socket
      : { ...socket, passThrough: undefined },
  );
  return { ...device, sockets };
}

/** Turns a valid `draft` into the record to store. `original` is what the editor started with. */
export function finishDraft(draft: CustomDevice, original: CatalogueDevice): CustomDevice {
  const device = numberRouterPorts(clearUnroutedPassThrough(draft), original);
  return {
    ...device,
    panels: device.panels.map(removeOutsideElements),
    // Validation tolerates a small connector whose centre is just outside; the schema does not.
    sockets: device.sockets.map((socket) => ({
      ...socket,
      x: clampValue(socket.x, 0, 1),
      y: clampValue(socket.y, 0, 1),
    })),
  };
}
