import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/inputs/Button';
import { SavePresetDialog } from '../../components/presets/SavePresetDialog';

export function SavePresetButton(): ReactNode {
  const { t } = useTranslation();
  const [isSaving, setIsSaving] = useState(false);
  return (
    <>
      <Button
        variant="filled"
        icon="bookmark-plus-outline"
        label={t('presets.saveAs')}
        onPress={() => setIsSaving(true)}
      />
      {isSaving && <SavePresetDialog onClose={() => setIsSaving(false)} />}
    </>
  );
}
