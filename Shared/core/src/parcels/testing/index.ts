import type { Feature } from '../../editing';
import { edgesOf } from '../../geometry';
import type { Coord, Shape } from '../../model';
import type { Work } from '../work';

export function finished<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export const featureOf = (shape: Shape): Feature => ({
  entity: {
    id: '',
    projectId: '',
    layerId: '',
    style: {},
    attributes: {},
    deleted: false,
    ...shape,
  },
});

/** Every straight edge as a line of its own, each end up to `miss` short of its corner or past it. */
export function loosened(shapes: Shape[], miss: number, seed: number): Shape[] {
  let state = seed;
  const slip = (): number => {
    state = (state * 48271) % 2147483647;
    return miss * ((state % 3) - 1);
  };
  return shapes.flatMap(edgesOf).map(({ from, to }) => {
    const [dE, dN] = [to[0] - from[0], to[1] - from[1]];
    const moved = ([e, n]: Coord): Coord => {
      const share = slip() / Math.hypot(dE, dN);
      return [e + dE * share, n + dN * share];
    };
    return { type: 'polyline', geometry: { vertices: [moved(from), moved(to)] } };
  });
}
