import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from '../Text';

interface ErrorTextProps extends Pick<ComponentProps<typeof Text>, 'isCentered' | 'style'> {
  text: string;
  isSmall?: boolean;
}

/** Announces itself, because TalkBack does not read a text just for having the alert role. */
export function ErrorText({ text, isSmall, ...textProps }: ErrorTextProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Text {...textProps} variant={isSmall ? 'bodySmall' : 'bodyMedium'} color="error" role="alert">
      {text}
    </Text>
  );
}
