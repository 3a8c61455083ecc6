import { dequal } from 'dequal/lite';
import { useLocalSearchParams } from 'expo-router';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission, useSettings } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { Button } from '../../components/inputs/Button';
import { IconButton } from '../../components/inputs/IconButton';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { Footnote, Section } from '../../components/layout/Section';
import type { Schedule } from '../../domain/schedule';
import { ScheduleTimes } from './ScheduleTimes';
import { useScheduleActions } from './useScheduleActions';
import { WeekdayChips } from './WeekdayChips';

const NEW_SCHEDULE = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '09:00',
  isEnabled: true,
};

/** Edits the schedule that the `id` parameter names, or a new one. */
export function ScheduleEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { saveSchedule, deleteSchedule } = useScheduleActions();
  const { requestPermission } = useSystemScreens();
  const schedules = useSettings((settings) => settings.schedules);
  const hasExactAlarms = usePermission('exactAlarm');
  const [storedSchedule] = useState(schedules.find((schedule) => schedule.id === id));
  const [initialSchedule] = useState<Schedule>(
    () => storedSchedule ?? { id: nanoid(), ...NEW_SCHEDULE },
  );
  const [schedule, setSchedule] = useState(initialSchedule);
  const [isFinished, setIsFinished] = useState(false);
  const isAskingExactAlarms = schedules.length === 0 && !hasExactAlarms;

  function saveAndClose(): void {
    saveSchedule(schedule);
    setIsFinished(true);
    if (isAskingExactAlarms) requestPermission('exactAlarm');
  }

  function deleteAndClose(): void {
    deleteSchedule(initialSchedule);
    setIsFinished(true);
  }

  return (
    <Screen
      title={t(storedSchedule ? 'automation.editor.editTitle' : 'automation.editor.newTitle')}
      headerActions={
        storedSchedule && (
          <IconButton icon="delete-outline" label={t('common.delete')} onPress={deleteAndClose} />
        )
      }
      footer={
        <Button
          variant="filled"
          label={t('common.save')}
          isDisabled={schedule.weekdays.length === 0}
          onPress={saveAndClose}
        />
      }
    >
      <ScreenScrollView>
        <ScheduleTimes schedule={schedule} onChange={setSchedule} />
        <Section title={t('automation.editor.days')}>
          <WeekdayChips
            selectedIndexes={schedule.weekdays}
            onChange={(weekdays) => setSchedule({ ...schedule, weekdays })}
          />
        </Section>
        {isAskingExactAlarms && <Footnote text={t('automation.editor.exactAlarmNote')} />}
      </ScreenScrollView>
      <DiscardGuard hasChanges={!dequal(schedule, initialSchedule)} isFinished={isFinished} />
    </Screen>
  );
}
