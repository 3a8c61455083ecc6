import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Dialog } from '../feedback/Dialog';
import { Icon, type IconName } from '../Icon';
import { NumberedSteps } from '../layout/NumberedSteps';
import { useCompactLayout } from '../layout/useCompactLayout';
import { Mark } from '../Mark';

export type PlaceableControl = 'quickSettingsTile' | 'widget';

/** The icon of each cell. Null marks the cell of our control. */
const ILLUSTRATION_ICONS: Record<PlaceableControl, (IconName | null)[]> = {
  quickSettingsTile: ['wifi', 'bluetooth', null, 'flashlight'],
  widget: ['email', 'map-marker', 'music', 'image', 'phone', null, 'camera', 'message'],
};

interface PlacementStepsDialogProps {
  control: PlaceableControl;
  onClose(): void;
}

export function PlacementStepsDialog({ control, onClose }: PlacementStepsDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isShortLandscape } = useCompactLayout();
  return (
    <Dialog
      title={t(`controls.${control}.stepsTitle`)}
      dismissAction={{ label: t('common.done'), onPress: onClose }}
    >
      {!isShortLandscape && <ControlIllustration control={control} />}
      <NumberedSteps
        steps={[
          t(`controls.${control}.step1`),
          t(`controls.${control}.step2`),
          t(`controls.${control}.step3`),
        ]}
      />
    </Dialog>
  );
}

function ControlIllustration({ control }: { control: PlaceableControl }): ReactNode {
  const colors = useColors();
  const cellStyle = control === 'widget' ? styles.homeScreenCell : styles.tileCell;
  return (
    <View aria-hidden style={[styles.illustration, { backgroundColor: colors.surface }]}>
      {ILLUSTRATION_ICONS[control].map((icon) => (
        <View
          key={icon}
          style={[
            styles.cell,
            cellStyle,
            { backgroundColor: icon ? colors.surfaceContainerHigh : colors.primary },
          ]}
        >
          {icon ? (
            <Icon name={icon} color="outline" size={20} />
          ) : (
            <Mark status="on" size={24} color={colors.onPrimary} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
  cell: { alignItems: 'center', justifyContent: 'center' },
  tileCell: { width: '48%', height: 48, borderRadius: RADIUS.full },
  homeScreenCell: { width: '21%', aspectRatio: 1, borderRadius: RADIUS.lg },
});
