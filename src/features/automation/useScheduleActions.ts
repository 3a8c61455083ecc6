import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../components/context/AppContext';
import { useShowMessage } from '../../components/feedback/MessageHost';
import type { Schedule } from '../../domain/schedule';

interface ScheduleActions {
  /** Adds the schedule, or replaces the one with its id. */
  saveSchedule(schedule: Schedule): void;
  deleteSchedule(schedule: Schedule): void;
}

export function useScheduleActions(): ScheduleActions {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const showMessage = useShowMessage();

  function getOtherSchedules(schedule: Schedule): Schedule[] {
    return settingsStore.getState().committed.schedules.filter(({ id }) => id !== schedule.id);
  }

  function saveSchedule(schedule: Schedule): void {
    settingsStore.commit({ schedules: [...getOtherSchedules(schedule), schedule] });
  }

  function deleteSchedule(schedule: Schedule): void {
    settingsStore.commit({ schedules: getOtherSchedules(schedule) });
    showMessage({
      text: t('automation.schedules.deleted'),
      action: { label: t('common.undo'), onPress: () => saveSchedule(schedule) },
    });
  }

  return { saveSchedule, deleteSchedule };
}
