import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSystemScreens } from '../context/useSystemScreens';
import { Button } from '../inputs/Button';
import { NumberedSteps } from '../layout/NumberedSteps';
import { Dialog } from './Dialog';

/** Android greys out some permission switches for an app that did not come from a store. */
export function RestrictedSettingsHelp(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'common' });
  const { openSystemSettings } = useSystemScreens();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" label={t('restricted.link')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('restricted.title')}
          text={t('restricted.text')}
          dismissAction={{ label: t('close'), onPress: () => setIsOpen(false) }}
          confirmAction={{
            label: t('restricted.openAppInfo'),
            onPress: () => openSystemSettings('appInfo'),
          }}
        >
          <NumberedSteps
            steps={[t('restricted.step1'), t('restricted.step2'), t('restricted.step3')]}
          />
        </Dialog>
      )}
    </>
  );
}
