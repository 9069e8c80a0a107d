import { expect, test } from 'vitest';
import { matchesLockfile } from './install.mjs';

const a = { 'node_modules/a': { version: '1.0.0' } };
const locked = { '': {}, ...a, 'node_modules/other-system': { version: '1.0.0', optional: true } };

test('an install matches its lockfile without the optional packages', () => {
  expect(matchesLockfile(locked, a)).toBe(true);
});

test.each([
  ['missing', {}],
  ['of another version', { 'node_modules/a': { version: '0.9.0' } }],
  ['no longer wanted', { ...a, 'node_modules/b': { version: '1.0.0' } }],
])('a package that is %s calls for an install', (_, installed) => {
  expect(matchesLockfile(locked, installed)).toBe(false);
});
