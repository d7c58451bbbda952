import type { Localization } from '../../types/localization';
import type { Language } from '../../types/preferences';

const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };
const TIME_FORMAT = { hour: '2-digit', minute: '2-digit' } as const;
const DATE_FORMATS: Record<Language, Intl.DateTimeFormatOptions> = {
  en: { day: 'numeric', month: 'short', year: 'numeric' },
  de: { day: '2-digit', month: '2-digit', year: 'numeric' },
};

/** Returns "Today, 09:12", "Yesterday" or the date, in the device's time zone. */
export function formatEditTime(
  date: Date,
  now: Date,
  { translate, language }: Localization,
): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  switch (date.toDateString()) {
    case now.toDateString():
      return translate('setups.today', {
        time: date.toLocaleTimeString(LOCALES[language], TIME_FORMAT),
      });
    case yesterday.toDateString():
      return translate('setups.yesterday');
    default:
      return date.toLocaleDateString(LOCALES[language], DATE_FORMATS[language]);
  }
}
