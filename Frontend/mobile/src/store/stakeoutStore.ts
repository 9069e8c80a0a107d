import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { showProblem } from './toastStore';

interface StakeoutPreferences {
  /** The arrow ignores the compass. */
  northUp: boolean;
}

export const useStakeoutStore = create<StakeoutPreferences>()(
  persist((): StakeoutPreferences => ({ northUp: false }), {
    name: 'stakeout',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setNorthUp(northUp: boolean): void {
  Promise.resolve(useStakeoutStore.setState({ northUp })).catch(showProblem);
}
