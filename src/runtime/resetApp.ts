import type { Services } from '../services/services';
import type { FilterRuntime } from './startFilterRuntime';

/** Returns the app to a fresh install. Android's permissions stay granted. */
export async function resetApp(runtime: FilterRuntime, services: Services): Promise<void> {
  runtime.settingsStore.reset();
  runtime.send({ type: 'resetRequested' });
  services.patternFiles.deleteAllTiles();
  await services.imagePicker.deleteTemporaryFiles();
}
