import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useSettingsStore, useSnapshot } from '../../components/context/AppContext';
import { SettingSlider } from '../../components/inputs/SettingSlider';
import { Group, GroupCell } from '../../components/layout/Group';
import { Row, SwitchRow } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import {
  AUTO_OFF_MINUTES_RANGE,
  isPerAppActive,
  TILT_THRESHOLD_RANGE,
} from '../../domain/settings';
import { formatDuration } from './formatDuration';
import { TiltGauge } from './TiltGauge';

const INITIAL_AUTO_OFF_MINUTES = 45;

export function TriggersSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('automation.triggers')}>
      <Group>
        <TiltRows />
        <AutoOffRows />
        <ScreenRows />
      </Group>
    </Section>
  );
}

function TiltRows(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const hasSensor = useSnapshot(({ device }) => device.hasTiltSensor);
  const isEnabled = useSettings(({ automation }) => automation.isTiltEnabled);
  const row = { leading: 'phone-rotate-landscape', title: t('automation.tilt.title') } as const;
  if (!hasSensor) return <Row {...row} description={t('automation.tilt.noSensor')} />;
  return (
    <>
      <SwitchRow
        {...row}
        description={t('automation.tilt.description')}
        isOn={isEnabled}
        onChange={(isTiltEnabled) => settingsStore.commit({ automation: { isTiltEnabled } })}
      />
      {isEnabled && (
        <GroupCell>
          <TiltGauge />
          <SettingSlider
            label={t('automation.tilt.threshold')}
            scale={TILT_THRESHOLD_RANGE}
            selectValue={({ automation }) => automation.tiltThresholdDegrees}
            formatValue={(value) => t('common.degrees', { value })}
            getChange={(tiltThresholdDegrees) => ({ automation: { tiltThresholdDegrees } })}
          />
        </GroupCell>
      )}
    </>
  );
}

function AutoOffRows(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const isEnabled = useSettings(({ automation }) => automation.autoOffMinutes > 0);
  return (
    <>
      <SwitchRow
        leading="timer-outline"
        title={t('automation.autoOff.title')}
        description={t('automation.autoOff.description')}
        isOn={isEnabled}
        onChange={(isOn) =>
          settingsStore.commit({
            automation: { autoOffMinutes: isOn ? INITIAL_AUTO_OFF_MINUTES : 0 },
          })
        }
      />
      {isEnabled && (
        <GroupCell>
          <SettingSlider
            label={t('automation.autoOff.after')}
            scale={{ ...AUTO_OFF_MINUTES_RANGE, min: 1, isLogarithmic: true }}
            selectValue={({ automation }) => Math.max(1, automation.autoOffMinutes)}
            formatValue={(minutes) => formatDuration(minutes, t)}
            getChange={(autoOffMinutes) => ({ automation: { autoOffMinutes } })}
          />
        </GroupCell>
      )}
    </>
  );
}

function ScreenRows(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const automation = useSnapshot(({ settings }) => settings.automation);
  return (
    <>
      <SwitchRow
        leading="cellphone-off"
        title={t('automation.screenOff')}
        isOn={automation.turnsOffWithScreen}
        onChange={(turnsOffWithScreen) =>
          settingsStore.commit({ automation: { turnsOffWithScreen } })
        }
      />
      <SwitchRow
        leading="cellphone-check"
        title={t('automation.screenOn')}
        description={isPerAppActive(automation) ? t('automation.ignoredInPerAppMode') : undefined}
        isOn={automation.turnsOnWithScreen}
        onChange={(turnsOnWithScreen) =>
          settingsStore.commit({ automation: { turnsOnWithScreen } })
        }
      />
    </>
  );
}
