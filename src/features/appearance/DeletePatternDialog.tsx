import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useSettingsStore } from '../../components/context/AppContext';
import { Dialog } from '../../components/feedback/Dialog';
import { DEFAULT_PATTERN_ID } from '../../domain/builtInPatterns';
import { getPatternRemovalChange } from '../../domain/settings';
import type { PatternChoice } from './PatternCell';

interface DeletePatternDialogProps {
  pattern: PatternChoice;
  onClose(): void;
}

export function DeletePatternDialog({ pattern, onClose }: DeletePatternDialogProps): ReactNode {
  const { t } = useTranslation();
  const { patternFiles } = useServices();
  const settingsStore = useSettingsStore();

  function deletePattern(): void {
    settingsStore.commit(getPatternRemovalChange(settingsStore.getState().committed, pattern.id));
    patternFiles.deleteTile(pattern.id);
    onClose();
  }

  return (
    <Dialog
      title={t('appearance.deletePattern.title', { name: pattern.name })}
      text={t('appearance.deletePattern.text', { fallback: t(`patterns.${DEFAULT_PATTERN_ID}`) })}
      dismissAction={{ label: t('common.cancel'), onPress: onClose }}
      confirmAction={{ label: t('common.delete'), isDestructive: true, onPress: deletePattern }}
    />
  );
}
