import type { RecordChange, Setup, SocketRef } from '../../types/records';
import { createRecordMeta, putRecord } from '../records/recordChanges';

export interface SetupRecords {
  setup: Setup;
  /** The records that have the setup's id as `setupId`. */
  children: readonly RecordChange[];
}

/**
 * Copies a setup under new ids, with every reference between its records redirected. A dangling
 * reference gets a new id too, so the copy never points into the original.
 */
export function copySetupRecords({ setup, children }: SetupRecords): SetupRecords {
  const copyIdsByOriginalId = new Map<string, string>();

  function mapId(originalId: string): string {
    const copyId = copyIdsByOriginalId.get(originalId) ?? createRecordMeta().id;
    copyIdsByOriginalId.set(originalId, copyId);
    return copyId;
  }

  function mapSocketRef(socketRef: SocketRef): SocketRef {
    return { ...socketRef, instanceId: mapId(socketRef.instanceId) };
  }

  const setupMeta = createRecordMeta();

  function copyChild({ type, record }: RecordChange): RecordChange {
    const meta = { ...setupMeta, id: mapId(record.id), setupId: setupMeta.id };
    switch (type) {
      case 'instance':
        return putRecord(type, {
          ...record,
          ...meta,
          caseId: record.caseId && mapId(record.caseId),
          shelfId: record.shelfId && mapId(record.shelfId),
          locationId: record.locationId && mapId(record.locationId),
        });
      case 'cable':
        return putRecord(type, {
          ...record,
          ...meta,
          fromSocketRef: mapSocketRef(record.fromSocketRef),
          toSocketRef: mapSocketRef(record.toSocketRef),
        });
      case 'rackItem':
        return putRecord(type, { ...record, ...meta, caseId: mapId(record.caseId) });
      case 'rackCase':
      case 'location':
        return putRecord(type, { ...record, ...meta });
      default:
        throw new Error(`Record ${record.id} of type ${type} is not a child of a setup`);
    }
  }

  return {
    setup: { ...setup, ...setupMeta, backupKey: undefined },
    children: children.map(copyChild),
  };
}
