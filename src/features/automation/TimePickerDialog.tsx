import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  de,
  en,
  es,
  fr,
  ja,
  ko,
  pt,
  registerTranslation,
  TimePicker,
  zh,
} from 'react-native-paper-dates';

import { useTimeFormat } from '../../components/context/useTimeFormat';
import { Dialog } from '../../components/feedback/Dialog';
import { IconButton } from '../../components/inputs/IconButton';
import { LANGUAGES, type Language } from '../../domain/settings';
import { MINUTES_PER_DAY, parseTimeOfDay, serializeTimeOfDay } from '../../domain/time';
import { SPACING } from '../../theme/tokens';

const PICKER_TRANSLATIONS: Record<Language, typeof en> = {
  en,
  de,
  es,
  fr,
  'pt-BR': pt,
  ja,
  ko,
  'zh-Hans': zh,
};
for (const language of LANGUAGES) registerTranslation(language, PICKER_TRANSLATIONS[language]);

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
  const { language, uses24HourClock } = useTimeFormat();
  const [minuteOfDay, setMinuteOfDay] = useState(parseTimeOfDay(initialTime));
  const [focusedField, setFocusedField] = useState<'hours' | 'minutes'>('hours');
  const [isTyping, setIsTyping] = useState(false);

  return (
    <Dialog
      hasInput
      isWide={width > height}
      title={title}
      leadingAction={
        <IconButton
          icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
          label={t(isTyping ? 'automation.editor.useDial' : 'automation.editor.useKeyboard')}
          onPress={() => setIsTyping(!isTyping)}
        />
      }
      dismissAction={{ label: t('common.cancel'), onPress: () => onClose(null) }}
      confirmAction={{
        label: t('common.ok'),
        onPress: () => onClose(serializeTimeOfDay(minuteOfDay)),
      }}
    >
      <View style={styles.picker}>
        <TimePicker
          locale={language}
          use24HourClock={uses24HourClock}
          inputType={isTyping ? 'keyboard' : 'picker'}
          hours={Math.floor(minuteOfDay / 60)}
          minutes={minuteOfDay % 60}
          focused={focusedField}
          onFocusInput={setFocusedField}
          onChange={({ hours, minutes, focused }) => {
            setMinuteOfDay((hours * 60 + minutes) % MINUTES_PER_DAY);
            if (focused) setFocusedField(focused);
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', marginHorizontal: -SPACING.xl },
});
