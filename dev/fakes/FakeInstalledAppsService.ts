import type { InstalledApp } from '../../src/services/nativeContract';
import type { InstalledAppsService } from '../../src/services/services';

export const OWN_PACKAGE_NAME = 'example.privacyfilter';
export const CHAT_PACKAGE_NAME = 'example.chat';
export const CAMERA_PACKAGE_NAME = 'example.camera';

const APP_LABELS =
  'Bank,Browser,Café Finder,Calendar,Camera,Chat,Mail,Maps,Music,Notes,Phone,Photos';
const ROLES: Record<string, InstalledApp['role']> = { Camera: 'camera', Phone: 'dialer' };

function createApp(label: string, index: number): InstalledApp {
  const iconSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">
    <circle cx="20" cy="20" r="20" fill="hsl(${index * 67} 55% 45%)"/>
    <text x="20" y="27" fill="white" font-size="20" font-family="Roboto, sans-serif"
      text-anchor="middle">${label[0]}</text>
  </svg>`;
  return {
    packageName: `example.${label.toLowerCase().replace(/[^a-z]/g, '')}`,
    label,
    iconUri: `data:image/svg+xml;base64,${btoa(iconSvg)}`,
    role: ROLES[label] ?? null,
  };
}

export class FakeInstalledAppsService implements InstalledAppsService {
  apps = APP_LABELS.split(',').map(createApp);
  behavior: 'resolve' | 'reject' | 'hang' = 'resolve';

  async listApps(): Promise<InstalledApp[]> {
    if (this.behavior === 'reject') throw new Error('the package manager did not respond');
    return this.behavior === 'hang' ? new Promise(() => {}) : this.apps;
  }
}
