import type { SignalFamily } from '../../../types/cabling';
import type { CableLayout, DeviceLayout } from '../../../types/canvas';
import type { RectMm } from '../../../types/drawing';
import type { SetupGraph } from '../../../types/graph';
import { layoutCanvas } from '../../canvas/layoutCanvas';
import { MIN_SLOT_WIDTH_MM } from '../../canvas/layoutDevice';
import { expandRect, getBounds, getRectCenter } from '../../canvas/rects';
import { listPatchRows } from '../../lists/listPatchRows';
import { Projection } from '../page/Projection';
import { tileDevices } from './tileDevices';

export interface SheetCable extends CableLayout {
  family: SignalFamily | undefined;
  fromSheetNumber: number;
  toSheetNumber: number;
}

/** One page of the wiring drawing. */
export interface Sheet {
  sheetNumber: number;
  devices: readonly DeviceLayout[];
  /** Encloses `devices`, in canvas millimetres. */
  bounds: RectMm;
  /** The cables that have at least one end on this sheet. */
  cables: SheetCable[];
}

/** At 1:2.5 a cable number still fits on each socket of a row of BNC connectors. */
export const MAX_SCALE_DIVISOR = 2.5;
const MIN_SCALE_DIVISOR = 1.5;
const SCALE_DIVISOR_STEP = 0.25;
/** The paper around the devices of a sheet, for their names and the cables that leave. */
const SHEET_MARGIN_MM = 9;

/** Returns the projection that centres `bounds` in `area`, at a round scale. */
export function fitProjection(bounds: RectMm, area: RectMm): Projection {
  const { widthMm, heightMm } = expandRect(area, -SHEET_MARGIN_MM);
  const exactDivisor = Math.max(
    bounds.widthMm / widthMm,
    bounds.heightMm / heightMm,
    MIN_SCALE_DIVISOR,
  );
  const scaleDivisor = Math.ceil(exactDivisor / SCALE_DIVISOR_STEP) * SCALE_DIVISOR_STEP;
  return new Projection(1 / scaleDivisor, getRectCenter(bounds), getRectCenter(area));
}

/** Also shows the whole curve of the cables within the sheet, if the scale stays legible. */
export function fitSheetProjection({ bounds, cables }: Sheet, area: RectMm): Projection {
  const innerCables = cables.filter((cable) => cable.fromSheetNumber === cable.toSheetNumber);
  const fullBounds = getBounds([bounds, ...innerCables.map((cable) => cable.bounds)]);
  const fullProjection = fitProjection(fullBounds, area);
  if (fullProjection.scale >= 1 / MAX_SCALE_DIVISOR) return fullProjection;
  const scale = Math.min(fitProjection(bounds, area).scale, 1 / MAX_SCALE_DIVISOR);
  return new Projection(scale, getRectCenter(bounds), getRectCenter(area));
}

function reserveNameWidth(device: DeviceLayout): DeviceLayout {
  const widthMm = Math.max(device.bounds.widthMm, MIN_SLOT_WIDTH_MM);
  return { ...device, bounds: { ...device.bounds, widthMm } };
}

/** Divides the wiring canvas into sheets that are legible when printed in `area`. */
export function planSheets(graph: SetupGraph, area: RectMm): Sheet[] {
  const { devicesById, cablesById } = layoutCanvas(graph);
  const { widthMm, heightMm } = expandRect(area, -SHEET_MARGIN_MM);
  const maxSize = { widthMm: widthMm * MAX_SCALE_DIVISOR, heightMm: heightMm * MAX_SCALE_DIVISOR };
  const tiles = tileDevices(Array.from(devicesById.values(), reserveNameWidth), maxSize);
  const sheets = tiles.map((devices, index): Sheet => {
    const bounds = getBounds(devices.map((device) => device.bounds));
    return { sheetNumber: index + 1, devices, bounds, cables: [] };
  });

  const sheetsByInstanceId = new Map(
    sheets.flatMap((sheet) => sheet.devices.map(({ instance }) => [instance.id, sheet] as const)),
  );
  for (const { id, cable, family } of listPatchRows(graph)) {
    const layout = cablesById.get(id);
    const fromSheet = sheetsByInstanceId.get(cable.fromSocketRef.instanceId);
    const toSheet = sheetsByInstanceId.get(cable.toSocketRef.instanceId);
    if (!layout || !fromSheet || !toSheet) continue;
    const sheetCable = {
      ...layout,
      family,
      fromSheetNumber: fromSheet.sheetNumber,
      toSheetNumber: toSheet.sheetNumber,
    };
    fromSheet.cables.push(sheetCable);
    if (toSheet !== fromSheet) toSheet.cables.push(sheetCable);
  }
  return sheets;
}
