import { defineProblems } from '@cad-gis-field/core/problems';
import type { Pace } from '@cad-gis-field/formats/reader';

const problem = defineProblems('importJob', { cancelled: 'Cancelled. Nothing was changed.' });

const WORK_BETWEEN_FRAMES_MS = 30;
/** Each report renders the screen again, which takes time from the work. */
const BETWEEN_REPORTS_MS = 200;

/** Lets the screen draw between slices of work, and stops the work once `signal` is aborted. */
export function screenPace(signal: AbortSignal, onProgress: (fraction: number) => void): Pace {
  let resumedAt = performance.now();
  let reportedAt = -Infinity;
  return async (fraction) => {
    // Showing the result is work too, so it does not share a task with the last slice.
    const isDue = fraction >= 1 || performance.now() - resumedAt >= WORK_BETWEEN_FRAMES_MS;
    if (!signal.aborted && isDue) {
      if (resumedAt - reportedAt >= BETWEEN_REPORTS_MS) {
        reportedAt = resumedAt;
        onProgress(fraction);
      }
      await new Promise((resume) => setTimeout(resume));
      resumedAt = performance.now();
    }
    if (signal.aborted) throw problem('cancelled');
  };
}
