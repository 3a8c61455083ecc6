import type { PrivacyOverlayModule } from '../../../modules/privacy-overlay';
import type { DeviceState, NativeEvent, PlacementResult } from '../nativeContract';
import type { OverlayService } from '../services';

export function createOverlayService(nativeModule: PrivacyOverlayModule): OverlayService {
  return {
    applyState: (state) => nativeModule.applyState(JSON.stringify(state)),
    getDeviceState: () => JSON.parse(nativeModule.getDeviceStateJson()) as DeviceState,
    drainEvents: () => JSON.parse(nativeModule.drainEventsJson()) as NativeEvent[],
    subscribeToEvents: (listener) => {
      nativeModule.addListener('onEventsQueued', listener);
    },
    requestQuickSettingsTile: () =>
      nativeModule.requestQuickSettingsTile() as Promise<PlacementResult>,
    requestWidget: () => nativeModule.requestWidget() as Promise<PlacementResult>,
    disableAccessibilityService: () => nativeModule.disableAccessibilityService(),
  };
}
