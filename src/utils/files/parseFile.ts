import type { FileProblem, ParsedFile } from '../../types/files';
import type { RecordChange } from '../../types/records';
import { listDuplicates } from '../collections/listDuplicates';
import { listRecordsOfType } from '../records/recordChanges';
import { getRecordKey } from '../records/recordVersions';
import { decodeFileRecord } from './decodeFileRecord';
import {
  fileBodySchema,
  fileHeaderSchema,
  findCountProblem,
  FORMAT_NAME,
  FORMAT_VERSION,
} from './fileFormat';

const HEADER_BYTE_COUNT = 100;

function refuseFile(problem: FileProblem): ParsedFile {
  return { kind: 'refused', problem };
}

/** Returns undefined unless `bytes` is JSON in UTF-8, with or without a byte order mark. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

function hasFormatName(bytes: Uint8Array): boolean {
  const header = new TextDecoder().decode(bytes.subarray(0, HEADER_BYTE_COUNT));
  return header.includes(`"${FORMAT_NAME}"`);
}

function createSetupFile(changes: readonly RecordChange[]): ParsedFile {
  const [setup, ...otherSetups] = listRecordsOfType(changes, 'setup');
  const children = changes.filter(({ record }) => 'setupId' in record);
  const hasForeignChild = changes.some(
    ({ record }) => 'setupId' in record && record.setupId !== setup?.id,
  );
  if (!setup || otherSetups.length > 0 || hasForeignChild) return refuseFile('damaged');
  return {
    kind: 'setup',
    setup,
    children,
    customDevices: listRecordsOfType(changes, 'customDevice'),
    panelImages: listRecordsOfType(changes, 'panelImage'),
  };
}

/** A setup file is accepted only as a whole. A backup yields every record that is readable. */
export function parseFile(bytes: Uint8Array): ParsedFile {
  const json = parseJson(bytes);
  const { data: header } = fileHeaderSchema.safeParse(json);
  if (!header) return refuseFile(hasFormatName(bytes) ? 'damaged' : 'foreign');
  if (header.version > FORMAT_VERSION) return refuseFile('newerVersion');
  const { data: body } = fileBodySchema.safeParse(json);
  if (!body) return refuseFile('damaged');
  const countProblem = findCountProblem(body.records);
  if (countProblem) return refuseFile(countProblem);

  const results = body.records.map(decodeFileRecord);
  const changes = results.filter((result) => typeof result === 'object');
  const duplicates = listDuplicates(changes, ({ type, record }) =>
    getRecordKey({ type, id: record.id }),
  );
  if (duplicates.length > 0) return refuseFile('damaged');

  const unreadableRecordCount = results.length - changes.length;
  if (body.kind === 'backup') {
    return { kind: 'backup', createdAt: body.createdAt, changes, unreadableRecordCount };
  }
  if (results.includes('newerVersion')) return refuseFile('newerVersion');
  return unreadableRecordCount > 0 ? refuseFile('damaged') : createSetupFile(changes);
}
