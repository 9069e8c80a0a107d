import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsAround, boundsOverlap } from '../geometry';
import { BoundsMap } from '.';

test('finds what a plain scan finds, however many changes lie beside its index', () => {
  const box = fc
    .tuple(fc.nat(100), fc.nat(100), fc.nat(40))
    .map(([e, n, r]) => boundsAround([e, n], r));
  const step = fc.tuple(fc.nat(90), fc.option(box), box);
  fc.assert(
    fc.property(fc.array(step, { minLength: 150, maxLength: 200 }), (steps) => {
      const map = new BoundsMap();
      const plain = [];
      for (const [id, bounds, area] of steps) {
        plain[id] = bounds && { id, bounds };
        if (bounds) map.set(id, plain[id]);
        else map.delete(id);
        expect(map.over(area)).toEqual(
          plain.filter((one) => one && boundsOverlap(one.bounds, area)),
        );
      }
    }),
    { seed: 1, numRuns: 10 },
  );
});
