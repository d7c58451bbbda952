import type { MainsRegion } from '../../types/records';

export const MAINS_VOLTAGE_V: Record<MainsRegion, number> = {
  europe: 230,
  unitedKingdom: 230,
  northAmerica: 120,
  australia: 230,
  japan: 100,
};

const REGION_BY_COUNTRY_CODE: Record<string, MainsRegion> = {
  GB: 'unitedKingdom',
  IE: 'unitedKingdom',
  MT: 'unitedKingdom',
  CY: 'unitedKingdom',
  SG: 'unitedKingdom',
  HK: 'unitedKingdom',
  AE: 'unitedKingdom',
  US: 'northAmerica',
  CA: 'northAmerica',
  MX: 'northAmerica',
  CO: 'northAmerica',
  TW: 'northAmerica',
  AU: 'australia',
  NZ: 'australia',
  JP: 'japan',
};

export function getMainsRegion(countryCode: string): MainsRegion {
  return REGION_BY_COUNTRY_CODE[countryCode] ?? 'europe';
}
