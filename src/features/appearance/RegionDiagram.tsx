import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { useDraftCleanup } from '../../components/context/useDraftCleanup';
import { Icon } from '../../components/Icon';
import { getCoveredRectangles, moveClearRegion, type ClearRegion } from '../../domain/coverage';
import type { SettingsChange } from '../../domain/settings';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { CoveredRectangles } from './CoveredRectangles';
import { getRegion, getRegionChange, type RegionArea } from './editableRegion';

const DISPLAY_WIDTH = 96;
const DISPLAY_HEIGHT = 208;
const FRAME_WIDTH = 4;
/** Keeps the resize handle inside the bounds of the diagram. */
const MARGIN = 16;

/** Applies a drag, measured in percent of the display, to the region from before the drag. */
type EditRegion = (region: ClearRegion, xPercent: number, yPercent: number) => ClearRegion;

const moveRegion: EditRegion = (region, xPercent, yPercent) =>
  moveClearRegion(region, region.leftPercent + xPercent, region.topPercent + yPercent);

const resizeRegion: EditRegion = (region, xPercent, yPercent) => ({
  ...region,
  widthPercent: region.widthPercent + xPercent,
  heightPercent: region.heightPercent + yPercent,
});

/** A drag on the phone moves the region, and one on the handle resizes it. TalkBack has the sliders. */
export function RegionDiagram({ area }: { area: RegionArea }): ReactNode {
  const colors = useColors();
  const appearance = useSettings((settings) => settings.appearance);
  const { leftPercent, topPercent, widthPercent, heightPercent } = getRegion(appearance, area);
  const moveGesture = useRegionDrag(area, moveRegion).withTestId('region:move');
  const resizeGesture = useRegionDrag(area, resizeRegion).withTestId('region:resize');
  const handleXPercent = area === 'band' ? 50 : leftPercent + widthPercent;
  const handlePosition = {
    left: MARGIN + (handleXPercent / 100) * DISPLAY_WIDTH - MIN_TOUCH_SIZE / 2,
    top: MARGIN + ((topPercent + heightPercent) / 100) * DISPLAY_HEIGHT - MIN_TOUCH_SIZE / 2,
  };

  return (
    <View aria-hidden style={styles.diagram}>
      <GestureDetector gesture={moveGesture}>
        <View
          testID="region-display"
          style={[styles.phone, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
          <CoveredRectangles rectangles={getCoveredRectangles(appearance)} color={colors.primary} />
        </View>
      </GestureDetector>
      <GestureDetector gesture={resizeGesture}>
        <View testID="region-handle" style={[styles.handleArea, handlePosition]}>
          <View
            style={[
              styles.handle,
              { backgroundColor: colors.surface, borderColor: colors.primary },
            ]}
          >
            <Icon
              name={area === 'band' ? 'arrow-up-down' : 'arrow-top-left-bottom-right'}
              color="primary"
              size={14}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

function useRegionDrag(area: RegionArea, editRegion: EditRegion): PanGesture {
  const settingsStore = useSettingsStore();
  useDraftCleanup();

  function getChange(drag: { translationX: number; translationY: number }): SettingsChange {
    const region = getRegion(settingsStore.getState().committed.appearance, area);
    const xPercent = (drag.translationX / DISPLAY_WIDTH) * 100;
    const yPercent = (drag.translationY / DISPLAY_HEIGHT) * 100;
    return getRegionChange(area, editRegion(region, xPercent, yPercent));
  }

  // A short distance, so that the drag starts before the scroll view claims it.
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onUpdate((drag) => settingsStore.setDraft(getChange(drag)))
    .onEnd((drag, isReleased) =>
      isReleased ? settingsStore.commit(getChange(drag)) : settingsStore.setDraft(null),
    );
}

const styles = StyleSheet.create({
  diagram: { padding: MARGIN - FRAME_WIDTH, marginLeft: FRAME_WIDTH - MARGIN },
  phone: {
    width: DISPLAY_WIDTH + 2 * FRAME_WIDTH,
    height: DISPLAY_HEIGHT + 2 * FRAME_WIDTH,
    borderWidth: FRAME_WIDTH,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  handleArea: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { padding: 4, borderWidth: 2, borderRadius: RADIUS.full },
});
