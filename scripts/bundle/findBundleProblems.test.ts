import { findBundleProblems } from './findBundleProblems';

const VALID_BUNDLE = {
  bytecodeBytes: 5_999_999,
  sourcePaths: ['/index.tsx', '/node_modules/library/dev/warnings.js'],
};

it('accepts a bundle that is one byte under the limit', () => {
  expect(findBundleProblems(VALID_BUNDLE)).toEqual([]);
});

it('rejects a bundle at the limit', () => {
  expect(findBundleProblems({ ...VALID_BUNDLE, bytecodeBytes: 6_000_000 })).toEqual([
    'the Hermes bytecode must be under 6000000 bytes, received 6000000',
  ]);
});

it('names each module from dev/', () => {
  const sourcePaths = ['/index.tsx', '/dev/fakes/FakePhone.ts'];

  expect(findBundleProblems({ ...VALID_BUNDLE, sourcePaths })).toEqual([
    'the bundle must hold nothing from dev/, found /dev/fakes/FakePhone.ts',
  ]);
});

it('rejects a source map whose paths are not relative to the project root', () => {
  const sourcePaths = ['/home/project/index.tsx'];

  expect(findBundleProblems({ ...VALID_BUNDLE, sourcePaths })).toEqual([
    'the source map must list /index.tsx, or its paths cannot be checked',
  ]);
});
