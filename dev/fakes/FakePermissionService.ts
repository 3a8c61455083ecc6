import type { PermissionName, SystemSettingsScreen } from '../../src/services/nativeContract';
import type { PermissionService } from '../../src/services/services';

export class FakePermissionService implements PermissionService {
  /** Each system screen or dialog that the app opened, in order. */
  readonly openedScreens: SystemSettingsScreen[] = [];
  /** The system screen that waits for the user, if any. */
  currentScreen: SystemSettingsScreen | null = null;

  async requestPermission(name: PermissionName): Promise<void> {
    await this.openSystemSettings(name);
  }

  async openSystemSettings(screen: SystemSettingsScreen): Promise<void> {
    this.openedScreens.push(screen);
    this.currentScreen = screen;
  }
}
