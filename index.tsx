import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import type * as AppRootModule from './src/AppRoot';
import { startFilterRuntime } from './src/runtime/startFilterRuntime';
import { createDeviceServices } from './src/services/device/createDeviceServices';

// This file also runs without an activity, when the tile, the widget or an alarm starts the process.
const services = createDeviceServices();
const runtime = startFilterRuntime(services);

function Root(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a background start evaluates no UI module
  const { AppRoot } = require('./src/AppRoot') as typeof AppRootModule;
  return <AppRoot services={services} runtime={runtime} />;
}

registerRootComponent(Root);
