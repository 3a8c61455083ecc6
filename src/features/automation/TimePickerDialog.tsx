import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { useTimeFormat } from '../../components/context/useTimeFormat';
import { Dialog } from '../../components/feedback/Dialog';
import { IconButton } from '../../components/inputs/IconButton';
import { useCompactLayout } from '../../components/layout/useCompactLayout';
import { MINUTES_PER_DAY, parseTimeOfDay, serializeTimeOfDay } from '../../domain/time';
import { SPACING } from '../../theme/tokens';
import { createTimeEntry, parseTimeEntry, type TimeEntry } from './timeEntry';
import { TimeEntryFields } from './TimeEntryFields';

interface TimePickerDialogProps {
  title: string;
  /** `HH:MM`. */
  initialTime: string;
  /** Called with `HH:MM`, or with null on cancel. */
  onClose(time: string | null): void;
}

/** The library's own dialog is wider than a small phone and has a label that is only in English. */
export function TimePickerDialog({
  title,
  initialTime,
  onClose,
}: TimePickerDialogProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { uses24HourClock } = useTimeFormat();
  const { isShortLandscape } = useCompactLayout();
  const [dialMinuteOfDay, setDialMinuteOfDay] = useState(parseTimeOfDay(initialTime));
  // Null while the dial is shown, which is too tall for a phone in landscape orientation.
  const [entry, setEntry] = useState<TimeEntry | null>(
    isShortLandscape ? createTimeEntry(dialMinuteOfDay, uses24HourClock) : null,
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const minuteOfDay = entry ? parseTimeEntry(entry) : dialMinuteOfDay;

  function toggleInputMode(): void {
    setDialMinuteOfDay(minuteOfDay ?? dialMinuteOfDay);
    setEntry(entry ? null : createTimeEntry(dialMinuteOfDay, uses24HourClock));
  }

  function submitTime(): void {
    if (minuteOfDay === null) setWasSubmitted(true);
    else onClose(serializeTimeOfDay(minuteOfDay));
  }

  return (
    <Dialog
      hasInput
      isWide={width > height && !entry}
      title={title}
      leadingAction={
        <IconButton
          icon={entry ? 'clock-outline' : 'keyboard-outline'}
          label={t(entry ? 'automation.editor.useDial' : 'automation.editor.useKeyboard')}
          onPress={toggleInputMode}
        />
      }
      dismissAction={{ label: t('common.cancel'), onPress: () => onClose(null) }}
      confirmAction={{ label: t('common.ok'), onPress: submitTime }}
    >
      {entry ? (
        <TimeEntryFields entry={entry} wasSubmitted={wasSubmitted} onChange={setEntry} />
      ) : (
        <TimeDial minuteOfDay={dialMinuteOfDay} onChange={setDialMinuteOfDay} />
      )}
    </Dialog>
  );
}

interface TimeDialProps {
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}

function TimeDial({ minuteOfDay, onChange }: TimeDialProps): ReactNode {
  const { uses24HourClock } = useTimeFormat();
  const [focusedField, setFocusedField] = useState<'hours' | 'minutes'>('hours');
  return (
    <View style={styles.dial}>
      <TimePicker
        use24HourClock={uses24HourClock}
        inputType="picker"
        hours={Math.floor(minuteOfDay / 60)}
        minutes={minuteOfDay % 60}
        focused={focusedField}
        onFocusInput={setFocusedField}
        onChange={({ hours, minutes, focused }) => {
          onChange((hours * 60 + minutes) % MINUTES_PER_DAY);
          if (focused) setFocusedField(focused);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', marginHorizontal: -SPACING.xl },
});
