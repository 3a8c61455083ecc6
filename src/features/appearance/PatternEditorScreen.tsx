import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { goBack, Screen, ScreenScrollView } from '../../components/layout/Screen';
import { PatternForm } from './PatternForm';
import { usePickedImage } from './usePickedImage';

export function PatternEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { result, pickAgain } = usePickedImage();
  useEffect(() => {
    if (result?.outcome === 'cancelled') goBack();
  }, [result]);

  if (result?.outcome === 'picked') return <PatternForm imageUri={result.uri} />;
  return (
    <Screen title={t('appearance.editor.title')}>
      <ScreenScrollView>
        {result?.outcome === 'failed' ? (
          <EmptyState
            patternIds={['triangles', 'maze', 'pebbles']}
            title={t('appearance.editor.pickFailed')}
            text={t(`appearance.imageFailure.${result.cause}`)}
            action={{ label: t('appearance.editor.pickAgain'), onPress: pickAgain }}
          />
        ) : (
          <LoadingState text={t('appearance.editor.picking')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
