import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTimeFormat } from '../../components/context/useTimeFormat';
import { Group, GroupCell } from '../../components/layout/Group';
import { Text } from '../../components/Text';
import { getDurationMinutes, type Schedule } from '../../domain/schedule';
import { formatTimeOfDay } from '../../i18n/formatTime';
import { RADIUS, SPACING, TABULAR_DIGITS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { DayTimeline, endsNextDay } from './DayTimeline';
import { formatDuration } from './formatDuration';
import { TimePickerDialog } from './TimePickerDialog';

const TIME_FIELDS = ['startTime', 'endTime'] as const;

interface ScheduleTimesProps {
  schedule: Schedule;
  onChange(schedule: Schedule): void;
}

export function ScheduleTimes({ schedule, onChange }: ScheduleTimesProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const timeFormat = useTimeFormat();
  const [editedField, setEditedField] = useState<(typeof TIME_FIELDS)[number] | null>(null);
  const duration = formatDuration(getDurationMinutes(schedule), t);

  return (
    <Group>
      <View style={styles.fields}>
        {TIME_FIELDS.map((field) => (
          <TouchableRipple
            key={field}
            role="button"
            onPress={() => setEditedField(field)}
            style={[styles.field, { backgroundColor: colors.secondaryContainer }]}
          >
            <>
              <Text variant="labelLarge" color="onSecondaryContainer">
                {t(`automation.editor.${field}`)}
              </Text>
              <Text
                variant={timeFormat.uses24HourClock ? 'headlineLarge' : 'headlineSmall'}
                maxFontSizeMultiplier={1.3}
                style={TABULAR_DIGITS}
              >
                {formatTimeOfDay(schedule[field], timeFormat)}
              </Text>
            </>
          </TouchableRipple>
        ))}
      </View>
      <GroupCell>
        <DayTimeline schedule={{ ...schedule, isEnabled: true }} />
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t(`automation.editor.${endsNextDay(schedule) ? 'overnight' : 'sameDay'}`, { duration })}
        </Text>
      </GroupCell>
      {editedField && (
        <TimePickerDialog
          title={t(`automation.editor.${editedField}`)}
          initialTime={schedule[editedField]}
          onClose={(time) => {
            setEditedField(null);
            if (time !== null) onChange({ ...schedule, [editedField]: time });
          }}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.xxs },
  field: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.xs,
  },
});
