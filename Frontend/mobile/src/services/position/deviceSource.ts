import type { Place } from '@cad-gis-field/core/crs';
import { createAgeGauge, knownAccuracy, type Fix } from '@cad-gis-field/core/position';
import { deviceLocation } from './deviceLocation';
import type { LocationReport, LocationWatch } from './location';

export interface SourceListener {
  onFix(fix: Fix): void;
  /** Whether the source can deliver at all. It keeps trying while it cannot. */
  onAvailable(available: boolean): void;
}

/** Starts a stream of fixes, and gives the function that stops it. */
export type PositionSource = (listener: SourceListener) => () => void;

export const monotonicMs = (): number => performance.now();

const CHECK_EVERY_MS = 1000;
/** Early enough for the answer to come before the last fix goes stale. */
const ASK_AFTER_MS = 2000;

function fixOf(report: LocationReport, ageMs: number): Fix {
  const { longitude, latitude, altitudeM, heightSystem, source } = report;
  return {
    longitude,
    latitude,
    ...(altitudeM !== null && { altitudeM, heightSystem }),
    accuracyM: knownAccuracy(report.accuracyM),
    source,
    takenAt: new Date(Date.now() - ageMs).toISOString(),
    clockMs: monotonicMs() - ageMs,
  };
}

/** The position of the phone or browser itself. */
export const deviceSource: PositionSource = (listener) => {
  const ageOf = createAgeGauge();
  let watch: LocationWatch | undefined;
  let newestMs = -Infinity;
  let askedMs = 0;
  let busy = false;
  let stopped = false;

  function onReport(report: LocationReport): void {
    const { reportedAtMs } = report;
    const fix = fixOf(report, reportedAtMs === null ? 0 : ageOf(reportedAtMs, Date.now()));
    // The answer to a question may be older than what the watch has brought meanwhile.
    if (stopped || fix.clockMs < newestMs) return;
    newestMs = fix.clockMs;
    listener.onFix(fix);
  }

  function onEnd(): void {
    watch?.stop();
    watch = undefined;
    if (!stopped) listener.onAvailable(false);
  }

  async function start(): Promise<void> {
    askedMs = monotonicMs();
    watch = await deviceLocation.watch(onReport, onEnd);
    if (stopped) onEnd();
    else listener.onAvailable(true);
  }

  async function check(): Promise<void> {
    if (busy) return;
    busy = true;
    if (!watch) await start().catch(onEnd);
    else if (monotonicMs() - Math.max(newestMs, askedMs) >= ASK_AFTER_MS) {
      askedMs = monotonicMs();
      // No answer needs no message of its own: the last fix shows as stale.
      await watch.askAgain().catch(() => undefined);
    }
    busy = false;
  }

  void check();
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => {
    stopped = true;
    clearInterval(timer);
    onEnd();
  };
};

/** Roughly where the device is, if that can be had without a prompt. Never rejects. */
export async function readLastPlace(): Promise<Place | undefined> {
  try {
    if ((await deviceLocation.readPermission()) !== 'granted') return undefined;
    const last = await deviceLocation.readLast();
    return last && { longitude: last.longitude, latitude: last.latitude };
  } catch {
    return undefined;
  }
}
