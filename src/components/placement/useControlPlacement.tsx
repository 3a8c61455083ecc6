import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useSettingsStore } from '../context/AppContext';
import { useShowMessage } from '../feedback/MessageHost';
import { PlacementStepsDialog, type PlaceableControl } from './PlacementStepsDialog';

interface ControlPlacement {
  requestPlacement(): void;
  /** Render it: it holds the steps for a phone that cannot place the control on request. */
  stepsDialog: ReactNode;
}

export function useControlPlacement(control: PlaceableControl): ControlPlacement {
  const { t } = useTranslation();
  const { overlay } = useServices();
  const settingsStore = useSettingsStore();
  const showMessage = useShowMessage();
  const [areStepsVisible, setAreStepsVisible] = useState(false);

  function finishPlacement(): void {
    setAreStepsVisible(false);
    if (control === 'quickSettingsTile') {
      settingsStore.commit({ hints: { isTileOfferDismissed: true } });
    }
  }

  async function requestPlacement(): Promise<void> {
    const request =
      control === 'widget' ? overlay.requestWidget() : overlay.requestQuickSettingsTile();
    const result = await request.catch(() => 'unsupported' as const);
    if (result === 'unsupported') return setAreStepsVisible(true);
    if (result === 'added') showMessage({ text: t(`controls.${control}.added`) });
    finishPlacement();
  }

  return {
    requestPlacement: () => void requestPlacement(),
    stepsDialog: areStepsVisible && (
      <PlacementStepsDialog control={control} onClose={finishPlacement} />
    ),
  };
}
