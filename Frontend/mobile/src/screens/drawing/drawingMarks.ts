import { moveShape } from '@cad-gis-field/core/geometry';
import type { Coord, Shape } from '@cad-gis-field/core/model';
import type { Snap } from '@cad-gis-field/core/snapping';
import { draftShape, editCorner, handlesOf, type Draft } from '@cad-gis-field/core/tools';
import type { Mark, View } from '@/canvas';
import { snapLabel } from '@/store/drawing/aiming';
import type { DrawingState } from '@/store/drawing/drawingStore';
import type { PersonalState } from '@/store/personalState';
import { boxCorners } from './touchInput';

const shapes = (tone: 'draft' | 'preview' | 'selected', list: (Shape | undefined)[]): Mark => ({
  kind: 'shapes',
  tone,
  shapes: list.filter((shape) => shape !== undefined),
});

function draftMarks(draft: Draft, next: Coord | undefined): Mark[] {
  return [
    shapes('preview', [draftShape(draft, next)]),
    shapes('draft', [draftShape({ ...draft, tool: 'polyline' })]),
    { kind: 'handles', tone: 'vertex', at: draft.vertices },
  ];
}

function operationMarks({ operation, selected, aim }: DrawingState, view: View): Mark[] {
  if (operation?.kind === 'box' && operation.corner) {
    const vertices = boxCorners(view, operation.corner, aim?.at ?? operation.corner);
    return [
      shapes('preview', [{ type: 'polygon', geometry: { parts: [[{ vertices }]] } }]),
      { kind: 'handles', tone: 'chosen', at: [operation.corner] },
    ];
  }
  if (operation?.kind === 'move' && operation.base) {
    const { base } = operation;
    const moved = aim ? selected.map(({ entity }) => moveShape(entity, base, aim.at)) : [];
    return [shapes('preview', moved), { kind: 'handles', tone: 'chosen', at: [base] }];
  }
  if (operation?.kind !== 'vertices') return [];
  const [{ entity }] = selected;
  const { handle } = operation;
  const handles = handlesOf(entity);
  const placesOf = (insert: boolean): Coord[] =>
    handles.filter((one) => one.insert === insert).map((one) => one.at);
  return [
    shapes('preview', [handle && aim && editCorner(entity, { handle, to: aim.at })]),
    { kind: 'handles', tone: 'insert', at: placesOf(true) },
    { kind: 'handles', tone: 'vertex', at: placesOf(false) },
    { kind: 'handles', tone: 'chosen', at: handle ? [handle.at] : [] },
  ];
}

function snapMarks(snap: Snap | undefined, labelled: boolean): Mark[] {
  if (!snap) return [];
  const label = labelled ? snapLabel(snap) : undefined;
  return [
    shapes('preview', [snap.guide && { type: 'polyline', geometry: snap.guide }]),
    { kind: 'snap', at: snap.coord, marker: snap.mode, label },
  ];
}

/** Everything that the tools show over the drawing, lowest first. */
export function drawingMarks(state: DrawingState, personal: PersonalState, view: View): Mark[] {
  const { aim, lastSnap, selected } = state;
  const { modes, grid } = personal.snap;
  const marks: Mark[] = [
    shapes(
      'selected',
      selected.map(({ entity }) => entity),
    ),
    ...operationMarks(state, view),
    ...(personal.draft ? draftMarks(personal.draft, aim?.at) : []),
    ...snapMarks(aim ? aim.snap : lastSnap && { ...lastSnap, guide: undefined }, !aim?.finger),
  ];
  if (modes.grid) {
    marks.unshift({ kind: 'grid', spacing: grid.spacing, origin: [grid.originE, grid.originN] });
  }
  if (aim?.finger) {
    const { at, finger, snap } = aim;
    marks.push({ kind: 'loupe', at, finger, marker: snap?.mode, label: snap && snapLabel(snap) });
  }
  return marks;
}
