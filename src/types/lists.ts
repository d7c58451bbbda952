import type { SignalFamily } from './cabling';
import type { CatalogueDevice } from './catalogue';
import type { SocketNode } from './graph';
import type { Cable, DeviceInstance, Location, SocketRef } from './records';
import type { ConnectionCheck } from './rules';

export const LIST_KINDS = ['patch', 'requirements', 'packing', 'devices'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const PATCH_ORDERS = ['number', 'device', 'case'] as const;
export type PatchOrder = (typeof PATCH_ORDERS)[number];

/** The choices in the Lists view, which last while the setup is open. */
export interface ListOptions {
  kind: ListKind;
  patchOrder: PatchOrder;
  patchQuery: string;
  isOnSite: boolean;
  isRemainingOnly: boolean;
}

export interface ListSection<Row> {
  id: string;
  /** Unset for the single section of an ungrouped list. */
  title?: string;
  rows: readonly Row[];
}

/** `instance` and `node` are undefined when the device or the socket no longer exists. */
export interface PatchEnd {
  socketRef: SocketRef;
  instance: DeviceInstance | undefined;
  node: SocketNode | undefined;
}

/** `exception` is a cable whose only violations have been accepted. */
export type PatchStatus = 'ok' | 'exception' | 'warning' | 'error';

export interface PatchRow {
  /** The id of `cable`. */
  id: string;
  cable: Cable;
  /** Undefined when an end is missing. */
  check: ConnectionCheck | undefined;
  from: PatchEnd;
  to: PatchEnd;
  family: SignalFamily | undefined;
  status: PatchStatus;
  /** False for a radio link or an attached lead. */
  isPacked: boolean;
  /** Undefined when the cable is not packed or its length is unknown. */
  packLengthM: number | undefined;
}

export interface RequirementRow {
  id: string;
  cableTypeId: string;
  lengthM: number;
  /** The family of the first cable. */
  family: SignalFamily | undefined;
  /** One for each required cable. */
  patchRows: readonly PatchRow[];
}

/** A number of cables of one length. */
export interface LengthQuantity {
  lengthM: number;
  quantity: number;
}

export interface PackingRow extends RequirementRow {
  ownedCount: number;
  missingCount: number;
  /** Unassigned stock that can replace missing cables, shortest first. */
  spares: readonly LengthQuantity[];
}

export interface PackingList {
  rows: readonly PackingRow[];
  missingRows: readonly PackingRow[];
  requiredCount: number;
  /** The number of required cables that are in stock. */
  coveredCount: number;
}

export interface DeviceRow {
  /** The id of `instance`. */
  id: string;
  instance: DeviceInstance;
  /** Undefined for a model that is not in the catalogue. */
  device: CatalogueDevice | undefined;
  cableCount: number;
}

export interface UnconfirmedLengths {
  cableCount: number;
  locations: readonly Location[];
}

export interface TableColumn {
  title: string;
  /** `code` and `number` are set in the monospaced font, and `number` is aligned right. */
  kind: 'text' | 'code' | 'number';
  /** The column's share of the table's width, relative to the other columns. */
  widthWeight: number;
  /** On paper, this column's cells are set in small type beneath those of the column so titled. */
  parentTitle?: string;
}

/** A translated list, as CSV and PDF write it. */
export interface ListTable {
  title: string;
  columns: readonly TableColumn[];
  /** One cell for each column. */
  rows: readonly (readonly string[])[];
  /** Replaces the table when it has no rows. */
  emptyText: string;
  /** Sentences that qualify the rows. */
  notes: readonly string[];
}
