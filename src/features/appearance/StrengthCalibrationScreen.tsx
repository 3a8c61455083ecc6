import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { Button } from '../../components/inputs/Button';
import { Slider } from '../../components/inputs/Slider';
import { useStrengthLimitMarker } from '../../components/inputs/StrengthSlider';
import { goBack } from '../../components/layout/goBack';
import { NumberedSteps } from '../../components/layout/NumberedSteps';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { Footnote } from '../../components/layout/Section';
import { usePreviewOverlay } from '../../components/patterns/usePreviewOverlay';
import { getStrengthChange } from '../../domain/settings';
import { STRENGTH_RANGE } from '../../domain/strength';
import { SamplePage } from './SamplePage';
import { useSampleTone } from './useSampleTone';
import { useSimulationMode } from './useSimulationMode';

/** Nothing is stored until the user keeps the strength. */
export function StrengthCalibrationScreen(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const [strength, setStrength] = useState(useSettings((settings) => settings.strength.percent));
  const { tone, toneButton } = useSampleTone();
  const overlay = usePreviewOverlay(strength);
  const limitMarker = useStrengthLimitMarker();
  useSimulationMode();

  function keepStrength(): void {
    settingsStore.commit(getStrengthChange(strength));
    goBack();
  }

  return (
    <Screen
      title={t('appearance.calibration.title')}
      headerActions={toneButton}
      footer={
        <>
          <Slider
            label={t('common.strength')}
            value={strength}
            valueText={t('common.percent', { value: strength })}
            scale={STRENGTH_RANGE}
            marker={limitMarker}
            onPreview={(value) => setStrength(value ?? strength)}
            onCommit={setStrength}
          />
          <Button
            variant="filled"
            label={t('appearance.calibration.keep', { strength })}
            onPress={keepStrength}
          />
        </>
      }
    >
      <ScreenScrollView>
        <SamplePage overlay={overlay} tone={tone} />
        <NumberedSteps
          steps={[t('appearance.calibration.raise'), t('appearance.calibration.check')]}
        />
        <Footnote text={t('appearance.calibration.darkApps')} />
      </ScreenScrollView>
    </Screen>
  );
}
