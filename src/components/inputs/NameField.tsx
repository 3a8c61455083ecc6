import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import {
  countCharacters,
  findNameProblem,
  MAX_NAME_LENGTH,
  normalizeName,
} from '../../domain/itemName';
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens';
import { ErrorText } from '../feedback/ErrorText';
import { Text } from '../Text';

interface NameFieldProps {
  name: string;
  /** An empty name is an error only after an attempt to save it. */
  wasSubmitted: boolean;
  autoFocus?: boolean;
  onChange(name: string): void;
  onSubmit(): void;
}

export function NameField(props: NameFieldProps): ReactNode {
  const { name, wasSubmitted, autoFocus, onChange, onSubmit } = props;
  const { t } = useTranslation();
  const problem = findNameProblem(name);
  const visibleProblem = problem === 'empty' && !wasSubmitted ? null : problem;
  const color = visibleProblem ? 'error' : 'onSurfaceVariant';
  return (
    <View>
      <TextInput
        mode="flat"
        label={t('common.name.label')}
        aria-label={t('common.name.label')}
        value={name}
        error={visibleProblem !== null}
        autoFocus={autoFocus}
        returnKeyType="done"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      <View style={styles.supportingTexts}>
        {visibleProblem && (
          <ErrorText
            isSmall
            text={t(`common.name.${visibleProblem}`, { max: MAX_NAME_LENGTH })}
            style={styles.problem}
          />
        )}
        <Text variant="bodySmall" color={color} style={TABULAR_DIGITS}>
          {countCharacters(normalizeName(name))}/{MAX_NAME_LENGTH}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  supportingTexts: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  problem: { flex: 1 },
});
