import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PatternLayer } from '../../components/patterns/PatternLayer';
import { Text } from '../../components/Text';
import type { OverlayState } from '../../services/nativeContract';
import { SAMPLE_PAGE_COLORS, type PageTone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const MESSAGE_KEYS = ['message1', 'message2', 'message3'] as const;

/** A conversation at the size that other apps use, under the pattern. */
export function SamplePage({
  overlay,
  tone,
}: {
  overlay: OverlayState;
  tone: PageTone;
}): ReactNode {
  const { t } = useTranslation();
  const { outlineVariant } = useColors();
  const colors = SAMPLE_PAGE_COLORS[tone];
  return (
    <View
      style={[styles.page, { backgroundColor: colors.background, borderColor: outlineVariant }]}
    >
      {MESSAGE_KEYS.map((key, index) => (
        <View key={key} style={index === 1 && [styles.bubble, { backgroundColor: colors.bubble }]}>
          <Text variant="bodyLarge" style={{ color: colors.text }}>
            {t(`appearance.sample.${key}`)}
          </Text>
        </View>
      ))}
      <PatternLayer overlay={overlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
  },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
});
