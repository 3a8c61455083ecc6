import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '../src/AppRoot';
import { startFilterRuntime } from '../src/runtime/startFilterRuntime';
import { SimulatedPhone } from './simulator/SimulatedPhone';
import { Simulator } from './simulator/Simulator';
import { APP_FRAME_CSS, PAGE_CSS } from './simulator/styles';

function addStyleSheet(css: string): void {
  document.head.appendChild(document.createElement('style')).textContent = css;
}

// The page is the phone. Its iframe, which loads this same bundle, is the app's process.
if (window.parent === window) {
  const phone = new SimulatedPhone();
  window.phone = phone;
  addStyleSheet(PAGE_CSS);
  registerRootComponent(() => createElement(Simulator, { phone }));
} else {
  const { phone } = window.parent;
  const runtime = startFilterRuntime(phone.services);
  phone.runtime = runtime;
  addStyleSheet(APP_FRAME_CSS);
  registerRootComponent(() => createElement(AppRoot, { services: phone.services, runtime }));
}
