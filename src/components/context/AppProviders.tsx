import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { PAPER_THEMES } from '../../theme/paperTheme';
import { usePageTone } from '../../theme/useColors';
import { AppContext, type AppDependencies } from './AppContext';

export function AppProviders(props: PropsWithChildren<AppDependencies>): ReactNode {
  const { services, runtime, children } = props;
  const dependencies = useMemo(() => ({ services, runtime }), [services, runtime]);
  const theme = PAPER_THEMES[usePageTone()];
  return (
    <AppContext value={dependencies}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <PaperProvider theme={theme}>{children}</PaperProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}
