import type { Project } from '@cad-gis-field/core/model';
import { pipelineFor, type Pipeline, type Position } from '@cad-gis-field/core/position';
import { usePositionStore, type PositionState } from './positionStore';
import { useProjectStore } from './projectStore';

export type PositionStatus =
  | 'not-asked'
  | 'denied'
  | 'switched-off'
  | 'waiting'
  | 'live'
  | 'stale'
  | 'no-shift'
  | 'outside-area';

export interface LivePosition {
  status: PositionStatus;
  /** Present when live and, as the last known one, when stale. */
  position?: Position;
  /** The radius of the accuracy circle in the project's unit, where it is known. */
  accuracy?: number;
  staleSeconds?: number;
}

const pipelines = new WeakMap<Project, Pipeline>();

function liveOf(state: PositionState, project: Project | undefined): LivePosition {
  const { permission, available, fix, staleSeconds } = state;
  if (permission === 'not-asked' || permission === 'denied') return { status: permission };
  if (!available) return { status: 'switched-off' };
  if (!fix || !project) return { status: 'waiting' };

  const pipeline = pipelines.get(project) ?? pipelineFor(project);
  pipelines.set(project, pipeline);
  const position = pipeline(fix);
  if (typeof position === 'string') return { status: position };
  return {
    status: staleSeconds === undefined ? 'live' : 'stale',
    position,
    accuracy: position.accuracyM === null ? undefined : position.accuracyM / project.metresPerUnit,
    staleSeconds,
  };
}

let latest: { state: PositionState; project?: Project; live: LivePosition } | undefined;

/** The position in the open project. It is the same object until the fix or the project changes. */
export function readLivePosition(): LivePosition {
  const state = usePositionStore.getState();
  const { project } = useProjectStore.getState();
  if (latest?.state !== state || latest.project !== project) {
    latest = { state, project, live: liveOf(state, project) };
  }
  return latest.live;
}

export function subscribeToLivePosition(listener: () => void): () => void {
  const stops = [usePositionStore.subscribe(listener), useProjectStore.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}
