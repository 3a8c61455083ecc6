import { useTranslation } from 'react-i18next';

import type { Preset } from '../../domain/preset';
import { getStrengthChange } from '../../domain/settings';
import { usePermission, useSettingsStore } from '../context/AppContext';
import { useSystemScreens } from '../context/useSystemScreens';
import { useShowMessage } from '../feedback/MessageHost';

/** A preset's brightness lock needs a permission. Without it, the rest of the preset applies. */
export function useApplyPreset(): (preset: Preset) => void {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const showMessage = useShowMessage();
  const { requestPermission } = useSystemScreens();
  const canWriteSettings = usePermission('writeSettings');

  return ({ strength, appearance }) => {
    settingsStore.commit({ ...getStrengthChange(strength), appearance });
    if (!appearance.isBrightnessLocked || canWriteSettings) return;
    showMessage({
      text: t('presets.brightnessNotLocked'),
      action: { label: t('common.allow'), onPress: () => requestPermission('writeSettings') },
    });
  };
}
