import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText, type MD3TypescaleKey } from 'react-native-paper';

import type { Colors } from '../theme/colors';
import { useColors } from '../theme/useColors';

interface TextProps extends NativeTextProps {
  variant: `${MD3TypescaleKey}`;
  color?: keyof Colors;
  isCentered?: boolean;
  children: ReactNode;
}

export function Text({ color = 'onSurface', isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const textAlign = isCentered ? 'center' : undefined;
  return <PaperText {...props} style={[{ color: colors[color], textAlign }, style]} />;
}
