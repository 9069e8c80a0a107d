import { expect, test } from 'vitest';
import { mayLabel } from './ownerFields';

test("a street's NAME may be a label; an owner's name and a marked field may not", () => {
  expect(['NAME', 'OWNER_NAME', 'Eigentümer'].map((name) => mayLabel(name))).toEqual([
    true,
    false,
    false,
  ]);
  expect(mayLabel('NAME', { privateFields: ['NAME'] })).toBe(false);
});
