import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/inputs/IconButton';
import type { PageTone } from '../../theme/colors';
import { usePageTone } from '../../theme/useColors';

/** The tone of the sample text, which follows the phone's theme until `toneButton` is pressed. */
export function useSampleTone(): { tone: PageTone; toneButton: ReactNode } {
  const { t } = useTranslation();
  const themeTone = usePageTone();
  const [chosenTone, setChosenTone] = useState<PageTone | null>(null);
  const tone = chosenTone ?? themeTone;
  const otherTone = tone === 'light' ? 'dark' : 'light';
  const toneButton = (
    <IconButton
      icon={otherTone === 'dark' ? 'weather-night' : 'white-balance-sunny'}
      label={t(`appearance.showSample.${otherTone}`)}
      onPress={() => setChosenTone(otherTone)}
    />
  );
  return { tone, toneButton };
}
