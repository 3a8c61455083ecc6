import { useShallow } from 'zustand/react/shallow';

import type { TimeFormat } from '../../i18n/formatTime';
import { getTimeFormat } from '../../i18n/language';
import { useSnapshot } from './AppContext';

export function useTimeFormat(): TimeFormat {
  return useSnapshot(
    useShallow(({ settings, locale }) => getTimeFormat(settings.preferences.language, locale)),
  );
}
