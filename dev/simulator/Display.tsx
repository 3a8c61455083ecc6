import { DateTime } from 'luxon';
import { memo, type ReactNode } from 'react';

import { PatternLayer } from '../../src/components/patterns/PatternLayer';
import type { OverlayState } from '../../src/services/nativeContract';
import { OverlayControls } from './OverlayControls';
import { SampleApp } from './SampleApp';
import type { SimulatedPhone } from './SimulatedPhone';
import { SystemScreen } from './SystemScreen';

/** The layers of the phone's display, from the bottom. */
export function Display({ phone }: { phone: SimulatedPhone }): ReactNode {
  const { overlay, clock, locale } = phone.services;
  const { isScreenOn, isLocked } = overlay.deviceState;
  const overlayState = phone.getOverlay();
  const isAccessibilityOverlay = overlay.state?.windowType === 'accessibility';
  const time = DateTime.fromMillis(clock.nowMs, { zone: locale.current.timeZone });
  const keyboard = !phone.isAppVisible() && (
    <div className="layer keyboard">
      qwertyuiop
      <br />
      asdfghjkl
      <br />
      zxcvbnm
    </div>
  );

  return (
    <div className="display">
      {phone.processId !== null && (
        <iframe key={phone.processId} className="layer" title="Privacy Filter" src="/" />
      )}
      {!phone.isAppVisible() && <SampleApp packageName={overlay.visiblePackageNames[0]} />}
      {isAccessibilityOverlay && keyboard}
      {overlayState && <Pattern overlay={overlayState} />}
      {!isAccessibilityOverlay && keyboard}
      <OverlayControls phone={phone} />
      <SystemScreen phone={phone} />
      {isLocked && <div className="layer system-screen">Locked</div>}
      <div className="layer passive status-bar">{time.toFormat('H:mm')}</div>
      {!isScreenOn && <div className="layer screen-off" />}
    </div>
  );
}

const Pattern = memo(function Pattern({ overlay }: { overlay: OverlayState }): ReactNode {
  const fade = { opacity: overlay.alpha, transition: `opacity ${overlay.fadeDurationMs}ms` };
  return (
    <div data-testid="overlay" className="layer passive" style={fade}>
      <PatternLayer overlay={{ ...overlay, alpha: 1 }} />
    </div>
  );
});
