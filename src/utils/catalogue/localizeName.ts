import type { LocalizedName } from '../../types/cabling';
import type { DeviceHeader } from '../../types/catalogue';
import type { Language } from '../../types/preferences';

export function localizeName(item: LocalizedName, language: Language): string {
  return language === 'de' ? (item.nameDe ?? item.name) : item.name;
}

export function localizeModel(
  header: Pick<DeviceHeader, 'model' | 'modelDe'>,
  language: Language,
): string {
  return localizeName({ name: header.model, nameDe: header.modelDe }, language);
}
