import {
  type CustomDevice,
  type RecordChange,
  SETUP_CHILD_TYPES,
  type StoredRecord,
} from '../../types/records';
import { listDuplicates } from '../collections/listDuplicates';
import { decodeRecord, isFromNewerApp } from '../records/recordEncoding';
import { fileRecordSchema } from './fileFormat';

// Far beyond any real plan. The time to draw a panel, a grid or a router grows with its size.
const MAX_PANEL_SIZE_MM = 10_000;
const MAX_CANVAS_COORDINATE_MM = 1e9;
const MAX_ROUTER_PORT_INDEX = 10_000;

function isDrawableDevice({ panels, sockets }: CustomDevice): boolean {
  const panelSides = new Set(panels.map(({ side }) => side));
  return (
    panelSides.size === panels.length &&
    sockets.every((socket) => panelSides.has(socket.panel)) &&
    sockets.every(({ routerPortIndex = 0 }) => routerPortIndex <= MAX_ROUTER_PORT_INDEX) &&
    listDuplicates(sockets, (socket) => socket.id).length === 0 &&
    panels
      .flatMap((panel) => [panel, ...panel.panelElements])
      .every(({ widthMm, heightMm }) => Math.max(widthMm, heightMm) <= MAX_PANEL_SIZE_MM)
  );
}

/** Checks what the app guarantees for its own records, beyond their schemas. */
function isConsistentRecord({ type, record }: RecordChange, { setupId }: StoredRecord): boolean {
  const isChild = SETUP_CHILD_TYPES.some((childType) => childType === type);
  if (isChild ? setupId === null : 'setupId' in record) return false;
  switch (type) {
    case 'setup':
      return record.name.trim() !== '';
    case 'customDevice':
      return isDrawableDevice(record);
    case 'instance':
      return Math.hypot(record.canvasXMm, record.canvasYMm) <= MAX_CANVAS_COORDINATE_MM;
    default:
      return true;
  }
}

export function decodeFileRecord(value: unknown): RecordChange | 'damaged' | 'newerVersion' {
  const { data: fileRecord } = fileRecordSchema.safeParse(value);
  if (!fileRecord) return 'damaged';
  const { fields, ...columns } = fileRecord;
  const storedRecord = { ...columns, isDeleted: false, payload: JSON.stringify(fields) };
  if (isFromNewerApp(storedRecord)) return 'newerVersion';
  const change = decodeRecord(storedRecord);
  return change && isConsistentRecord(change, storedRecord) ? change : 'damaged';
}
