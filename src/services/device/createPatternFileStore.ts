import { Directory, File, Paths } from 'expo-file-system';

import type { PatternFileStore } from '../services';
import { deleteIfExists } from './deleteIfExists';
import { isDiskFull } from './isDiskFull';

export function createPatternFileStore(): PatternFileStore {
  const tileDirectory = new Directory(Paths.document, 'patterns');

  function getTileFile(patternId: string): File {
    // The cropper always writes JPEG.
    return new File(tileDirectory, `${patternId}.jpg`);
  }

  const saveTile: PatternFileStore['saveTile'] = async (patternId, imageUri) => {
    const imageFile = new File(imageUri);
    if (!imageFile.exists) return { outcome: 'failed', cause: 'unreadable' };

    const tileFile = getTileFile(patternId);
    try {
      tileDirectory.create({ idempotent: true });
      await imageFile.copy(tileFile, { overwrite: true });
      return { outcome: 'saved' };
    } catch (error) {
      const cause = isDiskFull(error) ? 'diskFull' : 'writeFailed';
      deleteIfExists(tileFile);
      return { outcome: 'failed', cause };
    }
  };

  return {
    getTileUri: (patternId) => getTileFile(patternId).uri,
    hasTile: (patternId) => getTileFile(patternId).exists,
    saveTile,
    deleteTile: (patternId) => deleteIfExists(getTileFile(patternId)),
    deleteAllTiles: () => deleteIfExists(tileDirectory),
  };
}
