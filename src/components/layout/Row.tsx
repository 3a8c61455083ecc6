import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../Icon';
import { SwitchIndicator } from '../inputs/Switch';
import { Text } from '../Text';
import { useCompactLayout } from './useCompactLayout';

type PressProps = Pick<
  ComponentProps<typeof TouchableRipple>,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'aria-selected'
>;

interface RowContent {
  /** An icon's name, or an image of about the same size. */
  leading: IconName | ReactElement;
  title: string;
  description?: string;
}

interface RowProps extends RowContent, PressProps {
  trailing?: ReactNode;
}

/** A member of a `Group`. With `onPress`, the whole row is one control. */
export function Row({ leading, title, description, trailing, ...pressProps }: RowProps): ReactNode {
  const colors = useColors();
  // On a narrow screen, the text needs the width of the decorative icon.
  const isIconVisible = !(useCompactLayout().isNarrow && trailing);
  const surfaceStyle = [styles.surface, { backgroundColor: colors.surfaceContainer }];
  const content = (
    <View style={styles.content}>
      {typeof leading === 'string' ? isIconVisible && <IconBadge name={leading} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyLarge">{title}</Text>
        {description && (
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
  if (!pressProps.onPress) return <View style={surfaceStyle}>{content}</View>;
  return (
    <TouchableRipple role="button" {...pressProps} style={surfaceStyle}>
      {content}
    </TouchableRipple>
  );
}

export function LinkRow(props: RowContent & { onPress(): void }): ReactNode {
  return <Row {...props} trailing={<Icon name="chevron-right" />} />;
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Row
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

function IconBadge({ name }: { name: IconName }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}>
      <Icon name={name} color="primary" size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.xs },
  content: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  badge: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
