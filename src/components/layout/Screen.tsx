import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../inputs/IconButton';
import { Text } from '../Text';
import { goBack } from './goBack';
import { MIN_REGULAR_WIDTH } from './useCompactLayout';

interface ScreenProps {
  title: string;
  /** A tab has no back button, and the tab bar takes its bottom inset. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** Stays above the keyboard, below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Its content is a `ScreenScrollView` or a list. */
export function Screen({ title, isTab, headerActions, footer, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasSmallTitle = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <SafeAreaView
      edges={isTab ? ['top', 'left', 'right'] : ['top', 'left', 'right', 'bottom']}
      style={[styles.fill, { backgroundColor: colors.surface }]}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.column]}>
        <View style={styles.header}>
          {!isTab && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
          <Text
            variant="headlineSmall"
            role="heading"
            maxFontSizeMultiplier={1.4}
            style={[styles.fill, isTab && styles.tabTitle, hasSmallTitle && styles.smallTitle]}
          >
            {title}
          </Text>
          {headerActions}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.sections]}
    >
      {children}
    </ScrollView>
  );
}

export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.lg,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  tabTitle: { marginLeft: SPACING.md },
  smallTitle: { fontSize: 20, lineHeight: 26 },
  sections: { gap: SPACING.xl },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
