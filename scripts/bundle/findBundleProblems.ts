export const MAX_BYTECODE_BYTES = 6_000_000;
const ENTRY_PATH = '/index.tsx';

export interface AndroidBundle {
  bytecodeBytes: number;
  /** The `sources` of the source map. Each starts with a slash, at the project root. */
  sourcePaths: string[];
}

/** Returns one message for each rule that `bundle` breaks. */
export function findBundleProblems({ bytecodeBytes, sourcePaths }: AndroidBundle): string[] {
  const problems: string[] = [];
  if (!sourcePaths.includes(ENTRY_PATH)) {
    problems.push(`the source map must list ${ENTRY_PATH}, or its paths cannot be checked`);
  }
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'));
  if (devPaths.length > 0) {
    problems.push(`the bundle must hold nothing from dev/, found ${devPaths.join(', ')}`);
  }
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    problems.push(
      `the Hermes bytecode must be under ${MAX_BYTECODE_BYTES} bytes, received ${bytecodeBytes}`,
    );
  }
  return problems;
}
