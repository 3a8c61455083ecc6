import { useMemo } from 'react';

import { useSnapshot } from '../../components/context/AppContext';
import { useTimeFormat } from '../../components/context/useTimeFormat';
import { formatWeekday } from '../../i18n/formatTime';

interface Weekday {
  /** 0 is Sunday. */
  index: number;
  narrowName: string;
  shortName: string;
  longName: string;
}

/** The seven days, from the first day of the phone's week. */
export function useWeekdays(): Weekday[] {
  const { language } = useTimeFormat();
  const firstWeekday = useSnapshot(({ locale }) => locale.firstWeekday);
  return useMemo(
    () =>
      Array.from({ length: 7 }, (_, position) => {
        const index = (firstWeekday + position) % 7;
        return {
          index,
          narrowName: formatWeekday(index, 'narrow', language),
          shortName: formatWeekday(index, 'short', language),
          longName: formatWeekday(index, 'long', language),
        };
      }),
    [firstWeekday, language],
  );
}
