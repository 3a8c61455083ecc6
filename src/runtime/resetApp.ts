import type { Services } from '../services/services';
import type { FilterRuntime } from './startFilterRuntime';

/** Returns the app to a fresh install. Android's permissions stay granted. */
export async function resetApp(runtime: FilterRuntime, services: Services): Promise<void> {
  // Off comes first, so that the default pattern is not drawn in between.
  runtime.send({ type: 'resetRequested' });
  runtime.settingsStore.reset();
  services.patternFiles.deleteAllTiles();
  await services.imagePicker.deleteTemporaryFiles();
}
