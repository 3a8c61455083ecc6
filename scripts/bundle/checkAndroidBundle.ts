/** Exports the Android bundle into build/, and checks its contents, size and background start. */

import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleProblems, MAX_BYTECODE_BYTES, type AndroidBundle } from './findBundleProblems';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/android-bundle');
const BACKGROUND_START_TEST = 'scripts/bundle/backgroundStart.test.ts';

interface ExportMetadata {
  fileMetadata: { android: { bundle: string } };
}

/** Returns whether the process exited with code 0. */
function runNode(nodeArguments: string[]): boolean {
  const options = { cwd: PROJECT_ROOT, stdio: 'inherit' } as const;
  return spawnSync(process.execPath, nodeArguments, options).status === 0;
}

function exportBundle(): boolean {
  return runNode([
    '--env-file=dev/offline.env',
    require.resolve('expo/bin/cli'),
    'export',
    '--platform=android',
    '--source-maps',
    '--max-workers=2',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ]);
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function readBundle(): AndroidBundle {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bytecodePath = path.join(OUTPUT_DIRECTORY, fileMetadata.android.bundle);
  return {
    bytecodeBytes: statSync(bytecodePath).size,
    sourcePaths: readJson<{ sources: string[] }>(`${bytecodePath}.map`).sources,
  };
}

function checkAndroidBundle(): string[] {
  if (!exportBundle()) return ['`expo export` failed; its output is above'];

  const bundle = readBundle();
  console.log(`Hermes bytecode: ${bundle.bytecodeBytes} of ${MAX_BYTECODE_BYTES} bytes`);
  const problems = findBundleProblems(bundle);
  if (!runNode([require.resolve('jest/bin/jest'), BACKGROUND_START_TEST])) {
    problems.push(`a background start must evaluate no UI module; ${BACKGROUND_START_TEST} failed`);
  }
  return problems;
}

const problems = checkAndroidBundle();
for (const problem of problems) console.error(`Android bundle check failed: ${problem}`);
process.exitCode = problems.length === 0 ? 0 : 1;
