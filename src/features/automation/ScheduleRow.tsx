import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTimeFormat } from '../../components/context/useTimeFormat';
import { Switch } from '../../components/inputs/Switch';
import { Text } from '../../components/Text';
import type { Schedule } from '../../domain/schedule';
import { formatTimeOfDay } from '../../i18n/formatTime';
import { RADIUS, SPACING, TABULAR_DIGITS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { DayTimeline, endsNextDay } from './DayTimeline';
import { useScheduleActions } from './useScheduleActions';
import { useWeekdays } from './useWeekdays';

export const ScheduleRow = memo(function ScheduleRow({
  schedule,
}: {
  schedule: Schedule;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const timeFormat = useTimeFormat();
  const weekdays = useWeekdays();
  const { saveSchedule } = useScheduleActions();
  const times = t('automation.schedules.times', {
    start: formatTimeOfDay(schedule.startTime, timeFormat),
    end: formatTimeOfDay(schedule.endTime, timeFormat),
  });
  const selectedWeekdays = weekdays.filter(({ index }) => schedule.weekdays.includes(index));
  const label = [times, ...selectedWeekdays.map(({ longName }) => longName)].join(', ');

  return (
    <View style={[styles.surface, { backgroundColor: colors.surfaceContainer }]}>
      <TouchableRipple
        role="button"
        aria-label={label}
        onPress={() =>
          router.navigate({ pathname: '/schedule-editor', params: { id: schedule.id } })
        }
      >
        <View style={styles.content}>
          <View style={styles.times}>
            <Text variant="titleLarge" style={TABULAR_DIGITS}>
              {times}
            </Text>
            {endsNextDay(schedule) && (
              <Text variant="bodyMedium" color="onSurfaceVariant">
                {t('automation.schedules.nextDay')}
              </Text>
            )}
          </View>
          <DayTimeline schedule={schedule} />
          <View style={styles.weekdays}>
            {weekdays.map((weekday) => (
              <WeekdayDot
                key={weekday.index}
                name={weekday.narrowName}
                isSelected={selectedWeekdays.includes(weekday)}
              />
            ))}
          </View>
        </View>
      </TouchableRipple>
      <View style={styles.switch}>
        <Switch
          label={label}
          isOn={schedule.isEnabled}
          onChange={(isEnabled) => saveSchedule({ ...schedule, isEnabled })}
        />
      </View>
    </View>
  );
});

function WeekdayDot({ name, isSelected }: { name: string; isSelected: boolean }): ReactNode {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.secondaryContainer : colors.surfaceContainer;
  return (
    <View style={[styles.weekday, { backgroundColor }]}>
      <Text
        variant={isSelected ? 'labelMedium' : 'bodySmall'}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.xs },
  content: { gap: SPACING.md, padding: SPACING.lg },
  times: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    marginRight: 60,
  },
  switch: { position: 'absolute', top: SPACING.sm, right: SPACING.lg },
  weekdays: { flexDirection: 'row', gap: SPACING.xs },
  weekday: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
