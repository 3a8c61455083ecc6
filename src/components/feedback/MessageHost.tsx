import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, RADIUS } from '../../theme/tokens';
import type { Action } from '../inputs/Button';

interface Message {
  text: string;
  action?: Action;
}

type ShowMessage = (message: Message) => void;

const MESSAGE_DURATION_MS = 8000;
/** The height of the tab bar, and of a screen's footer with one button. */
const BOTTOM_BAR_HEIGHT = 76;

const MessageContext = createContext<ShowMessage | null>(null);

export function useShowMessage(): ShowMessage {
  const showMessage = use(MessageContext);
  if (showMessage === null) throw new Error('MessageContext is null: render inside MessageHost');
  return showMessage;
}

/** One snackbar for the whole app, so that a message outlives the screen that sent it. */
export function MessageHost({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [current, setCurrent] = useState<(Message & { key: number }) | null>(null);
  const showMessage = useCallback<ShowMessage>(
    (message) => setCurrent((previous) => ({ ...message, key: (previous?.key ?? 0) + 1 })),
    [],
  );
  // Paper dismisses after the action, which may have shown the next message.
  const dismissMessage = (): void => setCurrent((latest) => (latest === current ? null : latest));
  return (
    <MessageContext value={showMessage}>
      {children}
      {current && (
        <Snackbar
          key={current.key}
          visible
          duration={MESSAGE_DURATION_MS}
          action={current.action}
          elevation={0}
          onDismiss={dismissMessage}
          onIconPress={current.action ? undefined : dismissMessage}
          iconAccessibilityLabel={t('common.close')}
          style={styles.snackbar}
          wrapperStyle={styles.wrapper}
        >
          {current.text}
        </Snackbar>
      )}
    </MessageContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_BAR_HEIGHT, maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: RADIUS.lg },
});
