import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

import type { PrivacyOverlayModule } from '../../../modules/privacy-overlay';
import type { LocaleService } from '../services';

/** Each value is a synchronous native read, so it follows a change of zone or language. */
export function createLocaleService(nativeModule: PrivacyOverlayModule): LocaleService {
  return {
    getLocale: () => ({
      languageTags: getLocales().map(({ languageTag }) => languageTag),
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
      firstWeekday: nativeModule.getFirstWeekday(),
    }),
  };
}
