import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime, useSnapshot } from '../../components/context/AppContext';
import { Button, type Action } from '../../components/inputs/Button';
import { IconButton } from '../../components/inputs/IconButton';
import { Text } from '../../components/Text';
import { isOnOrPeeking } from '../../domain/filterState';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useSetPreviewMode } from './useSetPreviewMode';

/** Starts the live preview without an edit, or again after it was stopped. */
export function ShowOverlayButton(): ReactNode {
  const { t } = useTranslation();
  const setPreviewMode = useSetPreviewMode();
  const isOffered = useSnapshot(
    ({ device, filter, previewMode }) =>
      device.permissions.overlay && !isOnOrPeeking(filter) && previewMode !== 'live',
  );
  if (!isOffered) return null;
  return (
    <IconButton
      icon="cellphone-play"
      label={t('appearance.live.start')}
      onPress={() => setPreviewMode('live')}
    />
  );
}

/** Shown whenever the screen differs from what the status says. */
export function LivePreviewBar(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const setPreviewMode = useSetPreviewMode();
  const previewMode = useSnapshot((snapshot) => snapshot.previewMode);
  const isOn = useSnapshot(({ filter }) => isOnOrPeeking(filter));

  function turnFilterOn(): void {
    runtime.send({ type: 'powerButtonPressed', isOn: true });
    setPreviewMode('none');
  }

  if (previewMode === 'live' && !isOn) {
    return (
      <ActionBar
        text={t('appearance.live.title')}
        actions={[
          { label: t('appearance.live.stop'), onPress: () => setPreviewMode('simulation') },
          { label: t('appearance.live.keepOn'), onPress: turnFilterOn },
        ]}
      />
    );
  }
  if (previewMode === 'simulation' && isOn) {
    return (
      <ActionBar
        text={t('appearance.live.withheld')}
        actions={[{ label: t('appearance.live.restore'), onPress: () => setPreviewMode('none') }]}
      />
    );
  }
  return null;
}

function ActionBar({ text, actions }: { text: string; actions: Action[] }): ReactNode {
  const colors = useColors();
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      <Text variant="titleSmall" color="inverseOnSurface" style={styles.text}>
        {text}
      </Text>
      {actions.map((action) => (
        <Button key={action.label} variant="text" color="inversePrimary" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
  },
  text: { flexGrow: 1, flexBasis: 72, paddingVertical: SPACING.xs },
});
