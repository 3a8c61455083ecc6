import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { SettingSlider } from '../../components/inputs/SettingSlider';
import { Group, GroupCell } from '../../components/layout/Group';
import { SwitchRow } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { REGION_POSITION_RANGE, REGION_SIZE_RANGE, type ClearRegion } from '../../domain/coverage';
import { SPACING } from '../../theme/tokens';
import { CoverageAreaPicker } from './CoverageAreaPicker';
import { getRegion, getRegionChange, type RegionArea } from './editableRegion';
import { RegionDiagram } from './RegionDiagram';

const REGION_FIELDS: Record<RegionArea, (keyof ClearRegion)[]> = {
  band: ['topPercent', 'heightPercent'],
  clearRegion: ['topPercent', 'heightPercent', 'leftPercent', 'widthPercent'],
};

export function CoverageSection(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const area = useSettings(({ appearance }) => appearance.coverageArea);
  const hasHandle = useSettings(({ controls }) => controls.isClearRegionHandleEnabled);
  return (
    <Group>
      <GroupCell>
        <CoverageAreaPicker />
        <Text variant="bodyMedium" color="onSurfaceVariant" isCentered>
          {t(`appearance.coverageHint.${area}`)}
        </Text>
      </GroupCell>
      {(area === 'band' || area === 'clearRegion') && (
        <GroupCell>
          <RegionEditor area={area} />
        </GroupCell>
      )}
      {area === 'clearRegion' && (
        <SwitchRow
          leading="drag-variant"
          title={t('appearance.handle.title')}
          description={t('appearance.handle.description')}
          isOn={hasHandle}
          onChange={(isClearRegionHandleEnabled) =>
            settingsStore.commit({ controls: { isClearRegionHandleEnabled } })
          }
        />
      )}
    </Group>
  );
}

function RegionEditor({ area }: { area: RegionArea }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.editor}>
      <RegionDiagram area={area} />
      <View style={styles.sliders}>
        {REGION_FIELDS[area].map((field) => (
          <SettingSlider
            key={field}
            label={t(`appearance.region.${field}`)}
            scale={
              field === 'topPercent' || field === 'leftPercent'
                ? REGION_POSITION_RANGE
                : REGION_SIZE_RANGE
            }
            selectValue={({ appearance }) => getRegion(appearance, area)[field]}
            formatValue={(value) => t('common.percent', { value })}
            getChange={(value, { appearance }) =>
              getRegionChange(area, { ...getRegion(appearance, area), [field]: value })
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sliders: { flex: 1 },
});
