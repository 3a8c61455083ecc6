import type {
  ImageFailure,
  ImageFailureCause,
  ImagePicker,
  PatternFileStore,
  PickResult,
} from '../../src/services/services';

const SAMPLE_IMAGE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <pattern id="leaves" width="12" height="12" patternUnits="userSpaceOnUse">
    <rect width="12" height="12" fill="#12301f"/>
    <path d="M0 6Q0 0 6 0Q6 6 0 6M6 6Q12 6 12 12Q6 12 6 6" fill="#e4f5c4"/>
    <circle cx="9" cy="3" r="1.6" fill="#ffb86b"/>
  </pattern>
  <rect width="96" height="96" fill="url(#leaves)"/>
</svg>`;

export const SAMPLE_IMAGE_URI = `data:image/svg+xml;base64,${btoa(SAMPLE_IMAGE_SVG)}`;

export class FakeImagePicker implements ImagePicker {
  nextResult: PickResult = { outcome: 'picked', uri: SAMPLE_IMAGE_URI };
  hasTemporaryFiles = false;

  async pickSquareImage(): Promise<PickResult> {
    this.hasTemporaryFiles = true;
    return this.nextResult;
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.hasTemporaryFiles = false;
  }
}

export class InMemoryPatternFileStore implements PatternFileStore {
  readonly imageUris = new Map<string, string>();
  saveFailureCause: ImageFailureCause | null = null;

  getTileUri(patternId: string): string {
    return this.imageUris.get(patternId) ?? `file:///patterns/${patternId}.jpg`;
  }

  hasTile(patternId: string): boolean {
    return this.imageUris.has(patternId);
  }

  async saveTile(
    patternId: string,
    imageUri: string,
  ): Promise<{ outcome: 'saved' } | ImageFailure> {
    if (this.saveFailureCause !== null) return { outcome: 'failed', cause: this.saveFailureCause };
    this.imageUris.set(patternId, imageUri);
    return { outcome: 'saved' };
  }

  deleteTile(patternId: string): void {
    this.imageUris.delete(patternId);
  }

  deleteAllTiles(): void {
    this.imageUris.clear();
  }
}
