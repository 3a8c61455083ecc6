import { useTranslation } from 'react-i18next';

import type { PermissionName, SystemSettingsScreen } from '../../services/nativeContract';
import { useShowMessage } from '../feedback/MessageHost';
import { useServices } from './AppContext';

interface SystemScreens {
  requestPermission(name: PermissionName): void;
  openSystemSettings(screen: SystemSettingsScreen): void;
}

/** Opens Android's screens, and tells the user when this phone does not have one. */
export function useSystemScreens(): SystemScreens {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showMessage = useShowMessage();
  const showFailure = (): void => showMessage({ text: t('common.systemScreenMissing') });
  return {
    requestPermission: (name) => void permissions.requestPermission(name).catch(showFailure),
    openSystemSettings: (screen) => void permissions.openSystemSettings(screen).catch(showFailure),
  };
}
