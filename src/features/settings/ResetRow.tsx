import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime, useServices } from '../../components/context/AppContext';
import { Dialog } from '../../components/feedback/Dialog';
import { Row } from '../../components/layout/Row';
import { resetApp } from '../../runtime/resetApp';

export function ResetRow(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetAll(): void {
    setIsConfirming(false);
    resetApp(runtime, services).catch((error) => services.crashReporter.captureException(error));
  }

  return (
    <>
      <Row
        leading="restore"
        title={t('settings.reset.title')}
        description={t('settings.reset.description')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('settings.reset.question')}
          text={t('settings.reset.text')}
          dismissAction={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
          confirmAction={{
            label: t('settings.reset.confirm'),
            isDestructive: true,
            onPress: resetAll,
          }}
        />
      )}
    </>
  );
}
