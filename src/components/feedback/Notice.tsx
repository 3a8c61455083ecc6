import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../Icon';
import { Button, type Action } from '../inputs/Button';
import { Text } from '../Text';

/** At this width, at the default font size, the text and one button fit side by side. */
const MIN_INLINE_WIDTH = 380;

interface NoticeProps {
  icon: IconName;
  title: string;
  text: string;
  /** The button that resolves the notice. */
  action: Action;
  /** Red is for the missing overlay permission only. */
  isCritical?: boolean;
  /** Defaults to "Not now". */
  dismissLabel?: string;
  onDismiss?(): void;
}

export function Notice(props: NoticeProps): ReactNode {
  const { icon, title, text, action, isCritical, dismissLabel, onDismiss } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const color = isCritical ? 'onErrorContainer' : 'onSecondaryContainer';
  const backgroundColor = isCritical ? colors.errorContainer : colors.secondaryContainer;
  const isInline = !onDismiss && width / fontScale >= MIN_INLINE_WIDTH;
  return (
    <View
      // A flattened view has no children on Android, so its live region would be empty.
      collapsable={false}
      aria-live="polite"
      style={[styles.notice, isInline && styles.inline, { backgroundColor }]}
    >
      <View style={[styles.message, isInline ? styles.inlineMessage : styles.stackedMessage]}>
        <Icon name={icon} color={color} />
        <View accessible style={styles.texts}>
          <Text variant="titleSmall" color={color}>
            {title}
          </Text>
          <Text variant="bodyMedium" color={color}>
            {text}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {onDismiss && (
          <Button
            variant="text"
            color={color}
            label={dismissLabel ?? t('common.notNow')}
            onPress={onDismiss}
          />
        )}
        <Button variant="text" color={isCritical ? color : 'primary'} {...action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.xl, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  inline: { flexDirection: 'row', alignItems: 'center' },
  message: { flexDirection: 'row', gap: SPACING.md },
  inlineMessage: { flex: 1, alignItems: 'center', paddingVertical: SPACING.lg },
  stackedMessage: { paddingTop: SPACING.lg, paddingRight: SPACING.sm },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
