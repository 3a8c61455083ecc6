import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDurationMinutes, type Schedule } from '../../domain/schedule';
import { MINUTES_PER_DAY, parseTimeOfDay } from '../../domain/time';
import { RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export function endsNextDay(schedule: Schedule): boolean {
  return schedule.endTime <= schedule.startTime;
}

/** The 24 hours of a day, with the schedule's hours filled. An overnight schedule wraps around. */
export function DayTimeline({ schedule }: { schedule: Schedule }): ReactNode {
  const colors = useColors();
  const startPercent = (parseTimeOfDay(schedule.startTime) / MINUTES_PER_DAY) * 100;
  const width = `${(getDurationMinutes(schedule) / MINUTES_PER_DAY) * 100}%` as const;
  const backgroundColor = schedule.isEnabled ? colors.primary : colors.outline;
  const startPercents = endsNextDay(schedule) ? [startPercent - 100, startPercent] : [startPercent];
  return (
    <View aria-hidden style={[styles.day, { backgroundColor: colors.inactiveTrack }]}>
      {startPercents.map((left) => (
        <View key={left} style={[styles.span, { left: `${left}%`, width, backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { height: 8, borderRadius: RADIUS.xs, overflow: 'hidden' },
  span: { position: 'absolute', height: 8, minWidth: 8, borderRadius: RADIUS.xs },
});
