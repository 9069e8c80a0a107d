import { selectionAsync } from 'expo-haptics';

/** A device that cannot vibrate is no reason to stop drawing. */
export const tickForSnap = (): void => void selectionAsync().catch(() => undefined);
