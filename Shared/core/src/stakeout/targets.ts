import type { PointRecord, StakeoutResult } from '../model';
import { foldText } from '../values';
import { isCurrentResult } from './result';

/** The first point after `index` that is still open, going round to those skipped before it. */
export function nextOpenTarget(
  targets: readonly PointRecord[],
  index: number,
  results: ReadonlyMap<string, StakeoutResult[]>,
): PointRecord | undefined {
  for (let step = 1; step < targets.length; step++) {
    const target = targets[(index + step) % targets.length];
    const latest = results.get(target.id)?.[0];
    if (!latest || !isCurrentResult(latest, target)) return target;
  }
  return undefined;
}

/** Points whose ID, code or description holds the text: that very ID first, then IDs that begin so. */
export function matchingTargets(targets: PointRecord[], text: string): PointRecord[] {
  const wanted = foldText(text.trim());
  if (!wanted) return targets;
  const [exact, begun, others]: PointRecord[][] = [[], [], []];
  for (const target of targets) {
    const id = foldText(target.pointId);
    if (id.startsWith(wanted)) (id === wanted ? exact : begun).push(target);
    else if (foldText(`${id} ${target.code} ${target.description}`).includes(wanted)) {
      others.push(target);
    }
  }
  return exact.concat(begun, others);
}
