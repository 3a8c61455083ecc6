import type { ReactNode } from 'react';

import type { SimulatedPhone } from './SimulatedPhone';

/** Stands for the settings screen or permission dialog that the app asked Android to show. */
export function SystemScreen({ phone }: { phone: SimulatedPhone }): ReactNode {
  const screen = phone.services.permissions.currentScreen;
  if (screen === null) return null;

  function grantAndReturn(): void {
    if (screen === 'accessibility') phone.setDeviceState({ isAccessibilityServiceConnected: true });
    else if (screen !== null && screen !== 'appInfo') phone.setPermissions({ [screen]: true });
  }

  return (
    <section className="layer system-screen" aria-label="Android settings">
      <h2>Android settings</h2>
      <code>{screen}</code>
      {screen !== 'appInfo' && <button onClick={grantAndReturn}>Allow and return</button>}
      <button onClick={() => phone.setPermissions({})}>Return</button>
    </section>
  );
}
