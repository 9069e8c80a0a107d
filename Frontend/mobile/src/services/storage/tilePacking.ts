import type { Feature } from '@cad-gis-field/core/editing';
import type { Bounds } from '@cad-gis-field/core/geometry';
import {
  CELL_COUNT,
  packTile,
  splitRun,
  TILE_FORMAT,
  type PackedTile,
} from '@cad-gis-field/core/tiles';
import type { Sql } from './database';
import { DIRTY } from './dirtyTiles';
import { FEATURE_JSON } from './features';
import { selectJson } from './recordTables';

/** A tile covers its layer's cells from `firstCell` up to the next tile's. */
export interface DirtyTile {
  id: number;
  layerId: string;
  firstCell: number;
  endCell: number;
  labelAttribute: string | null;
}

export interface TileListing {
  id: number;
  layerId: string;
  entityCount: number;
  /** Null for a tile that has been emptied. */
  bounds: Bounds | null;
}

const OUTDATED = `project_id = ? AND (format < ${TILE_FORMAT} OR format > ${TILE_FORMAT})`;
const IN_RUN = 'layer_id = ? AND cell >= ? AND cell < ? AND entities.deleted = 0';

export function selectDirtyTiles(sql: Sql, projectId: string, limit: number): Promise<DirtyTile[]> {
  return sql.getAllAsync(
    `SELECT id, layer_id AS layerId, first_cell AS firstCell,
       coalesce((SELECT min(first_cell) FROM tiles AS later
         WHERE later.layer_id = tiles.layer_id AND later.first_cell > tiles.first_cell),
         ${CELL_COUNT}.0) AS endCell,
       (SELECT data ->> '$.style.labelAttribute' FROM layers WHERE layers.id = layer_id)
         AS labelAttribute
     FROM tiles WHERE ${OUTDATED} LIMIT ?`,
    [projectId, limit],
  );
}

export async function countUnpackedEntities(sql: Sql, projectId: string): Promise<number> {
  const [{ count }] = await sql.getAllAsync<{ count: number }>(
    `SELECT total(entity_count) AS count FROM tiles WHERE ${OUTDATED}`,
    [projectId],
  );
  return count;
}

export function selectTileListings(sql: Sql, projectId: string): Promise<TileListing[]> {
  return selectJson(
    sql,
    `SELECT json_object('id', id, 'layerId', layer_id, 'entityCount', entity_count,
       'bounds', json(bounds)) AS data
     FROM tiles WHERE project_id = ? AND format = ${TILE_FORMAT}`,
    [projectId],
  );
}

/** Leaves the tile its first piece, adds the others as dirty tiles, and gives its new end. */
async function splitIfHeavy(sql: Sql, projectId: string, tile: DirtyTile): Promise<number> {
  const [run] = await sql.getAllAsync<{ cells: string | null; weights: string | null }>(
    `SELECT group_concat(cell) AS cells, group_concat(weight) AS weights
     FROM (SELECT cell, weight FROM entities WHERE ${IN_RUN} ORDER BY cell)`,
    [tile.layerId, tile.firstCell, tile.endCell],
  );
  const numbers = (list: string | null): number[] => JSON.parse(`[${list ?? ''}]`);
  const [, ...others] = splitRun(tile.firstCell, numbers(run.cells), numbers(run.weights));
  if (others.length === 0) return tile.endCell;
  await sql.runAsync(
    `INSERT INTO tiles (project_id, layer_id, first_cell, entity_count, format)
     SELECT ?, ?, value ->> 'firstCell', value ->> 'count', ${DIRTY} FROM json_each(?)`,
    [projectId, tile.layerId, JSON.stringify(others)],
  );
  return others[0].firstCell;
}

/** Packs a tile again from its records, and stores it. */
export async function repackTile(
  sql: Sql,
  projectId: string,
  tile: DirtyTile,
): Promise<{ listing: TileListing; packed?: PackedTile }> {
  const { id, layerId, firstCell, labelAttribute } = tile;
  const endCell = await splitIfHeavy(sql, projectId, tile);
  const features = await selectJson<Feature>(sql, `${FEATURE_JSON} WHERE ${IN_RUN}`, [
    layerId,
    firstCell,
    endCell,
  ]);
  const packed = features.length > 0 ? packTile(features, labelAttribute ?? undefined) : undefined;
  const bounds = packed?.bounds ?? null;
  await sql.runAsync(
    `UPDATE tiles SET format = ${TILE_FORMAT}, entity_count = ?, bounds = ? WHERE id = ?`,
    [features.length, JSON.stringify(bounds), id],
  );
  if (packed) {
    await sql.runAsync('REPLACE INTO tile_contents VALUES (?, ?, ?)', [
      id,
      packed.geometry,
      packed.details,
    ]);
  } else {
    await sql.runAsync('DELETE FROM tile_contents WHERE id = ?', [id]);
  }
  return { listing: { id, layerId, entityCount: features.length, bounds }, packed };
}
