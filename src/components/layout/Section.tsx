import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && <SectionTitle title={title} />}
      {children}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text variant="titleSmall" color="primary" role="heading" style={styles.inset}>
      {title}
    </Text>
  );
}

export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="bodyMedium" color="onSurfaceVariant" style={styles.inset}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  inset: { marginHorizontal: SPACING.xs },
});
