import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Defs, FeGaussianBlur, Filter, G, Rect, Text } from 'react-native-svg';

import type { OverlayState } from '../../services/nativeContract';
import { SAMPLE_PAGE_COLORS, type PageTone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { useLayoutSize, type Size } from '../layout/useLayoutSize';
import { PatternFill } from './PatternLayer';

/** The loss of detail for the onlooker of docs/protection.md. */
const ONLOOKER_BLUR_DP = 1.2;
const MESSAGE_KEYS = ['code', 'rent', 'meeting'] as const;
const MIN_LINE_HEIGHT = 30;
const MAX_LINE_HEIGHT = 44;
const MAX_BUBBLE_WIDTH = 168;

interface SampleChatProps {
  /** Null draws the bare text. */
  overlay: OverlayState | null;
  tone: PageTone;
  isOnlookerView?: boolean;
}

/** Fills its parent with messages under the pattern. It is SVG, so that it can be blurred. */
export function SampleChat({ overlay, tone, isOnlookerView }: SampleChatProps): ReactNode {
  const blurId = useId();
  const [size, onLayout] = useLayoutSize();
  const backgroundColor = SAMPLE_PAGE_COLORS[tone].background;
  // Android measures the blur in pixels, so the view box is in pixels too.
  const pixelRatio = PixelRatio.get();
  return (
    <View aria-hidden onLayout={onLayout} style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {size.width > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${size.width * pixelRatio} ${size.height * pixelRatio}`}
        >
          <Defs>
            <Filter id={blurId}>
              <FeGaussianBlur stdDeviation={ONLOOKER_BLUR_DP * pixelRatio} />
            </Filter>
          </Defs>
          <G filter={isOnlookerView ? `url(#${blurId})` : undefined}>
            <G transform={`scale(${pixelRatio})`}>
              <Rect width={size.width} height={size.height} fill={backgroundColor} />
              <Messages size={size} tone={tone} />
              {overlay && <PatternFill overlay={overlay} size={size} />}
            </G>
          </G>
        </Svg>
      )}
    </View>
  );
}

function Messages({ size, tone }: { size: Size; tone: PageTone }): ReactNode {
  const { t } = useTranslation();
  const colors = SAMPLE_PAGE_COLORS[tone];
  const lineCount = Math.max(MESSAGE_KEYS.length, Math.floor(size.height / MAX_LINE_HEIGHT));
  const lineHeight = Math.max(MIN_LINE_HEIGHT, (size.height - SPACING.sm) / lineCount);
  const bubbleWidth = Math.min(MAX_BUBBLE_WIDTH, size.width - SPACING.lg);
  const bubbleLeft = size.width - bubbleWidth - SPACING.sm;
  const fontSize = Math.min(15, bubbleWidth / 10.5);
  return Array.from({ length: lineCount }, (_, index) => {
    const messageKey = MESSAGE_KEYS[index % MESSAGE_KEYS.length] ?? MESSAGE_KEYS[0];
    const centerY = size.height / 2 + (index - (lineCount - 1) / 2) * lineHeight;
    const isSent = messageKey === 'rent';
    return (
      <G key={index}>
        {isSent && (
          <Rect
            x={bubbleLeft}
            y={centerY - fontSize}
            width={bubbleWidth}
            height={fontSize * 2}
            rx={fontSize}
            fill={colors.bubble}
          />
        )}
        <Text
          x={isSent ? bubbleLeft + bubbleWidth / 2 : SPACING.md}
          y={centerY + fontSize * 0.35}
          textAnchor={isSent ? 'middle' : 'start'}
          fontFamily="Roboto, sans-serif"
          fontSize={fontSize}
          fill={colors.text}
        >
          {t(`common.sample.${messageKey}`)}
        </Text>
      </G>
    );
  });
}
