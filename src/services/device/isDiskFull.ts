import { Paths } from 'expo-file-system';

const NO_SPACE_PATTERN = /ENOSPC|No space left/i;
/** Room for the full-size crop of a photo, which the cropper writes before it is scaled down. */
const MIN_AVAILABLE_BYTES = 10_000_000;

/** Not every failed write names its cause, so the available space is checked too. */
export function isDiskFull(writeError: unknown): boolean {
  return (
    NO_SPACE_PATTERN.test(String(writeError)) || Paths.availableDiskSpace < MIN_AVAILABLE_BYTES
  );
}
