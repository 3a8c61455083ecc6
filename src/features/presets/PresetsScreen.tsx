import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useShowMessage } from '../../components/feedback/MessageHost';
import { Screen, SCREEN_CONTENT_STYLE } from '../../components/layout/Screen';
import { PresetNameDialog } from '../../components/presets/PresetNameDialog';
import { useActivePresetId } from '../../components/presets/useActivePresetId';
import type { Preset } from '../../domain/preset';
import { PresetRow } from './PresetRow';

export function PresetsScreen(): ReactNode {
  const { t } = useTranslation();
  const presets = useSettings((settings) => settings.presets);
  const activePresetId = useActivePresetId();
  const deletePreset = useDeletePreset();
  const [presetToRename, setPresetToRename] = useState<Preset | null>(null);

  return (
    <Screen title={t('presets.title')}>
      <FlatList
        data={presets}
        extraData={activePresetId}
        windowSize={5}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item, index }) => (
          <PresetRow
            preset={item}
            isActive={item.id === activePresetId}
            isFirst={index === 0}
            isLast={index === presets.length - 1}
            onRename={setPresetToRename}
            onDelete={deletePreset}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            patternIds={['hearts', 'marble', 'harlequin']}
            title={t('presets.empty.title')}
            text={t('presets.empty.text')}
            action={{
              label: t('presets.empty.action'),
              onPress: () => router.dismissTo('/appearance'),
            }}
          />
        }
      />
      {presetToRename && (
        <PresetNameDialog
          title={t('presets.renameTitle')}
          preset={presetToRename}
          onClose={() => setPresetToRename(null)}
        />
      )}
    </Screen>
  );
}

function useDeletePreset(): (preset: Preset) => void {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const showMessage = useShowMessage();
  return useCallback(
    (preset) => {
      const getOtherPresets = (): Preset[] =>
        settingsStore.getState().committed.presets.filter(({ id }) => id !== preset.id);
      const restorePreset = (): void =>
        settingsStore.commit({ presets: [...getOtherPresets(), preset] });

      settingsStore.commit({ presets: getOtherPresets() });
      showMessage({
        text: t('presets.deleted', { name: preset.name }),
        action: { label: t('common.undo'), onPress: restorePreset },
      });
    },
    [settingsStore, showMessage, t],
  );
}
