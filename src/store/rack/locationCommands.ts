import type { Location } from '../../types/records';
import { sortLocations } from '../../utils/length/cableEndpoints';
import { listPlacementResets, replacePlacement } from '../../utils/rack/planPlacement';
import { createRecordMeta, deleteRecord, putRecord } from '../../utils/records/recordChanges';
import { commitChanges } from '../core/commitChanges';
import type { AppStore } from '../core/createAppStore';
import { getOpenGraph, selectGraph } from '../core/selectors';

type LocationFields = Pick<Location, 'name' | 'distanceM' | 'localRunM'>;

function updateLocation(store: AppStore, locationId: string, fields: Partial<Location>): void {
  const location = selectGraph(store.getState())?.locations.get(locationId);
  if (location) commitChanges(store, [putRecord('location', { ...location, ...fields })]);
}

/** The user has entered the figures, so they count as confirmed. */
export function addLocation(store: AppStore, fields: LocationFields): Location {
  const graph = getOpenGraph(store);
  const location: Location = {
    ...createRecordMeta(),
    ...fields,
    setupId: graph.setup.id,
    isConfirmed: true,
    order: (sortLocations(graph.locations).at(-1)?.order ?? -1) + 1,
  };
  commitChanges(store, [putRecord('location', location)]);
  return location;
}

export function renameLocation(store: AppStore, locationId: string, name: string): void {
  updateLocation(store, locationId, { name });
}

/** Confirms the location's figures, after replacing those that `figures` gives. */
export function confirmLocationFigures(
  store: AppStore,
  locationId: string,
  figures: Partial<Pick<Location, 'distanceM' | 'localRunM'>> = {},
): void {
  updateLocation(store, locationId, { ...figures, isConfirmed: true });
}

export function moveToLocation(
  store: AppStore,
  locationId: string,
  instanceIds: readonly string[],
): void {
  const graph = getOpenGraph(store);
  const instances = instanceIds.flatMap((id) => graph.instances.get(id) ?? []);
  commitChanges(
    store,
    instances.map((instance) => putRecord('instance', replacePlacement(instance, { locationId }))),
  );
}

/** Its devices move to the default location. The last location stays, because estimates need one. */
export function deleteLocation(store: AppStore, locationId: string): void {
  const graph = getOpenGraph(store);
  const location = graph.locations.get(locationId);
  if (!location || graph.locations.size === 1) return;
  commitChanges(store, [
    deleteRecord('location', location),
    ...listPlacementResets(graph, locationId),
  ]);
}
