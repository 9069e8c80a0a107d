import { z } from 'zod';
import { distanceBetween, samePlace, shapeProblem } from '../geometry';
import { coordSchema, type Coord, type Shape, type SymbolId } from '../model';

export const DRAW_TOOLS = [
  'point',
  'polyline',
  'polygon',
  'arc',
  'circle',
  'text',
  'symbol',
] as const;
export type DrawTool = (typeof DRAW_TOOLS)[number];

/** A shape being drawn. It is stored after every step, so it survives a restart. */
export const draftSchema = z.object({ tool: z.enum(DRAW_TOOLS), vertices: z.array(coordSchema) });
export type Draft = z.infer<typeof draftSchema>;

/** A tap, a typed coordinate and the position are all the same event. */
export type DraftEvent =
  | { type: 'vertex'; at: Coord; symbolId: SymbolId }
  | { type: 'radius'; radius: number }
  | { type: 'text'; text: string; height: number; rotation: number }
  | { type: 'finish' };

/** The draft goes on, or it has become a shape. */
export type DraftOutcome = { draft: Draft; shape?: undefined } | { shape: Shape };

function done(shape: Shape): DraftOutcome {
  const problem = shapeProblem(shape);
  if (problem) throw problem;
  return { shape };
}

function withVertex({ tool, vertices }: Draft, at: Coord, symbolId: SymbolId): DraftOutcome {
  if (tool === 'point') return done({ type: tool, geometry: { position: at } });
  if (tool === 'symbol') return done({ type: tool, geometry: { position: at }, symbolId });
  if (tool === 'text') return { draft: { tool, vertices: [at] } };
  if (tool === 'circle' && vertices.length === 1) {
    const [centre] = vertices;
    return done({ type: tool, geometry: { centre, radius: distanceBetween(centre, at) } });
  }
  if (tool === 'arc' && vertices.length === 2) {
    return done({ type: tool, geometry: { start: vertices[0], through: vertices[1], end: at } });
  }
  if (tool === 'polygon' && vertices.length > 2 && samePlace(vertices[0], at)) {
    return finished({ tool, vertices });
  }
  // The same place twice is one vertex, with the later height if there is one.
  const last = vertices.at(-1);
  if (!last || !samePlace(last, at)) return { draft: { tool, vertices: [...vertices, at] } };
  return { draft: { tool, vertices: [...vertices.slice(0, -1), at.length === 3 ? at : last] } };
}

function finished({ tool, vertices }: Draft): DraftOutcome {
  if (tool !== 'polygon') return done({ type: 'polyline', geometry: { vertices } });
  const closedByHand = vertices.length > 1 && samePlace(vertices[0], vertices[vertices.length - 1]);
  const ring = { vertices: closedByHand ? vertices.slice(0, -1) : vertices };
  return done({ type: tool, geometry: { parts: [[ring]] } });
}

/** Throws a `Problem` where the event would make an invalid shape; the draft then stands as it was. */
export function advanceDraft(draft: Draft, event: DraftEvent): DraftOutcome {
  const [first] = draft.vertices;
  switch (event.type) {
    case 'vertex':
      return withVertex(draft, event.at, event.symbolId);
    case 'radius':
      return done({ type: 'circle', geometry: { centre: first, radius: event.radius } });
    case 'text': {
      const { text, height, rotation } = event;
      return done({ type: 'text', text, geometry: { position: first, height, rotation } });
    }
    case 'finish':
      return finished(draft);
  }
}

/** Only these go on until they are finished, or a polygon comes back to its first vertex. */
export const isOpenEnded = (tool: string): tool is 'polyline' | 'polygon' =>
  tool === 'polyline' || tool === 'polygon';

/** The draft as it would look with one more vertex at `next`. It need not be a valid shape. */
export function draftShape({ tool, vertices: placed }: Draft, next?: Coord): Shape | undefined {
  const vertices = next ? [...placed, next] : placed;
  const [first, second, third] = vertices;
  if (!first) return undefined;
  if (tool === 'circle' && second) {
    return { type: tool, geometry: { centre: first, radius: distanceBetween(first, second) } };
  }
  if (tool === 'arc' && third) {
    return { type: tool, geometry: { start: first, through: second, end: third } };
  }
  if (tool === 'polygon' && third) return { type: tool, geometry: { parts: [[{ vertices }]] } };
  return { type: 'polyline', geometry: { vertices } };
}
