import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, SPACING, TABULAR_DIGITS } from '../../theme/tokens';
import { useLayoutSize } from '../layout/useLayoutSize';
import { Text } from '../Text';
import {
  getSteppedValue,
  getTrackFraction,
  getValueAtFraction,
  type SliderScale,
} from './sliderScale';
import { SliderTrack } from './SliderTrack';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  scale: SliderScale;
  /** A dot on the track. Its `text` shows once the value has reached it. */
  marker?: { value: number; text: string };
  isLarge?: boolean;
  /** Called with each new value of a drag, and with null if the drag is cancelled. */
  onPreview(value: number | null): void;
  /** Called once: on release, on a tap, or for a TalkBack step. */
  onCommit(value: number): void;
}

export function Slider(props: SliderProps): ReactNode {
  const { label, value, valueText, scale, marker, isLarge, onPreview, onCommit } = props;
  const [{ width }, onLayout] = useLayoutSize();
  const getValueAt = (x: number): number => getValueAtFraction(x / width, scale);

  // The offsets leave a vertical movement to the scroll view.
  const pan = Gesture.Pan()
    .withTestId(`slider:${label}`)
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onUpdate(({ x }) => {
      if (getValueAt(x) !== value) onPreview(getValueAt(x));
    })
    .onEnd(({ x }, isReleased) => (isReleased ? onCommit(getValueAt(x)) : onPreview(null)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(6)
    .onEnd(({ x }, isTapped) => {
      if (isTapped) onCommit(getValueAt(x));
    });

  function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
    onCommit(getSteppedValue(value, nativeEvent.actionName === 'increment' ? 1 : -1, scale));
  }

  const markerText = marker && value >= marker.value ? marker.text : null;
  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1} style={styles.note}>
          {markerText}
        </Text>
        <Text variant="titleMedium" style={TABULAR_DIGITS}>
          {valueText}
        </Text>
      </View>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={label}
          aria-valuemin={scale.min}
          aria-valuemax={scale.max}
          aria-valuenow={value}
          aria-valuetext={markerText ? `${valueText}, ${markerText}` : valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepValue}
          onLayout={onLayout}
          style={[styles.touchArea, isLarge && styles.largeTouchArea]}
        >
          <SliderTrack
            fraction={getTrackFraction(value, scale)}
            markerFraction={marker ? getTrackFraction(marker.value, scale) : null}
            thickness={isLarge ? 32 : 16}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flexShrink: 1 },
  note: { flex: 1, textAlign: 'right' },
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  largeTouchArea: { height: 60 },
});
