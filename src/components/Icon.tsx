import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { Colors } from '../theme/colors';
import { useColors } from '../theme/useColors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

/** Decorative: the control that holds an icon carries the label. */
export function Icon({ name, color = 'onSurfaceVariant', size = 24 }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
