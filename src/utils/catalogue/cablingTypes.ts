import cableTypesJson from '../../../assets/catalogue/cableTypes.json';
import connectorTypesJson from '../../../assets/catalogue/connectorTypes.json';
import signalTypesJson from '../../../assets/catalogue/signalTypes.json';
import type { CableType, ConnectorType, SignalType } from '../../types/cabling';
import { indexById } from '../collections/indexById';

type ConnectorTypeEntry = Omit<ConnectorType, 'cableTypeIds'>;

// TypeScript widens the literals and tuples of JSON modules; the catalogue tests check the values.
const signalTypes = signalTypesJson as readonly SignalType[];
const cableTypes = cableTypesJson as unknown as readonly CableType[];
const connectorTypes = addCableTypeIds(connectorTypesJson as readonly ConnectorTypeEntry[]);

const signalTypesById = indexById(signalTypes);
const cableTypesById = indexById(cableTypes);
const connectorTypesById = indexById(connectorTypes);

function addCableTypeIds(entries: readonly ConnectorTypeEntry[]): ConnectorType[] {
  const cableTypeIdsByConnector = new Map(entries.map(({ id }) => [id, new Set<string>()]));
  for (const cableType of cableTypes) {
    for (const connectorTypeId of cableType.ends.flatMap((end) => end.matingConnectorTypeIds)) {
      cableTypeIdsByConnector.get(connectorTypeId)?.add(cableType.id);
    }
  }
  return entries.map((entry) => ({
    ...entry,
    cableTypeIds: [...(cableTypeIdsByConnector.get(entry.id) ?? [])],
  }));
}

export function findConnectorType(id: string): ConnectorType | undefined {
  return connectorTypesById.get(id);
}

export function findSignalType(id: string): SignalType | undefined {
  return signalTypesById.get(id);
}

export function findCableType(id: string): CableType | undefined {
  return cableTypesById.get(id);
}

export function listConnectorTypes(): readonly ConnectorType[] {
  return connectorTypes;
}

export function listSignalTypes(): readonly SignalType[] {
  return signalTypes;
}

/** Returns the cable types in order of preference. */
export function listCableTypes(): readonly CableType[] {
  return cableTypes;
}

/** Returns the highest rate among `signalTypeIds`, or undefined when none has a rate. */
export function findMaxRateGbps(signalTypeIds: readonly string[]): number | undefined {
  const ratesGbps = signalTypeIds.flatMap((id) => findSignalType(id)?.rateGbps ?? []);
  return ratesGbps.length > 0 ? Math.max(...ratesGbps) : undefined;
}
