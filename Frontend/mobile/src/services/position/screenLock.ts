import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

let locksTaken = 0;

/** A refusal, as from a battery saver, only means that the screen dims as usual. */
function takeLock(): () => void {
  const tag = `field-${++locksTaken}`;
  const taken = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void taken.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

/** Keeps the screen on until the returned function is called. */
export function keepScreenAwake(): () => void {
  let release = takeLock();
  // A browser drops the lock whenever its page is hidden.
  const returning = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    release();
    release = takeLock();
  });
  return () => {
    returning.remove();
    release();
  };
}
