import { defineProblems } from '@cad-gis-field/core/problems';
import type { Pace } from '@cad-gis-field/formats/reader';

const problem = defineProblems('importJob', { cancelled: 'Cancelled. Nothing was changed.' });

const WORK_BETWEEN_FRAMES_MS = 30;

/** Lets the screen draw between slices of work, and stops the work once `signal` is aborted. */
export function screenPace(signal: AbortSignal, onProgress: (fraction: number) => void): Pace {
  let resumedAt = performance.now();
  return async (fraction) => {
    if (!signal.aborted && performance.now() - resumedAt >= WORK_BETWEEN_FRAMES_MS) {
      onProgress(fraction);
      await new Promise((resume) => setTimeout(resume));
      resumedAt = performance.now();
    }
    if (signal.aborted) throw problem('cancelled');
  };
}
