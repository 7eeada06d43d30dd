import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_TIMEZONE, getDayInZone, toHijriDate, toZonedDate } from 'rifqa-core';
import { usePerson } from './accountStore';
import { i18n } from './i18n';

const DATE_LOCALES = { ar, en: enUS };

const groupThousands = (digits) => String(digits).replace(/\B(?=(\d{3})+$)/g, ',');

/** Keeps a code or signed number left-to-right inside Arabic text. */
export const isolateLtr = (text) => `\u2066${text}\u2069`;

/** `day` arguments are YYYY-MM-DD. `instant` arguments are shown in `timezone`. */
export function createFormatters(language, timezone) {
  const t = i18n.getFixedT(language);
  const formatInstant = (instant, pattern, zone = timezone) =>
    format(toZonedDate(instant, zone), pattern, { locale: DATE_LOCALES[language] });

  return {
    timezone,
    getDay: (instant) => getDayInZone(instant, timezone),
    formatTime: (instant) => formatInstant(instant, 'h:mm a'),
    formatDateTime: (instant) => formatInstant(instant, t('dates.dateTimePattern')),
    formatDay: (day, pattern = 'd MMMM yyyy') => formatInstant(day, pattern, '+00:00'),
    formatHijriDay(day) {
      const hijri = toHijriDate(day);
      return t('dates.hijri', { ...hijri, month: t(`dates.hijriMonths.${hijri.month}`) });
    },
    formatInteger: groupThousands,
    formatCoins: (count) => t('units.coins', { count, amount: groupThousands(count) }),
    formatPoints: (count) => t('units.points', { count, amount: groupThousands(count) }),
    formatRiyals(decimal) {
      const [whole, fraction = ''] = String(decimal).split('.');
      const amount = `${groupThousands(whole)}.${fraction.padEnd(2, '0')}`;
      return t('units.riyals', { amount: amount.startsWith('-') ? isolateLtr(amount) : amount });
    },
  };
}

/** Returns formatters for the current language and the season's time zone. */
export function useFormatters() {
  const { language } = useTranslation().i18n;
  const timezone = usePerson()?.timezone ?? DEFAULT_TIMEZONE;
  return useMemo(() => createFormatters(language, timezone), [language, timezone]);
}
