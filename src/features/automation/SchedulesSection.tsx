import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useSnapshot } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useShowMessage } from '../../components/feedback/MessageHost';
import { Notice } from '../../components/feedback/Notice';
import { Group, GroupCell } from '../../components/layout/Group';
import { Row } from '../../components/layout/Row';
import { Footnote, Section } from '../../components/layout/Section';
import { MAX_SCHEDULE_COUNT } from '../../domain/schedule';
import { isPerAppActive } from '../../domain/settings';
import { lacksExactAlarms } from '../../runtime/selectors';
import { ScheduleRow } from './ScheduleRow';

export function SchedulesSection(): ReactNode {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const { requestPermission } = useSystemScreens();
  const schedules = useSettings((settings) => settings.schedules);
  const isIgnored = useSettings(({ automation }) => isPerAppActive(automation));
  const isInexact = useSnapshot(lacksExactAlarms);

  function addSchedule(): void {
    if (schedules.length < MAX_SCHEDULE_COUNT) router.navigate('/schedule-editor');
    else showMessage({ text: t('automation.schedules.limit', { max: MAX_SCHEDULE_COUNT }) });
  }

  return (
    <Section title={t('automation.schedules.title')}>
      {isIgnored && <Footnote text={t('automation.ignoredInPerAppMode')} />}
      <Group>
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} />
        ))}
        {schedules.length > 0 ? (
          <Row leading="plus" title={t('automation.schedules.add')} onPress={addSchedule} />
        ) : (
          <GroupCell>
            <EmptyState
              patternIds={['chevron', 'daisy', 'dots']}
              title={t('automation.schedules.emptyTitle')}
              text={t('automation.schedules.emptyText')}
              action={{ label: t('automation.schedules.add'), onPress: addSchedule }}
            />
          </GroupCell>
        )}
      </Group>
      {isInexact && (
        <Notice
          icon="alarm"
          title={t('automation.exactAlarm.title')}
          text={t('automation.exactAlarm.text')}
          action={{ label: t('common.allow'), onPress: () => requestPermission('exactAlarm') }}
        />
      )}
    </Section>
  );
}
