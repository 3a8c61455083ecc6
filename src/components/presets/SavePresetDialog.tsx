import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preset } from '../../domain/preset';
import { useServices, useSettingsStore } from '../context/AppContext';
import { useShowMessage } from '../feedback/MessageHost';
import { PresetNameDialog } from './PresetNameDialog';

/** Saves the current strength and appearance as a new preset. */
export function SavePresetDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const settingsStore = useSettingsStore();
  const showMessage = useShowMessage();
  const [preset] = useState<Preset>(() => {
    const { strength, appearance } = settingsStore.getState().committed;
    const createdAtMs = clock.getNowMs();
    return { id: nanoid(), name: '', strength: strength.percent, appearance, createdAtMs };
  });

  function closeDialog(savedName: string | null): void {
    const isStored = savedName !== null && !settingsStore.getState().hasUnsavedChanges;
    if (isStored) showMessage({ text: t('presets.saved', { name: savedName }) });
    onClose();
  }

  return <PresetNameDialog title={t('presets.saveAs')} preset={preset} onClose={closeDialog} />;
}
