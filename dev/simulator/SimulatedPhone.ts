import type { FilterRuntime } from '../../src/runtime/startFilterRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { OWN_PACKAGE_NAME } from '../fakes/FakeInstalledAppsService';
import { FakePhone } from '../fakes/FakePhone';

declare global {
  interface Window {
    phone: SimulatedPhone;
  }
}

/** A fake phone whose process is an iframe. The browser tests drive it as `window.phone`. */
export class SimulatedPhone extends FakePhone {
  /** Identifies the iframe. Null while the process is dead. */
  processId: number | null = 1;
  /** Set by the iframe once it has loaded. */
  runtime: FilterRuntime | null = null;
  isClockRunning = true;
  private processCount = 1;

  constructor() {
    super(createFakeServices(() => this.startProcess()));
  }

  isAppVisible(): boolean {
    return (
      this.processId !== null &&
      this.services.overlay.visiblePackageNames.includes(OWN_PACKAGE_NAME)
    );
  }

  openApp(): void {
    this.startProcess();
    this.showApps(OWN_PACKAGE_NAME);
  }

  override killProcess(): void {
    super.killProcess();
    this.processId = null;
    this.runtime = null;
  }

  private startProcess(): void {
    if (this.processId !== null) return;
    this.processCount += 1;
    this.processId = this.processCount;
  }
}
