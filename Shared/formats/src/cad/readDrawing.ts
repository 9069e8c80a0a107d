import { shapeBounds, type Bounds } from '@cad-gis-field/core/geometry';
import type { Shape } from '@cad-gis-field/core/model';
import {
  addToTally,
  DRAWING_UNITS,
  emptyTally,
  type Answers,
  type Pace,
  type ReadEntity,
  type Reading,
  type ReadLayer,
  type Tally,
} from '../reader';
import { checkSize, measureDrawing } from './blockLimits';
import type { CadDrawing, CadEntity, CadLayer, Work } from './drawing';
import { Expansion } from './expansion';
import { georeferenceOf } from './georeference';
import { LayerTable } from './layerTable';
import { IDENTITY } from './transform';
import {
  labelUnitM,
  spreadOf,
  toleranceM,
  unitsQuestion,
  type Spread,
  type UnitsQuestion,
} from './units';

const SAMPLE_ENTITIES = 1000;
const SAMPLE_SHAPES = 5000;
const STEP_MS = 10;

function* countAll(tally: Tally, entities: CadEntity[], layers: LayerTable): Work {
  for (let index = 0; index < entities.length; index++) {
    addToTally(tally, layers.named(entities[index].layer).name, entities[index].type);
    if (index % 1024 === 0) yield;
  }
}

function vertexCount(shape: Shape): number {
  if (shape.type === 'polyline') return shape.geometry.vertices.length;
  if (shape.type !== 'polygon') return 1;
  let vertices = 0;
  for (const rings of shape.geometry.parts)
    for (const ring of rings) vertices += ring.vertices.length;
  return vertices;
}

/** A rough expansion of part of the drawing, as the unit must be known before the true one. */
function* sampleSpread(
  { modelSpace, blocks }: CadDrawing,
  layers: LayerTable,
): Work<Spread | undefined> {
  const length = Math.min(modelSpace.length, SAMPLE_ENTITIES);
  const sample = Array.from(
    { length },
    (_, at) => modelSpace[Math.floor((at * modelSpace.length) / length)],
  );
  const boxes: Bounds[] = [];
  const settings = { transform: IDENTITY, tolerance: Infinity, labelUnit: 1 };
  const add = (_: CadLayer, shape: Shape): void => void boxes.push(shapeBounds(shape));
  const work = new Expansion(blocks, layers, settings, { add, skip: () => {} }).run(sample);
  while (boxes.length < SAMPLE_SHAPES && !work.next().done) yield;
  return spreadOf(boxes);
}

function readLayer(
  { name, color, lineType, off, frozen, locked }: CadLayer,
  entities: ReadEntity[],
): ReadLayer {
  const style = lineType === 'solid' ? {} : { lineType };
  return { name, color, visible: !off && !frozen, locked, style, entities };
}

/** The reading of a parsed DXF or DWG drawing. Throws a `Problem` for one past the limits. */
export async function readDrawing(
  drawing: CadDrawing,
  answers: Answers,
  pace: Pace,
): Promise<Omit<Reading, 'format' | 'badRows'>> {
  const size = { entities: 0, vertices: 0 };
  let expected = 1;
  async function paced<Result>(work: Work<Result>): Promise<Result> {
    for (let pausedAt = Date.now(); ;) {
      const step = work.next();
      if (step.done) return step.value;
      if (Math.abs(Date.now() - pausedAt) < STEP_MS) continue;
      await pace(Math.min(size.entities / expected, 1));
      pausedAt = Date.now();
    }
  }

  expected += (await paced(measureDrawing(drawing))).entities;
  const layers = new LayerTable(drawing.layers);
  const spread = await paced(sampleSpread(drawing, layers));
  const grid = drawing.geoData && georeferenceOf(drawing.geoData, answers.units);
  const units: UnitsQuestion =
    answers.units || grid
      ? { topic: 'units', value: answers.units ?? grid?.drawingUnit, settled: true }
      : unitsQuestion(drawing.unitCode, spread);
  const metresPerUnit = grid?.metresPerGridUnit ?? (units.value && DRAWING_UNITS[units.value]);
  const settings = {
    transform: grid?.transform ?? IDENTITY,
    tolerance:
      toleranceM(grid?.metresPerDrawingUnit ?? metresPerUnit ?? 1, spread) / (metresPerUnit ?? 1),
    labelUnit: labelUnitM(units.value) / (metresPerUnit ?? 1),
  };

  const [found, skipped] = [emptyTally(), emptyTally()];
  const drawn = new Map<CadLayer, ReadEntity[]>();
  const expansion = new Expansion(drawing.blocks, layers, settings, {
    add(layer, entity) {
      size.entities++;
      size.vertices += vertexCount(entity);
      checkSize(size);
      const entities = drawn.get(layer);
      if (entities) entities.push(entity);
      else drawn.set(layer, [entity]);
    },
    skip: (layer, type) => addToTally(skipped, layer.name, type),
  });
  await paced(countAll(found, drawing.modelSpace, layers));
  await paced(countAll(skipped, drawing.paperSpace, layers));
  await paced(expansion.run(drawing.modelSpace));

  return {
    epsg: grid?.epsg ?? null,
    geographic: false,
    metresPerUnit,
    layers: layers.all().flatMap((layer) => {
      const entities = drawn.get(layer);
      return entities ? readLayer(layer, entities) : [];
    }),
    found,
    skipped,
    questions: [units],
  };
}
