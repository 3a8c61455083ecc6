import type { RuntimeState } from '../../runtime/runtimeState';
import type { PageTone } from '../../theme/colors';

export type HomeNoticeName =
  | 'overlayPermission'
  | 'accessibilityServiceLost'
  | 'usageAccessRevoked'
  | 'darkModeOffer'
  | 'notificationHint'
  | 'tileOffer';

/** Home shows one notice at a time: the most urgent. */
export function selectHomeNotice(state: RuntimeState, tone: PageTone): HomeNoticeName | null {
  const { permissions, isAccessibilityServiceConnected } = state.device;
  const { hints, controls, strength } = state.settings;
  if (!permissions.overlay) return 'overlayPermission';
  if (controls.isAccessibilityOverlayEnabled && !isAccessibilityServiceConnected) {
    return 'accessibilityServiceLost';
  }
  if (hints.wasUsageAccessRevoked) return 'usageAccessRevoked';
  if (tone === 'dark' && !strength.isChosenByUser) return 'darkModeOffer';
  if (!hints.hasTurnedOn) return null;
  if (!permissions.notifications && !hints.isNotificationHintDismissed) return 'notificationHint';
  return hints.isTileOfferDismissed ? null : 'tileOffer';
}
