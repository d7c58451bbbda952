import type { SetupGraph } from '../../types/graph';
import type { DeviceRow, PackingRow, PatchEnd, PatchRow } from '../../types/lists';
import type { Localization } from '../../types/localization';
import type { Language } from '../../types/preferences';
import { findCableType } from '../catalogue/cablingTypes';
import { localizeModel, localizeName } from '../catalogue/localizeName';
import { formatLength } from '../format/formatNumber';
import { listPatchRows } from './listPatchRows';

/** A type from a newer app version is shown by its id. */
export function getCableTypeName(cableTypeId: string, language: Language): string {
  const cableType = findCableType(cableTypeId);
  return cableType ? localizeName(cableType, language) : cableTypeId;
}

/** Returns a name such as "BNC 2 m", or the type alone when `lengthM` is undefined. */
export function formatCableName(
  { cableTypeId, lengthM }: { cableTypeId: string; lengthM: number | undefined },
  localization: Localization,
): string {
  const typeName = getCableTypeName(cableTypeId, localization.language);
  return lengthM === undefined ? typeName : `${typeName} ${formatLength(lengthM, localization)}`;
}

export function formatPatchCableName(
  { cable, packLengthM }: PatchRow,
  localization: Localization,
): string {
  return formatCableName({ cableTypeId: cable.cableTypeId, lengthM: packLengthM }, localization);
}

export function getEndDeviceName({ instance }: PatchEnd, { translate }: Localization): string {
  return instance?.name ?? translate('lists.deletedDevice');
}

export function getEndSocketLabel({ node, socketRef }: PatchEnd): string {
  return node?.socket.label ?? socketRef.socketId;
}

/** Returns a line such as "Error: Data rate too high"; empty for a row whose status is `ok`. */
export function describePatchStatus({ check }: PatchRow, { translate }: Localization): string {
  if (!check)
    return translate('lists.status.error', { rule: translate('problems.missingCableEnd.title') });
  return [...check.violations, ...check.acceptedViolations]
    .map((violation) => {
      const status = check.violations.includes(violation) ? violation.severity : 'exception';
      const rule = translate(`rules.${violation.ruleId}.title`);
      return translate(`lists.status.${status}`, { rule });
    })
    .join('; ');
}

/** Returns the whole row as one line, for a screen reader. */
export function describePatchRow(row: PatchRow, localization: Localization): string {
  const describeEnd = (end: PatchEnd): string =>
    `${getEndDeviceName(end, localization)} ${getEndSocketLabel(end)}`;
  return [
    row.cable.cableNumber,
    localization.translate('lists.patch.connection', {
      from: describeEnd(row.from),
      to: describeEnd(row.to),
    }),
    formatPatchCableName(row, localization),
    row.cable.label,
    describePatchStatus(row, localization),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns a line such as "Missing: 2 × BNC 2 m". */
export function describeShortfall(row: PackingRow, localization: Localization): string {
  return localization.translate('lists.packing.shortfall', {
    quantity: row.missingCount,
    cable: formatCableName(row, localization),
  });
}

/** Returns a line such as "1 × 3 m, 2 × 5 m"; empty when `row` has no spares. */
export function formatSpares({ spares }: PackingRow, localization: Localization): string {
  return spares
    .map(({ lengthM, quantity }) => `${quantity} × ${formatLength(lengthM, localization)}`)
    .join(', ');
}

export function getModelName(
  { device }: Pick<DeviceRow, 'device'>,
  { translate, language }: Localization,
): string {
  return device ? localizeModel(device, language) : translate('problems.unknownDevice.title');
}

/** Explains why the requirements hold fewer cables than the patch list. */
export function describeUncountedCables(graph: SetupGraph, { translate }: Localization): string[] {
  const rows = listPatchRows(graph).filter(({ packLengthM }) => packLengthM === undefined);
  const unknownLengthCount = rows.filter(({ isPacked }) => isPacked).length;
  const unpackedCount = rows.length - unknownLengthCount;
  return [
    unpackedCount > 0 && translate('lists.unpackedCables', { count: unpackedCount }),
    unknownLengthCount > 0 && translate('lists.unknownLengths', { count: unknownLengthCount }),
  ].filter((note) => note !== false);
}
