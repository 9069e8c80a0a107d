import type { Edit, Unstamped } from '@cad-gis-field/core/editing';
import type { Entity } from '@cad-gis-field/core/model';
import { cellOf, firstAtLeast } from '@cad-gis-field/core/tiles';
import type { Sql } from './database';

/** The `format` of a tile whose records have changed. Any format but today's is packed again. */
export const DIRTY = 0;

/** Few enough to look up without a visible pause. */
const CELLS_PER_MARKING = 10_000;

interface CellChanges {
  left: number[];
  entered: number[];
}

export async function selectEntityCounts(
  sql: Sql,
  projectId: string,
): Promise<Map<string, number>> {
  const rows = await sql.getAllAsync<{ layerId: string; count: number }>(
    `SELECT layer_id AS layerId, sum(entity_count) AS count FROM tiles
     WHERE project_id = ? GROUP BY layer_id`,
    [projectId],
  );
  return new Map(rows.map(({ layerId, count }) => [layerId, count]));
}

async function markCells(
  sql: Sql,
  layerId: string,
  cells: number[],
  change: 1 | -1,
): Promise<void> {
  const lowest = cells.reduce((a, b) => Math.min(a, b));
  const highest = cells.reduce((a, b) => Math.max(a, b));
  const tiles = await sql.getAllAsync<{ id: number; firstCell: number }>(
    `SELECT id, first_cell AS firstCell FROM tiles WHERE layer_id = ? AND first_cell BETWEEN
       (SELECT max(first_cell) FROM tiles WHERE layer_id = ? AND first_cell <= ?) AND ?
     ORDER BY first_cell`,
    [layerId, layerId, lowest, highest],
  );
  const firstCells = tiles.map((tile) => tile.firstCell);
  const growth = new Map<number, number>();
  for (const cell of cells) {
    const { id } = tiles[firstAtLeast(firstCells, cell + 1) - 1];
    growth.set(id, (growth.get(id) ?? 0) + change);
  }
  await sql.runAsync(
    `UPDATE tiles SET format = ${DIRTY}, entity_count = entity_count + (changed.value ->> 1)
     FROM json_each(?) AS changed WHERE tiles.id = changed.value ->> 0`,
    [JSON.stringify([...growth])],
  );
}

/** Collects the places that a change touches, old and new, and marks their tiles. */
export class DirtyTiles {
  private readonly byLayer = new Map<string, CellChanges>();
  private readonly relabelledLayerIds: string[] = [];

  note(edit: Edit): void {
    if (edit.table === 'entities') {
      if (edit.before) this.noteEntity(edit.before, 'left');
      this.noteEntity(edit.after, 'entered');
    } else if (edit.table === 'layers') {
      const relabelled = edit.before?.style.labelAttribute !== edit.after.style.labelAttribute;
      if (relabelled) this.relabelledLayerIds.push(edit.after.id);
    }
  }

  async mark(sql: Sql, projectId: string): Promise<void> {
    for (const [layerId, { left, entered }] of this.byLayer) {
      // A layer starts as one tile over every cell, and splits as it fills.
      await sql.runAsync(
        `INSERT OR IGNORE INTO tiles (project_id, layer_id, first_cell, entity_count, format)
         VALUES (?, ?, 0, 0, ${DIRTY})`,
        [projectId, layerId],
      );
      for (const [cells, change] of [
        [left, -1],
        [entered, 1],
      ] as const) {
        for (let start = 0; start < cells.length; start += CELLS_PER_MARKING) {
          await markCells(sql, layerId, cells.slice(start, start + CELLS_PER_MARKING), change);
        }
      }
    }
    for (const layerId of this.relabelledLayerIds) {
      await sql.runAsync(`UPDATE tiles SET format = ${DIRTY} WHERE layer_id = ?`, [layerId]);
    }
  }

  private noteEntity(entity: Unstamped<Entity>, side: keyof CellChanges): void {
    if (entity.deleted) return;
    let changes = this.byLayer.get(entity.layerId);
    if (!changes) this.byLayer.set(entity.layerId, (changes = { left: [], entered: [] }));
    changes[side].push(cellOf(entity));
  }
}
