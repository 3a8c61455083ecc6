import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStrengthChange } from '../../domain/settings';
import { findStrengthLimit, STRENGTH_RANGE } from '../../domain/strength';
import { getMaxAlpha } from '../../runtime/selectors';
import { useSnapshot } from '../context/AppContext';
import { SettingSlider } from './SettingSlider';
import type { SliderProps } from './Slider';

/** Marks the strength from which Android allows no more opacity. */
export function useStrengthLimitMarker(): SliderProps['marker'] {
  const { t } = useTranslation();
  const limit = findStrengthLimit(useSnapshot(getMaxAlpha));
  return limit === null ? undefined : { value: limit, text: t('common.strengthLimit', { limit }) };
}

export function StrengthSlider({ isLarge }: { isLarge?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingSlider
      label={t('common.strength')}
      scale={STRENGTH_RANGE}
      marker={useStrengthLimitMarker()}
      isLarge={isLarge}
      selectValue={({ strength }) => strength.percent}
      formatValue={(value) => t('common.percent', { value })}
      getChange={getStrengthChange}
    />
  );
}
