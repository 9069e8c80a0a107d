import type { Change, Feature } from '@cad-gis-field/core/editing';
import type { Coord, Project, Shape } from '@cad-gis-field/core/model';
import type { OneOffSnap, Snap } from '@cad-gis-field/core/snapping';
import type { Draft, DrawTool, Handle } from '@cad-gis-field/core/tools';
import { create } from 'zustand';
import { useProjectStore } from '../projectStore';
import { showProblem } from '../toastStore';

export type Tool = 'select' | DrawTool;

/** What the Select tool is in the middle of. */
export type Operation =
  | { kind: 'move'; base?: Coord }
  | { kind: 'vertices'; handle?: Handle }
  | { kind: 'box'; corner?: Coord };

/** Where the next vertex would go, from a held finger, the mouse or the crosshair. */
export interface Aim {
  at: Coord;
  snap?: Snap;
  /** Set while a finger covers the place. */
  finger?: Coord;
}

export interface DrawingState {
  tool: Tool;
  /** Entity ids. */
  selection: string[];
  /** The first of the selection, enough to show it. */
  selected: Feature[];
  /** A tap adds to the selection, or takes from it. */
  picksSeveral: boolean;
  operation?: Operation;
  aim?: Aim;
  oneOff?: OneOffSnap;
  rightAngle: boolean;
  /** What the last vertex snapped to, and the last shape stored: shown until the next input. */
  lastSnap?: Snap;
  stored?: { shape: Shape; pointId?: string };
  /** Cancelled shapes, each with the change that it followed, for Undo to bring back in turn. */
  discarded: { draft: Draft; after: Change | undefined }[];
  /** Vertices that Undo took off the draft, for Redo. */
  undoneVertices: Coord[];
}

/** Nothing is selected, aimed at or half done. */
export const AT_REST = {
  selection: [],
  selected: [],
  picksSeveral: false,
  operation: undefined,
  aim: undefined,
  oneOff: undefined,
  lastSnap: undefined,
  stored: undefined,
  undoneVertices: [],
} satisfies Partial<DrawingState>;

const FRESH: DrawingState = { ...AT_REST, tool: 'select', rightAngle: false, discarded: [] };

export const useDrawingStore = create<DrawingState>(() => FRESH);

useProjectStore.subscribe(({ project, personal }, before) => {
  if (project?.id === before.project?.id) return;
  useDrawingStore.setState({ ...FRESH, tool: personal.draft?.tool ?? 'select' });
});

/** For actions that only the Drawing screen starts, which shows nothing until its project is open. */
export const drawnProject = (): Project => useProjectStore.getState().project as Project;

let queue: Promise<unknown> = Promise.resolve();

/**
 * Runs the user's inputs one at a time, so that each sees the tiles that the last one left, however
 * fast they come. Shows any refusal, and says whether there was none.
 */
export function inOrder(input: () => Promise<unknown> | void): Promise<boolean> {
  const turn = queue.then(input).then(
    (outcome) => outcome !== false,
    (error: unknown) => {
      showProblem(error);
      return false;
    },
  );
  queue = turn;
  return turn;
}
