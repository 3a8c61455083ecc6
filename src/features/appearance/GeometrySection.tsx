import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingSlider } from '../../components/inputs/SettingSlider';
import { Group, GroupCell } from '../../components/layout/Group';
import { ANGLE_RANGE, ZOOM_RANGE } from '../../domain/appearance';

export function GeometrySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Group>
      <GroupCell>
        <SettingSlider
          label={t('appearance.zoom')}
          scale={{ ...ZOOM_RANGE, isLogarithmic: true }}
          selectValue={({ appearance }) => appearance.zoomPercent}
          formatValue={(value) => t('common.percent', { value })}
          getChange={(zoomPercent) => ({ appearance: { zoomPercent } })}
        />
        <SettingSlider
          label={t('appearance.angle')}
          scale={ANGLE_RANGE}
          selectValue={({ appearance }) => appearance.angleDegrees}
          formatValue={(value) => t('common.degrees', { value })}
          getChange={(angleDegrees) => ({ appearance: { angleDegrees } })}
        />
      </GroupCell>
    </Group>
  );
}
