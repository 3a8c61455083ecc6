import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useSettings, useSettingsStore } from '../../components/context/AppContext';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { ErrorText } from '../../components/feedback/ErrorText';
import { Button } from '../../components/inputs/Button';
import { NameField } from '../../components/inputs/NameField';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { Footnote } from '../../components/layout/Section';
import { usePreviewOverlay } from '../../components/patterns/usePreviewOverlay';
import { findNameProblem, normalizeName } from '../../domain/itemName';
import { getTurnOnStrength } from '../../domain/strength';
import type { ImageFailureCause } from '../../services/services';
import { SamplePage } from './SamplePage';
import { useSampleTone } from './useSampleTone';
import { useSimulationMode } from './useSimulationMode';

/** Shows a cropped image tiled over text, and saves it as a named pattern. */
export function PatternForm({ imageUri }: { imageUri: string }): ReactNode {
  const { t } = useTranslation();
  const { patternFiles, clock } = useServices();
  const settingsStore = useSettingsStore();
  const { tone, toneButton } = useSampleTone();
  const overlay = usePreviewOverlay(
    useSettings(({ strength }) => getTurnOnStrength(strength.percent)),
  );
  const customPatterns = useSettings((settings) => settings.customPatterns);
  const [name, setName] = useState(() =>
    t('appearance.editor.defaultName', { number: customPatterns.length + 1 }),
  );
  const [phase, setPhase] = useState<'editing' | 'saving' | 'saved'>('editing');
  const [failureCause, setFailureCause] = useState<ImageFailureCause | null>(null);
  useSimulationMode();

  async function savePattern(): Promise<void> {
    if (phase !== 'editing' || findNameProblem(name) !== null) return;
    setPhase('saving');
    setFailureCause(null);
    const pattern = { id: nanoid(), name: normalizeName(name), createdAtMs: clock.getNowMs() };
    const result = await patternFiles.saveTile(pattern.id, imageUri);
    if (result.outcome === 'failed') {
      setFailureCause(result.cause);
      return setPhase('editing');
    }
    settingsStore.commit({
      customPatterns: [...customPatterns, pattern],
      appearance: { patternId: pattern.id },
    });
    setPhase('saved');
  }

  const submitForm = (): void => void savePattern();
  return (
    <Screen
      title={t('appearance.editor.title')}
      headerActions={toneButton}
      footer={
        <>
          <NameField name={name} wasSubmitted onChange={setName} onSubmit={submitForm} />
          {failureCause && (
            <ErrorText isCentered text={t(`appearance.imageFailure.${failureCause}`)} />
          )}
          <Button
            variant="filled"
            label={t('appearance.editor.save')}
            isDisabled={phase !== 'editing'}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
        <SamplePage overlay={{ ...overlay, patternUri: imageUri }} tone={tone} />
        <Footnote text={t('appearance.editor.advice')} />
      </ScreenScrollView>
      <DiscardGuard hasChanges isFinished={phase === 'saved'} />
    </Screen>
  );
}
