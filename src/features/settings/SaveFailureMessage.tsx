import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../components/context/AppContext';
import { useShowMessage } from '../../components/feedback/MessageHost';

/** Reports each commit that could not be written to storage. */
export function SaveFailureMessage(): null {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const showMessage = useShowMessage();
  useEffect(
    () =>
      settingsStore.subscribe(({ committed, hasUnsavedChanges }, previous) => {
        if (!hasUnsavedChanges || committed === previous.committed) return;
        showMessage({
          text: t('settings.saveFailed'),
          action: { label: t('common.tryAgain'), onPress: () => settingsStore.commit({}) },
        });
      }),
    [settingsStore, showMessage, t],
  );
  return null;
}
