import { v4 as createUuid } from 'uuid';

import type { CatalogueDevice } from '../../types/catalogue';
import type { RowDraft } from '../../types/deviceEditor';
import type { PointMm } from '../../types/drawing';
import type { Socket } from '../../types/socket';
import { clampValue } from '../canvas/viewport';
import { expandRun } from '../catalogue/expandRun';
import { getPanel } from '../catalogue/getPanel';
import type { Footprint } from '../drawing/footprint';
import { getSocketFootprint } from '../drawing/socketGeometry';
import { createSocket } from './socketEdits';
import { formatLabel, getNextLabelNumber } from './socketLabels';
import { clampToPanel, findFreeCenter, getSideMarginMm } from './socketPositions';
import { createLabelPrefix, getPresetProperties } from './socketPresets';

const MIN_DEFAULT_PITCH_MM = 18;
const COLUMN_GAP_MM = 4;
/** Leaves room for a label between two rows. */
const ROW_GAP_MM = 8;

interface RowGrid {
  rowCount: number;
  columnCount: number;
  pitchMm: number;
  rowPitchMm: number;
}

function resolveGrid(device: CatalogueDevice, row: RowDraft, socketSize: Footprint): RowGrid {
  const panel = getPanel(device, row.side);
  const usableWidthMm = panel.widthMm - 2 * getSideMarginMm(device, row.side);
  const defaultPitchMm = Math.max(socketSize.widthMm + COLUMN_GAP_MM, MIN_DEFAULT_PITCH_MM);

  // Inputs leave half of the panel to the outputs, and the reverse.
  const shareMm = row.preset.direction === 'bidi' ? panel.widthMm : usableWidthMm / 2;
  const canStack = 2 * (socketSize.heightMm + COLUMN_GAP_MM) <= panel.heightMm;
  const defaultRowCount = canStack && row.count * defaultPitchMm > shareMm ? 2 : 1;
  const rowCount = Math.min(row.rowCount ?? defaultRowCount, row.count);
  const columnCount = Math.ceil(row.count / rowCount);

  const fittedPitchMm = Math.floor(Math.min(usableWidthMm / columnCount, defaultPitchMm));
  const { widthMm, heightMm } = socketSize;
  return {
    rowCount,
    columnCount,
    pitchMm: row.pitchMm ?? Math.max(fittedPitchMm, Math.ceil(widthMm)),
    rowPitchMm: clampValue(panel.heightMm / rowCount, heightMm, heightMm + ROW_GAP_MM),
  };
}

function resolveOrigin(
  device: CatalogueDevice,
  { side, origin }: RowDraft,
  grid: RowGrid,
  socketSize: Footprint,
): PointMm {
  const spanXMm = (grid.columnCount - 1) * grid.pitchMm;
  const spanYMm = (grid.rowCount - 1) * grid.rowPitchMm;
  const size = { widthMm: spanXMm + socketSize.widthMm, heightMm: spanYMm + socketSize.heightMm };
  const center = origin
    ? { xMm: origin.xMm + spanXMm / 2, yMm: origin.yMm + spanYMm / 2 }
    : findFreeCenter(device, side, size);
  const { xMm, yMm } = clampToPanel(center, size, getPanel(device, side));
  return { xMm: xMm - spanXMm / 2, yMm: yMm - spanYMm / 2 };
}

/** Fills the unset fields of `row` so that it fits into free space and continues the numbering. */
export function resolveRow(device: CatalogueDevice, row: RowDraft): Required<RowDraft> & RowGrid {
  const placement = { ...getPresetProperties(row.preset), x: 0, y: 0 };
  const socketSize = getSocketFootprint(getPanel(device, row.side), placement);
  const grid = resolveGrid(device, row, socketSize);
  const labelPrefix = row.labelPrefix ?? createLabelPrefix(row.preset, row.side);
  return {
    ...row,
    ...grid,
    labelPrefix,
    firstNumber: row.firstNumber ?? getNextLabelNumber(device.sockets, labelPrefix),
    origin: resolveOrigin(device, row, grid, socketSize),
  };
}

export function createRowSockets(device: CatalogueDevice, row: RowDraft): Socket[] {
  const { origin, columnCount, pitchMm, labelPrefix, ...run } = resolveRow(device, row);
  const panel = getPanel(device, row.side);
  const template = createSocket(device, row.side, row.preset);
  const horizontalRun = row.isRightToLeft
    ? { xMm: origin.xMm + (columnCount - 1) * pitchMm, pitchMm: -pitchMm }
    : { xMm: origin.xMm, pitchMm };
  return expandRun({ ...run, ...horizontalRun, yMm: origin.yMm }).map(({ xMm, yMm, number }) => ({
    ...template,
    id: createUuid(),
    label: formatLabel(labelPrefix, number),
    x: xMm / panel.widthMm,
    y: yMm / panel.heightMm,
  }));
}
