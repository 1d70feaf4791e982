import { useTranslation } from 'react-i18next';

import { daysBetween, localDateOf, type Moment } from '@/core/calendar';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';

/** Words a moment for a list: "Today, 07:30", "Wed 6 Jan, 07:30", and with the year if it is another. */
export function useWhen(): (moment: Moment) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (moment) => {
    const date = localDateOf(moment);
    const named = [t('common.today'), t('common.yesterday')][daysBetween(date, today)];
    const day =
      named ?? (date.slice(0, 4) === today.slice(0, 4) ? format.day(date) : format.date(date));
    return t('sessions.when', { day, time: format.time(moment) });
  };
}
