import { Paths } from 'expo-file-system';

import { createImagePicker } from './createImagePicker';

function pickWith(openPicker) {
  const picker = createImagePicker({
    loadLibrary: () => ({ openPicker }),
    deleteTemporaryFiles: async () => {},
  });
  return picker.pickSquareImage({ cropperTitle: 'Crop' });
}

function pickWithRejection(code, message = 'rejected') {
  return pickWith(() => Promise.reject(Object.assign(new Error(message), { code })));
}

afterEach(() => jest.restoreAllMocks());

it('returns a square crop of 512 px', async () => {
  const openPicker = jest.fn().mockResolvedValue({ path: 'file:///pictures/crop.jpg' });

  const result = await pickWith(openPicker);

  expect(result).toEqual({ outcome: 'picked', uri: 'file:///pictures/crop.jpg' });
  expect(openPicker.mock.calls[0][0]).toMatchObject({ cropping: true, width: 512, height: 512 });
});

it('reports a cancellation', async () => {
  expect(await pickWithRejection('E_PICKER_CANCELLED')).toEqual({ outcome: 'cancelled' });
});

it.each([
  ['E_NO_LIBRARY_PERMISSION', 'User did not grant library permission.', 'permissionDenied'],
  ['E_LOW_MEMORY_ERROR', 'Failed to allocate', 'outOfMemory'],
  ['E_NO_IMAGE_DATA_FOUND', 'Invalid image selected', 'unreadable'],
  ['E_NO_IMAGE_DATA_FOUND', 'write failed: ENOSPC (No space left on device)', 'diskFull'],
  [undefined, 'an error without a code', 'unreadable'],
])('reports %s with "%s" as %s', async (code, message, cause) => {
  expect(await pickWithRejection(code, message)).toEqual({ outcome: 'failed', cause });
});

it('reports a full disk when the cropper fails without naming a cause', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

  const result = await pickWithRejection('E_NO_IMAGE_DATA_FOUND', 'Cannot find image data');

  expect(result).toEqual({ outcome: 'failed', cause: 'diskFull' });
});
