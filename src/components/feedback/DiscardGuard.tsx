import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../layout/goBack';
import { Dialog } from './Dialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Becomes true after a save or a delete, and closes the screen without a question. */
  isFinished: boolean;
}

/** Asks before the user leaves an editor with unsaved changes. */
export function DiscardGuard({ hasChanges, isFinished }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  if (blockedAction === null) return null;
  return (
    <Dialog
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      dismissAction={{ label: t('common.discard.keep'), onPress: () => setBlockedAction(null) }}
      confirmAction={{
        label: t('common.discard.confirm'),
        isDestructive: true,
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
    />
  );
}
