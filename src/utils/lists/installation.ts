import type { RectMm, SizeMm } from '../../types/drawing';
import type { ListSection, PatchRow } from '../../types/lists';
import type { Socket } from '../../types/socket';
import { clampValue } from '../canvas/viewport';
import { getSocketCenterMm } from '../drawing/socketGeometry';

export interface InstallSequence {
  cableIds: readonly string[];
  startIndex: number;
}

export function countInstalled(rows: readonly PatchRow[]): number {
  return rows.filter(({ cable }) => cable.isInstalled).length;
}

/**
 * Lists each cable of `sections` once. A cable may be in two sections, so the sequence continues
 * from `startCableId` in the section `startSectionId`.
 */
export function createInstallSequence(
  sections: readonly ListSection<{ id: string }>[],
  startSectionId: string,
  startCableId: string,
): InstallSequence {
  const earlierIds = new Set<string>();
  const laterIds = new Set<string>();
  for (const section of sections) {
    for (const { id } of section.rows) {
      const isStart = section.id === startSectionId && id === startCableId;
      if (isStart || laterIds.size > 0) {
        laterIds.add(id);
        earlierIds.delete(id);
      } else {
        earlierIds.add(id);
      }
    }
  }
  return { cableIds: [...earlierIds, ...laterIds], startIndex: earlierIds.size };
}

function getRegionStartMm(socketMm: number, regionSizeMm: number, panelSizeMm: number): number {
  if (regionSizeMm >= panelSizeMm) return (panelSizeMm - regionSizeMm) / 2;
  return clampValue(socketMm - regionSizeMm / 2, 0, panelSizeMm - regionSizeMm);
}

/** Returns a region around `socket` that stays on the panel, or is centred on a smaller panel. */
export function getSocketRegion(
  panel: SizeMm,
  socket: Pick<Socket, 'x' | 'y'>,
  widthMm: number,
  heightMm: number,
): RectMm {
  const center = getSocketCenterMm(panel, socket);
  return {
    xMm: getRegionStartMm(center.xMm, widthMm, panel.widthMm),
    yMm: getRegionStartMm(center.yMm, heightMm, panel.heightMm),
    widthMm,
    heightMm,
  };
}
