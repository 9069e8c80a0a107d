import { z } from 'zod';

/** East, north and, only when known, height: all in the project's unit. */
export const coordSchema = z.union([
  z.tuple([z.number(), z.number()]),
  z.tuple([z.number(), z.number(), z.number()]),
]);
export type Coord = z.infer<typeof coordSchema>;

/**
 * `bulges[i]` bends the edge that leaves vertex `i`: tan(sweep / 4), positive anticlockwise.
 * It is absent when every edge is straight. A ring does not repeat its first vertex.
 */
export const pathSchema = z.object({
  vertices: z.array(coordSchema),
  bulges: z.array(z.number()).optional(),
});
export type Path = z.infer<typeof pathSchema>;

export const SYMBOL_IDS = [
  'cross',
  'dot',
  'boundary-mark',
  'control-point',
  'benchmark',
  'peg',
  'manhole',
  'pole',
  'hydrant',
  'tree',
] as const;
export const symbolIdSchema = z.enum(SYMBOL_IDS);
export type SymbolId = z.infer<typeof symbolIdSchema>;

const textGeometrySchema = z.object({
  position: coordSchema,
  /** Of a capital letter, in the project's unit. */
  height: z.number(),
  /** Degrees anticlockwise from east, as in CAD. */
  rotation: z.number(),
  /** Where `position` lies in the text; left and bottom (the last baseline) when absent. */
  align: z.enum(['left', 'center', 'right']).optional(),
  anchor: z.enum(['bottom', 'middle', 'top']).optional(),
});

/** What an entity looks like on the ground, without its identity. */
export const shapeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('point'), geometry: z.object({ position: coordSchema }) }),
  z.object({ type: z.literal('polyline'), geometry: pathSchema }),
  z.object({
    type: z.literal('polygon'),
    /** Each part is its outer ring followed by its holes. */
    geometry: z.object({ parts: z.array(z.array(pathSchema)) }),
  }),
  z.object({
    type: z.literal('arc'),
    geometry: z.object({ start: coordSchema, through: coordSchema, end: coordSchema }),
  }),
  z.object({
    type: z.literal('circle'),
    geometry: z.object({ centre: coordSchema, radius: z.number() }),
  }),
  z.object({ type: z.literal('text'), geometry: textGeometrySchema, text: z.string() }),
  z.object({
    type: z.literal('symbol'),
    geometry: z.object({ position: coordSchema }),
    symbolId: symbolIdSchema,
  }),
]);
export type Shape = z.infer<typeof shapeSchema>;
export type ShapeType = Shape['type'];
export type ShapeOf<Type extends ShapeType> = Extract<Shape, { type: Type }>;

export const coordOf = (e: number, n: number, h?: number): Coord =>
  h === undefined ? [e, n] : [e, n, h];
