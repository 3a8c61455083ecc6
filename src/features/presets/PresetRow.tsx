import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Menu } from 'react-native-paper';

import { useBackHandler } from '../../components/context/useBackHandler';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/inputs/IconButton';
import { getGroupItemStyle } from '../../components/layout/Group';
import { Row } from '../../components/layout/Row';
import { PatternThumbnail } from '../../components/patterns/PatternThumbnail';
import { useApplyPreset } from '../../components/presets/useApplyPreset';
import type { Preset } from '../../domain/preset';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

interface PresetActions {
  preset: Preset;
  onRename(preset: Preset): void;
  onDelete(preset: Preset): void;
}

interface PresetRowProps extends PresetActions {
  isActive: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const PresetRow = memo(function PresetRow(props: PresetRowProps): ReactNode {
  const { preset, isActive, isFirst, isLast, onRename, onDelete } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const applyPreset = useApplyPreset();
  const { patternId, coverageArea } = preset.appearance;
  const area = t(`presets.coverageArea.${coverageArea}`);

  return (
    <Swipeable
      containerStyle={getGroupItemStyle(isFirst, isLast)}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.surfaceContainer }]}
      rightThreshold={120}
      onSwipeableOpen={() => onDelete(preset)}
      renderRightActions={() => (
        <View style={[styles.deleteAction, { backgroundColor: colors.errorContainer }]}>
          <Icon name="delete-outline" color="onErrorContainer" />
        </View>
      )}
    >
      <View style={styles.main}>
        <Row
          leading={<PatternThumbnail patternId={patternId} width={56} radius={RADIUS.lg} />}
          title={preset.name}
          description={t('presets.summary', { strength: preset.strength, area })}
          trailing={isActive && <Icon name="check-circle" color="primary" />}
          aria-selected={isActive}
          onPress={() => applyPreset(preset)}
          onLongPress={() => onRename(preset)}
        />
      </View>
      <PresetMenu preset={preset} onRename={onRename} onDelete={onDelete} />
    </Swipeable>
  );
});

function PresetMenu({ preset, onRename, onDelete }: PresetActions): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = useCallback(() => setIsOpen(false), []);
  // Paper's own handler lets the back action through, which would close the screen too.
  useBackHandler(isOpen, closeMenu);

  function chooseAction(action: (preset: Preset) => void): void {
    closeMenu();
    action(preset);
  }

  return (
    <Menu
      visible={isOpen}
      onDismiss={closeMenu}
      // In an edge-to-edge window, the measured position already includes the status bar.
      statusBarHeight={0}
      mode="flat"
      anchorPosition="bottom"
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={[
        styles.menu,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
      anchor={
        <IconButton
          icon="dots-vertical"
          label={t('presets.menu', { name: preset.name })}
          onPress={() => setIsOpen(true)}
        />
      }
    >
      <Menu.Item
        leadingIcon="pencil-outline"
        title={t('presets.rename')}
        onPress={() => chooseAction(onRename)}
      />
      <Menu.Item
        leadingIcon="delete-outline"
        title={t('common.delete')}
        onPress={() => chooseAction(onDelete)}
      />
    </Menu>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  main: { flex: 1 },
  deleteAction: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', padding: SPACING.xl },
  menu: { borderWidth: 1, borderRadius: RADIUS.lg },
});
