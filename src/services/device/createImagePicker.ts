import type * as CropPicker from 'react-native-image-crop-picker';

import { CUSTOM_TILE_SIZE_PX } from '../../domain/customPattern';
import type { ImageFailureCause, ImagePicker, PickResult } from '../services';
import { isDiskFull } from './isDiskFull';

interface ImagePickerDependencies {
  loadLibrary(): Pick<typeof CropPicker, 'openPicker'>;
  /** The library's `clean` misses two of its three directories, and can ask for a permission. */
  deleteTemporaryFiles(): Promise<void>;
}

/** A pick deletes nothing, because the caller may still be showing the crop of an earlier one. */
export function createImagePicker(dependencies: ImagePickerDependencies): ImagePicker {
  const { loadLibrary, deleteTemporaryFiles } = dependencies;

  async function pickSquareImage(labels: { cropperTitle: string }): Promise<PickResult> {
    try {
      const { path } = await loadLibrary().openPicker({
        mediaType: 'photo',
        cropping: true,
        width: CUSTOM_TILE_SIZE_PX,
        height: CUSTOM_TILE_SIZE_PX,
        cropperToolbarTitle: labels.cropperTitle,
      });
      return { outcome: 'picked', uri: path };
    } catch (error) {
      if (getErrorCode(error) === 'E_PICKER_CANCELLED') return { outcome: 'cancelled' };
      return { outcome: 'failed', cause: getFailureCause(error) };
    }
  }

  return { pickSquareImage, deleteTemporaryFiles };
}

function getFailureCause(error: unknown): ImageFailureCause {
  switch (getErrorCode(error)) {
    case 'E_NO_LIBRARY_PERMISSION':
      return 'permissionDenied';
    case 'E_LOW_MEMORY_ERROR':
      return 'outOfMemory';
    default:
      // The library rejects a failed read and a failed write with the same code.
      return isDiskFull(error) ? 'diskFull' : 'unreadable';
  }
}

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
