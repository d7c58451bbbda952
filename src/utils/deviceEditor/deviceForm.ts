import type { DeviceHeader } from '../../types/catalogue';
import type { DeviceFieldName, DeviceForm } from '../../types/deviceEditor';
import type { Localization } from '../../types/localization';
import { formatDecimal } from '../format/formatNumber';
import {
  type NumberRange,
  parseName,
  parseNumber,
  parseOptional,
  type ParseResult,
} from '../format/parseInput';

const DEPTH_RANGE_MM = { minimum: 1, maximum: 2000 };
const WEIGHT_RANGE_KG = { minimum: 0.01, maximum: 1000 };
const POWER_RANGE_W = { minimum: 0, maximum: 50_000 };

interface ParsedDeviceForm {
  /** Undefined when a field is invalid. */
  fields?: Pick<DeviceHeader, DeviceFieldName>;
  results: Record<DeviceFieldName, ParseResult<unknown>>;
}

export function createDeviceForm(device: DeviceHeader, { language }: Localization): DeviceForm {
  const formatFigure = (value: number | undefined): string =>
    value === undefined ? '' : formatDecimal(value, language);
  return {
    model: device.model,
    maker: device.maker,
    depthMm: formatFigure(device.depthMm),
    weightKg: formatFigure(device.weightKg),
    powerW: formatFigure(device.powerW),
  };
}

export function parseDeviceForm(form: DeviceForm, localization: Localization): ParsedDeviceForm {
  const parseFigure = (text: string, range: NumberRange): ParseResult<number | undefined> =>
    parseOptional(text, (digits) => parseNumber(digits, range, localization), localization);
  const model = parseName(form.model, localization);
  const maker = parseOptional(form.maker, parseName, localization);
  const depthMm = parseFigure(form.depthMm, DEPTH_RANGE_MM);
  const weightKg = parseFigure(form.weightKg, WEIGHT_RANGE_KG);
  const powerW = parseFigure(form.powerW, POWER_RANGE_W);

  const results = { model, maker, depthMm, weightKg, powerW };
  const isValid =
    model.isValid && maker.isValid && depthMm.isValid && weightKg.isValid && powerW.isValid;
  if (!isValid) return { results };
  const fields = {
    model: model.value,
    maker: maker.value ?? '',
    depthMm: depthMm.value,
    weightKg: weightKg.value,
    powerW: powerW.value,
  };
  return { fields, results };
}
