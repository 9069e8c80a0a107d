import { pointNumberOf, type Records, type Table } from '@cad-gis-field/core/editing';
import { cellOf, weightOf } from '@cad-gis-field/core/tiles';
import type { Sql } from './database';

interface TableLayout<T extends Table> {
  name: string;
  columns: string[];
  values(record: Records[T]): (string | number | null)[];
}

export const TABLES: { [T in Table]: TableLayout<T> } = {
  projects: { name: 'projects', columns: [], values: () => [] },
  layers: { name: 'layers', columns: [], values: () => [] },
  entities: {
    name: 'entities',
    columns: ['layer_id', 'cell', 'weight'],
    values: (entity) => [entity.layerId, cellOf(entity), weightOf(entity)],
  },
  points: {
    name: 'points',
    columns: ['series', 'number'],
    values: (point) => {
      const { series = null, number = null } = pointNumberOf(point.pointId) ?? {};
      return [series, number];
    },
  },
  parcels: { name: 'parcels', columns: [], values: () => [] },
  stakeoutResults: { name: 'stakeout_results', columns: [], values: () => [] },
};

/** Runs a query whose one column, `data`, is JSON. One joined text crosses the bridge far faster than rows. */
export async function selectJson<Value>(
  sql: Sql,
  query: string,
  params: (string | number)[],
): Promise<Value[]> {
  const [{ joined }] = await sql.getAllAsync<{ joined: string | null }>(
    `SELECT group_concat(data) AS joined FROM (${query})`,
    params,
  );
  return JSON.parse(`[${joined ?? ''}]`);
}

/** Tombstones included. */
export function selectById<T extends Table>(
  sql: Sql,
  table: T,
  ids: string[],
): Promise<Records[T][]> {
  const query = `SELECT data FROM json_each(?) AS wanted CROSS JOIN ${TABLES[table].name} AS stored
    ON stored.id = wanted.value`;
  return selectJson(sql, query, [JSON.stringify(ids)]);
}

/** The live records of a small table, oldest first. */
export function selectLive<T extends Table>(
  sql: Sql,
  table: T,
  projectId: string,
): Promise<Records[T][]> {
  const query = `SELECT data FROM ${TABLES[table].name}
    WHERE project_id = ? AND deleted = 0 ORDER BY rowid`;
  return selectJson(sql, query, [projectId]);
}

export async function upsertRecords<T extends Table>(
  sql: Sql,
  table: T,
  projectId: string,
  records: Records[T][],
): Promise<void> {
  const { name, columns: searchColumns, values } = TABLES[table];
  const columns = ['id', 'deleted', ...searchColumns];
  const rows = records.map((record) => [
    record.id,
    Number(record.deleted),
    ...values(record),
    record,
  ]);
  const changed = [...columns.slice(1), 'data'];
  await sql.runAsync(
    `INSERT INTO ${name} (project_id, ${columns.join()}, data)
     SELECT ?, ${columns.map((_, position) => `value ->> ${position}`).join()}, value -> ${columns.length}
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${changed.map((column) => `${column} = excluded.${column}`).join()}`,
    [projectId, JSON.stringify(rows)],
  );
}
