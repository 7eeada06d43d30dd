import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_TIMEZONE, getDayInZone, getTimeInZone, toHijriDate } from 'rifqa-core';
import { usePerson } from './accountStore';
import { i18n } from './i18n';

const DATE_LOCALES = { ar, en: enUS };

// A time needs some day to become a Date. No zone changes its offset on this one.
export const REFERENCE_DAY = '2025-01-15';

const groupThousands = (digits) => String(digits).replace(/\B(?=(\d{3})+$)/g, ',');

/** Keeps a code or signed number left-to-right inside Arabic text. */
export const isolateLtr = (text) => `\u2066${text}\u2069`;

/** A `day` is YYYY-MM-DD and a `time` HH:mm. An `instant` is shown in `timezone`. */
export function createFormatters(language, timezone) {
  const t = i18n.getFixedT(language);
  const formatLocal = (isoText, pattern) =>
    format(parseISO(isoText), pattern, { locale: DATE_LOCALES[language] });
  const getDay = (instant) => getDayInZone(instant, timezone);
  const formatDay = (day, pattern = 'd MMMM yyyy') => formatLocal(day, pattern);
  const formatClockTime = (time) => formatLocal(`${REFERENCE_DAY}T${time}`, t('dates.timePattern'));
  const formatTime = (instant) => formatClockTime(getTimeInZone(instant, timezone));

  return {
    timezone,
    getDay,
    formatDay,
    formatClockTime,
    formatTime,
    formatDateTime: (instant) =>
      t('dates.dateTime', {
        day: formatDay(getDay(instant), t('dates.shortDayPattern')),
        time: formatTime(instant),
      }),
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
