import type { Position } from '@cad-gis-field/core/position';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { takeFix } from '@/store/takeFix';
import { showProblem } from '@/store/toastStore';

export interface FixAction {
  press: () => void;
  busy: boolean;
}

/**
 * For a button that stores the present position. `store` gets the fix of the moment of the press
 * (see `takeFix`), and a failure is shown. The screen must also call `useLivePosition`.
 */
export function useStoreFix(store: (position: Position) => Promise<unknown> | void): FixAction {
  const [busy, setBusy] = useState(false);
  // State is too slow to stop the second tap of a double tap.
  const running = useRef(false);

  async function run(): Promise<void> {
    const position = await takeFix();
    if (!position) return;
    setBusy(true);
    await store(position);
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  }

  function press(): void {
    if (running.current) return;
    running.current = true;
    run()
      .catch(showProblem)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { press, busy };
}
