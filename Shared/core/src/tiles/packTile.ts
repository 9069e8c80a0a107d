import Flatbush from 'flatbush';
import type { Feature } from '../editing';
import { boundsOfCoords, outlinesOf, shapeBounds, verticesOf, type Bounds } from '../geometry';
import type { Path, Shape } from '../model';
import { packLattice } from './lattice';
import { KIND, writeArrays } from './layout';
import { textCorners } from './textBox';
import type { EntityDetails, PackedTile, TileStyle } from './tile';

function pathsOf(shape: Shape): Path[] {
  const outlines = shape.type === 'circle' ? [] : outlinesOf(shape);
  return outlines.length > 0 ? outlines : [{ vertices: verticesOf(shape) }];
}

function sizeOf(shape: Shape): number {
  if (shape.type === 'circle') return shape.geometry.radius;
  return shape.type === 'text' ? shape.geometry.height : 0;
}

function detailsOf(
  { entity, point, parcel }: Feature,
  labelAttribute: string | undefined,
): EntityDetails {
  const { id, attributes } = entity;
  if (entity.type === 'text') {
    const { rotation, align, anchor } = entity.geometry;
    return { id, text: entity.text, rotation, align, anchor };
  }
  const labelled = labelAttribute !== undefined && Object.hasOwn(attributes, labelAttribute);
  const attribute = labelled ? attributes[labelAttribute] : undefined;
  if (entity.type === 'arc') return { id, attribute, through: entity.geometry.through };
  if (parcel) return { id, parcelNumber: parcel.parcelNumber, attribute };
  return { id, pointId: point?.pointId, code: point?.code || undefined, attribute };
}

/** Packs one or more features of a layer, whose labels may come from `labelAttribute`. */
export function packTile(features: Feature[], labelAttribute?: string): PackedTile {
  const coords: number[] = [];
  const heights: number[] = [];
  const bulges: number[] = [];
  const firstPath = [0];
  const firstVertex = [0];
  const boxes: Bounds[] = [];
  const styles = new Map<string, number>();
  const index = new Flatbush(features.length);

  const styleIndexes = features.map(({ entity }) => {
    for (const { vertices, bulges: pathBulges } of pathsOf(entity)) {
      for (let i = 0; i < vertices.length; i++) {
        coords.push(vertices[i][0], vertices[i][1]);
        heights.push(vertices[i][2] ?? NaN);
        bulges.push(pathBulges?.[i] ?? 0);
      }
      firstVertex.push(heights.length);
    }
    firstPath.push(firstVertex.length - 1);
    const box = entity.type === 'text' ? boundsOfCoords(textCorners(entity)) : shapeBounds(entity);
    index.add(box[0], box[1], box[2], box[3]);
    boxes.push(box);

    const style: TileStyle =
      entity.type === 'symbol' ? { ...entity.style, symbolId: entity.symbolId } : entity.style;
    const styleJson = JSON.stringify(style);
    if (!styles.has(styleJson)) styles.set(styleJson, styles.size);
    return styles.get(styleJson) as number;
  });
  index.finish();

  const texts = [`[${[...styles.keys()].join()}]`];
  const firstDetail = [texts[0].length];
  features.forEach((feature, position) => {
    texts.push(JSON.stringify(detailsOf(feature, labelAttribute)));
    firstDetail.push(firstDetail[position] + texts[position + 1].length);
  });

  const sizes = features.map(({ entity }) => sizeOf(entity));
  const bounds: Bounds = [index.minX, index.minY, index.maxX, index.maxY];
  const geometry = writeArrays({
    coords,
    heights: heights.every(Number.isNaN) ? [] : heights,
    bulges: bulges.some(Boolean) ? bulges : [],
    sizes: sizes.some(Boolean) ? sizes : [],
    index: new Uint8Array(index.data as ArrayBuffer),
    firstPath,
    firstVertex,
    firstDetail,
    styleIndexes,
    kinds: features.map(({ entity }) => KIND[entity.type]),
    ...packLattice(boxes, bounds),
  });
  return { geometry, details: texts.join(''), bounds };
}
