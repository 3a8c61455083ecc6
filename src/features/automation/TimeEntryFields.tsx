import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { ErrorText } from '../../components/feedback/ErrorText';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import type { Range } from '../../domain/range';
import { SPACING } from '../../theme/tokens';
import {
  DAY_PERIODS,
  getHourRange,
  MINUTE_RANGE,
  parseTimeField,
  type TimeEntry,
} from './timeEntry';

interface TimeEntryFieldsProps {
  entry: TimeEntry;
  /** An invalid field is an error only after an attempt to confirm it. */
  wasSubmitted: boolean;
  onChange(entry: TimeEntry): void;
}

/** The fields of react-native-paper-dates cannot be emptied, and read a typed 12 AM as noon. */
export function TimeEntryFields({
  entry,
  wasSubmitted,
  onChange,
}: TimeEntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.fields}>
        <NumberField
          autoFocus
          label={t('automation.editor.hour')}
          text={entry.hourText}
          range={getHourRange(entry)}
          wasSubmitted={wasSubmitted}
          onChange={(hourText) => onChange({ ...entry, hourText })}
        />
        <NumberField
          label={t('automation.editor.minute')}
          text={entry.minuteText}
          range={MINUTE_RANGE}
          wasSubmitted={wasSubmitted}
          onChange={(minuteText) => onChange({ ...entry, minuteText })}
        />
      </View>
      {entry.dayPeriod && (
        <SegmentedControl
          label={DAY_PERIODS.join(' / ')}
          values={DAY_PERIODS}
          selectedValue={entry.dayPeriod}
          getLabel={String}
          onSelect={(dayPeriod) => onChange({ ...entry, dayPeriod })}
        />
      )}
    </>
  );
}

interface NumberFieldProps {
  label: string;
  text: string;
  range: Range;
  wasSubmitted: boolean;
  autoFocus?: boolean;
  onChange(text: string): void;
}

function NumberField(props: NumberFieldProps): ReactNode {
  const { label, text, range, wasSubmitted, autoFocus, onChange } = props;
  const { t } = useTranslation();
  const hasError = wasSubmitted && parseTimeField(text, range) === null;
  return (
    <View style={styles.field}>
      <TextInput
        selectTextOnFocus
        label={label}
        aria-label={label}
        value={text}
        error={hasError}
        autoFocus={autoFocus}
        inputMode="numeric"
        maxLength={2}
        onChangeText={onChange}
        style={styles.input}
      />
      {hasError && <ErrorText isSmall text={t('automation.editor.outOfRange', { ...range })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1, gap: SPACING.xs },
  input: { fontSize: 22 },
});
