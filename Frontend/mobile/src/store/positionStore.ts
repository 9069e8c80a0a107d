import { isStale, type Fix } from '@cad-gis-field/core/position';
import { AppState } from 'react-native';
import { create } from 'zustand';
import {
  deviceLocation,
  deviceSource,
  monotonicMs,
  type LocationPermission,
} from '@/services/position';

export interface PositionState {
  /** Undefined until it has been read. */
  permission?: LocationPermission;
  /** False while the device's location is switched off. */
  available: boolean;
  fix?: Fix;
  /** The age of the fix, only once it is stale. */
  staleSeconds?: number;
}

export const usePositionStore = create<PositionState>(() => ({ available: true }));
const { getState, setState } = usePositionStore;

const AGE_CHECK_MS = 250;

let holders = 0;
let stopSource: (() => void) | undefined;
let appStateWatch: { remove(): void } | undefined;

function staleSecondsOf(fix: Fix | undefined): number | undefined {
  const now = monotonicMs();
  return fix && isStale(fix, now) ? Math.floor((now - fix.clockMs) / 1000) : undefined;
}

export function checkFixAge(): void {
  const staleSeconds = staleSecondsOf(getState().fix);
  if (staleSeconds !== getState().staleSeconds) setState({ staleSeconds });
}

function startSource(): () => void {
  const timer = setInterval(checkFixAge, AGE_CHECK_MS);
  const stop = deviceSource({
    onFix: (fix) => setState({ fix, staleSeconds: staleSecondsOf(fix) }),
    onAvailable(available) {
      if (available !== getState().available) setState({ available });
      if (!available) void refreshPermission();
    },
  });
  return () => {
    clearInterval(timer);
    stop();
    // A monotonic clock stands still while the phone sleeps, so no fix outlives its stream.
    setState({ fix: undefined, staleSeconds: undefined, available: true });
  };
}

/** The source runs only while a screen in front shows the position. */
function runSourceIfWanted(): void {
  const inFront = AppState.currentState !== 'background';
  if (holders > 0 && inFront && getState().permission === 'granted') {
    stopSource ??= startSource();
  } else {
    stopSource?.();
    stopSource = undefined;
  }
}

async function refreshPermission(): Promise<void> {
  const read = await deviceLocation.readPermission().catch(() => 'not-asked' as const);
  // Some browsers go on saying "prompt" after an answer that holds for this visit only.
  const { permission, available } = getState();
  const answerHolds = read === 'not-asked' && permission !== undefined && available;
  if (read !== permission && !answerHolds) setState({ permission: read });
  runSourceIfWanted();
}

/** Shows the system's prompt where it has not been answered. Call it when the user asks. */
export async function requestPosition(): Promise<void> {
  setState({ permission: await deviceLocation.requestPermission().catch(() => 'denied' as const) });
  runSourceIfWanted();
}

/** Keeps fixes coming, if they are allowed, until the returned function is called. No prompt. */
export function holdPosition(): () => void {
  holders++;
  appStateWatch ??= AppState.addEventListener('change', () => {
    runSourceIfWanted();
    // The user may be coming back from the system's settings.
    void refreshPermission();
  });
  void refreshPermission();
  return () => {
    holders--;
    // Deferred, so that one screen hands over to the next without losing the fix.
    void Promise.resolve().then(() => {
      runSourceIfWanted();
      if (holders > 0) return;
      appStateWatch?.remove();
      appStateWatch = undefined;
    });
  };
}
