import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import type { Action } from './Button';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: keyof Colors;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
}: IconButtonProps): ReactNode {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
