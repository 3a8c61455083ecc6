import { Directory, File, Paths } from 'expo-file-system';

import type { PatternFileStore } from '../services';
import { deleteIfExists } from './deleteIfExists';
import { isDiskFull } from './isDiskFull';

export function createPatternFileStore(): PatternFileStore {
  const tileDirectory = new Directory(Paths.document, 'patterns');

  // Read once: `uri` is a native call, and each drawn frame asks for a tile's URI.
  const tileDirectoryUri = tileDirectory.uri;

  function getTileUri(patternId: string): string {
    // The cropper always writes JPEG.
    return Paths.join(tileDirectoryUri, `${patternId}.jpg`);
  }

  function getTileFile(patternId: string): File {
    return new File(getTileUri(patternId));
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
    getTileUri,
    hasTile: (patternId) => getTileFile(patternId).exists,
    saveTile,
    deleteTile: (patternId) => deleteIfExists(getTileFile(patternId)),
    deleteAllTiles: () => deleteIfExists(tileDirectory),
  };
}
