import type { ReactNode } from 'react';

import type { Settings, SettingsChange } from '../../domain/settings';
import { useSettings, useSettingsStore } from '../context/AppContext';
import { useDraftCleanup } from '../context/useDraftCleanup';
import { Slider, type SliderProps } from './Slider';

interface SettingSliderProps extends Pick<SliderProps, 'label' | 'scale' | 'marker' | 'isLarge'> {
  selectValue(settings: Settings): number;
  formatValue(value: number): string;
  /** `committed` holds the values from before the drag. */
  getChange(value: number, committed: Settings): SettingsChange;
}

/** Shows a drag as a draft of the settings, and stores the value once, on release. */
export function SettingSlider(props: SettingSliderProps): ReactNode {
  const { selectValue, formatValue, getChange, ...sliderProps } = props;
  const settingsStore = useSettingsStore();
  const value = useSettings(selectValue);
  useDraftCleanup();
  const createChange = (newValue: number): SettingsChange =>
    getChange(newValue, settingsStore.getState().committed);
  return (
    <Slider
      {...sliderProps}
      value={value}
      valueText={formatValue(value)}
      onPreview={(newValue) =>
        settingsStore.setDraft(newValue === null ? null : createChange(newValue))
      }
      onCommit={(newValue) => settingsStore.commit(createChange(newValue))}
    />
  );
}
