import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findNameProblem, normalizeName } from '../../domain/itemName';
import { findPresetByName, MAX_PRESET_COUNT, type Preset } from '../../domain/preset';
import { useSettings, useSettingsStore } from '../context/AppContext';
import { Dialog } from '../feedback/Dialog';
import { NameField } from '../inputs/NameField';

interface PresetNameDialogProps {
  title: string;
  /** A preset to rename, or a new one with an empty name. */
  preset: Preset;
  onClose(savedName: string | null): void;
}

/** Stores `preset` under the entered name, and asks before it replaces another of that name. */
export function PresetNameDialog({ title, preset, onClose }: PresetNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const presets = useSettings((settings) => settings.presets);
  const [name, setName] = useState(preset.name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveConflict, setSaveConflict] = useState<'duplicate' | 'limit' | null>(null);
  const otherPresets = presets.filter(({ id }) => id !== preset.id);
  const duplicate = findPresetByName(otherPresets, name);

  function savePreset(): void {
    const namedPreset = { ...preset, name: normalizeName(name) };
    const keptPresets = otherPresets.filter((other) => other !== duplicate);
    settingsStore.commit({ presets: [...keptPresets, namedPreset] });
    onClose(namedPreset.name);
  }

  function submitName(): void {
    setWasSubmitted(true);
    if (findNameProblem(name) !== null) return;
    if (duplicate) setSaveConflict('duplicate');
    else if (otherPresets.length >= MAX_PRESET_COUNT) setSaveConflict('limit');
    else savePreset();
  }

  if (saveConflict === 'duplicate') {
    return (
      <Dialog
        title={t('presets.replace.title', { name: duplicate?.name })}
        text={t('presets.replace.text')}
        dismissAction={{ label: t('common.back'), onPress: () => setSaveConflict(null) }}
        confirmAction={{ label: t('presets.replace.confirm'), onPress: savePreset }}
      />
    );
  }
  return (
    <Dialog
      hasInput
      title={title}
      text={saveConflict === 'limit' ? t('presets.limit', { max: MAX_PRESET_COUNT }) : undefined}
      dismissAction={{ label: t('common.cancel'), onPress: () => onClose(null) }}
      confirmAction={{ label: t('common.save'), onPress: submitName }}
    >
      <NameField
        autoFocus
        name={name}
        wasSubmitted={wasSubmitted}
        onChange={setName}
        onSubmit={submitName}
      />
    </Dialog>
  );
}
