import { get, set } from 'idb-keyval';

const INDEXED_DB_KEY = 'loomplan.sqlite';

export function loadDatabaseFile(): Promise<Uint8Array | undefined> {
  return get<Uint8Array>(INDEXED_DB_KEY);
}

export function saveDatabaseFile(bytes: Uint8Array): Promise<void> {
  return set(INDEXED_DB_KEY, bytes);
}
