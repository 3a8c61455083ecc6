import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../components/context/AppContext';
import type { PickResult } from '../../services/services';

interface PickedImage {
  /** Null while the first pick is open. */
  result: PickResult | null;
  pickImage(): void;
}

/** Opens the picker on mount, and deletes its temporary files on unmount. */
export function usePickedImage(): PickedImage {
  const { t } = useTranslation();
  const { imagePicker, crashReporter } = useServices();
  const [result, setResult] = useState<PickResult | null>(null);

  function pickImage(): void {
    void imagePicker
      .pickSquareImage({ cropperTitle: t('appearance.editor.cropTitle') })
      .then(setResult);
  }

  const pickFirstImage = useEffectEvent(pickImage);
  useEffect(() => {
    pickFirstImage();
    return () => {
      imagePicker.deleteTemporaryFiles().catch((error) => crashReporter.captureException(error));
    };
  }, [imagePicker, crashReporter]);

  return { result, pickImage };
}
