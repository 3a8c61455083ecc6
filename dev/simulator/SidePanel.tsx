import { DateTime } from 'luxon';
import type { ReactNode } from 'react';

import { Mark } from '../../src/components/Mark';
import { MS_PER_MINUTE } from '../../src/domain/time';
import type { PermissionName } from '../../src/services/nativeContract';
import { CAMERA_PACKAGE_NAME, CHAT_PACKAGE_NAME } from '../fakes/FakeInstalledAppsService';
import type { SimulatedPhone } from './SimulatedPhone';

interface PanelProps {
  phone: SimulatedPhone;
}

export function SidePanel({ phone }: PanelProps): ReactNode {
  return (
    <aside className="panel">
      <fieldset>
        <legend>Open an app</legend>
        <button onClick={() => phone.openApp()}>Privacy Filter</button>
        <button onClick={() => phone.showApps(CHAT_PACKAGE_NAME)}>Chat</button>
        <button onClick={() => phone.showApps(CAMERA_PACKAGE_NAME)}>Camera</button>
      </fieldset>
      <ToggleControls phone={phone} />
      <Notification phone={phone} />
      <Permissions phone={phone} />
      <Device phone={phone} />
    </aside>
  );
}

function ToggleControls({ phone }: PanelProps): ReactNode {
  const control = phone.getToggleControl();
  return (
    <fieldset>
      <legend>Tile and widget</legend>
      {(['quickSettingsTile', 'widget'] as const).map((source) => (
        <button
          key={source}
          aria-pressed={control?.status === 'on'}
          onClick={() => phone.tapToggleControl(source)}
        >
          <Mark status={control?.status ?? 'off'} size={20} color="currentColor" />
          {source === 'widget' ? 'Widget' : 'Tile'}: {control?.statusText}
        </button>
      ))}
    </fieldset>
  );
}

function Notification({ phone }: PanelProps): ReactNode {
  const { state, deviceState } = phone.services.overlay;
  const notification = deviceState.permissions.notifications && state?.notification;
  return (
    <fieldset>
      <legend>Notification</legend>
      {notification ? (
        <>
          <p>
            <b>{notification.title}</b> {notification.text}
          </p>
          {notification.actions.map(({ type, label, isEnabled }) => (
            <button
              key={type}
              disabled={!isEnabled}
              onClick={() => phone.tapNotificationAction(type)}
            >
              {label}
            </button>
          ))}
          {!state.isServiceRequired && (
            <button onClick={() => phone.sendEvent({ type: 'notificationDismissed' })}>
              Dismiss
            </button>
          )}
          <p>{notification.expandedHint}</p>
        </>
      ) : (
        <p>None</p>
      )}
    </fieldset>
  );
}

function Permissions({ phone }: PanelProps): ReactNode {
  const { permissions, isAccessibilityServiceConnected } = phone.services.overlay.deviceState;
  return (
    <fieldset>
      <legend>Permissions</legend>
      {(Object.keys(permissions) as PermissionName[]).map((name) => (
        <button
          key={name}
          aria-pressed={permissions[name]}
          onClick={() => phone.setPermissions({ [name]: !permissions[name] })}
        >
          {name}
        </button>
      ))}
      <button
        aria-pressed={isAccessibilityServiceConnected}
        onClick={() =>
          phone.setDeviceState({
            isAccessibilityServiceConnected: !isAccessibilityServiceConnected,
          })
        }
      >
        accessibility
      </button>
    </fieldset>
  );
}

function Device({ phone }: PanelProps): ReactNode {
  const { overlay, clock, locale } = phone.services;
  const time = DateTime.fromMillis(clock.nowMs, { zone: locale.current.timeZone });
  const brightnessFraction = overlay.state?.brightnessFraction;
  return (
    <fieldset>
      <legend>Phone</legend>
      <p>
        {time.toFormat('cccc H:mm')}. Process {phone.processId === null ? 'dead' : 'alive'}, service{' '}
        {overlay.state?.isServiceRequired ? 'running' : 'stopped'}, brightness{' '}
        {brightnessFraction ? `locked at ${brightnessFraction.toFixed(3)}` : 'free'}.
      </p>
      <button onClick={() => phone.advanceTime(MS_PER_MINUTE)}>+1 min</button>
      <button onClick={() => phone.advanceTime(60 * MS_PER_MINUTE)}>+1 h</button>
      <ScreenButton phone={phone} />
      <button onClick={() => phone.killProcess()}>Kill process</button>
      <button onClick={() => phone.rebootDevice()}>Reboot</button>
      <label>
        Tilt{' '}
        <input
          type="range"
          max={120}
          defaultValue={overlay.inclinationDegrees}
          onChange={({ target }) => phone.setInclination(target.valueAsNumber)}
        />
      </label>
    </fieldset>
  );
}

function ScreenButton({ phone }: PanelProps): ReactNode {
  const { isScreenOn, isLocked } = phone.services.overlay.deviceState;
  if (!isScreenOn) return <button onClick={() => phone.turnScreenOn()}>Screen on</button>;
  if (isLocked) return <button onClick={() => phone.unlockDevice()}>Unlock</button>;
  return <button onClick={() => phone.turnScreenOff()}>Screen off</button>;
}
