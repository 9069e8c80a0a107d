import type { Coord } from '@cad-gis-field/core/model';
import { create } from 'zustand';
import { setPersonal, useProjectStore } from '../projectStore';
import { parcelsAround } from './parcelPlaces';

const RECENT_PARCELS = 5;

interface ParcelPanelState {
  /** The parcel or plain polygon whose panel takes the place of the drawing tools. */
  id?: string;
  /** The number of the corner picked to start staking from. */
  corner?: number;
  /** Counts up, so that opening the same parcel again also brings it back into view. */
  openings: number;
}

export const useParcelPanelStore = create<ParcelPanelState>(() => ({ openings: 0 }));
const { getState, setState } = useParcelPanelStore;

export const openPanel = (id: string): void =>
  setState({ id, corner: undefined, openings: getState().openings + 1 });

export const closePanel = (): void => setState({ id: undefined, corner: undefined });

/** Picking it again goes back to starting from the nearest. */
export const pickCorner = (corner: number): void =>
  setState({ corner: getState().corner === corner ? undefined : corner });

/** Also puts it first among the recent parcels. */
export function openParcel(id: string): Promise<void> {
  openPanel(id);
  const others = useProjectStore.getState().personal.recentParcels.filter((one) => one !== id);
  return setPersonal({ recentParcels: [id, ...others].slice(0, RECENT_PARCELS) });
}

export async function openParcelAt(at: Coord): Promise<void> {
  const ids = (await parcelsAround(at, 0)).map(({ feature }) => feature.entity.id);
  if (ids.length > 0 && !ids.includes(getState().id ?? '')) await openParcel(ids[0]);
}
