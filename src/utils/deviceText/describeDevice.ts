import type { CatalogueDevice, DeviceHeader } from '../../types/catalogue';
import type { Localization } from '../../types/localization';
import { formatDecimal } from '../format/formatNumber';

const GENERIC_MAKER = 'Generic';

export function localizeMaker(maker: string, { translate }: Localization): string {
  if (maker === GENERIC_MAKER) return translate('catalogue.genericMaker');
  return maker === '' ? translate('catalogue.noMaker') : maker;
}

/** Returns a line such as "Blackmagic Design · Router · 1 U". */
export function describeDeviceHeader(
  { maker, category, rackUnits }: DeviceHeader,
  localization: Localization,
): string {
  const { translate } = localization;
  const parts = [localizeMaker(maker, localization), translate(`common.category.${category}`)];
  if (rackUnits > 0) parts.push(translate('common.rackUnits', { count: rackUnits }));
  return parts.join(' · ');
}

/** Lists the figures that are known for `device`, each with its unit. */
export function listDeviceFigures(
  { sockets, rackUnits, widthFraction, depthMm, weightKg, powerW }: CatalogueDevice,
  { translate, language }: Localization,
): string[] {
  return [
    translate('common.socketCount', { count: sockets.length }),
    rackUnits > 0 && widthFraction !== 'full' && translate(`common.widthFraction.${widthFraction}`),
    depthMm !== undefined && translate('catalogue.depth', { depthMm: Math.round(depthMm) }),
    weightKg !== undefined && `${formatDecimal(weightKg, language)} kg`,
    powerW !== undefined && `${formatDecimal(powerW, language)} W`,
  ].filter((figure) => figure !== false);
}
