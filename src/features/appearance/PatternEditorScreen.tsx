import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ERROR_PATTERN_IDS } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { goBack } from '../../components/layout/goBack';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { PatternForm } from './PatternForm';
import { usePickedImage } from './usePickedImage';

export function PatternEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { result, pickImage } = usePickedImage();
  useEffect(() => {
    if (result?.outcome === 'cancelled') goBack();
  }, [result]);

  if (result?.outcome === 'picked') return <PatternForm imageUri={result.uri} />;
  return (
    <Screen title={t('appearance.editor.title')}>
      <ScreenScrollView>
        {result?.outcome === 'failed' ? (
          <EmptyState
            patternIds={ERROR_PATTERN_IDS}
            title={t('appearance.editor.pickFailed')}
            text={t(`appearance.imageFailure.${result.cause}`)}
            action={{ label: t('appearance.editor.pickAgain'), onPress: pickImage }}
          />
        ) : (
          <LoadingState text={t('appearance.editor.picking')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
