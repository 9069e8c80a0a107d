import type { Parcel } from '@cad-gis-field/core/model';
import type { Database } from './database';
import { selectJson } from './recordTables';

const PARCELS_PER_PAGE = 500;

/**
 * A project's parcels in the order they were made, in pages that parse between two frames. Others
 * use the database between pages, so a reader that keeps them must also hear of changes.
 */
export async function* readParcels(
  database: Database,
  projectId: string,
): AsyncGenerator<Parcel[]> {
  for (let after = 0; ;) {
    const page = await database.read((sql) =>
      selectJson<[number, Parcel]>(
        sql,
        `SELECT '[' || rowid || ',' || data || ']' AS data FROM parcels
         WHERE project_id = ? AND deleted = 0 AND rowid > ? ORDER BY rowid LIMIT ${PARCELS_PER_PAGE}`,
        [projectId, after],
      ),
    );
    if (page.length > 0) yield page.map(([, parcel]) => parcel);
    if (page.length < PARCELS_PER_PAGE) return;
    after = page[page.length - 1][0];
  }
}

export function readParcelCount(database: Database, projectId: string): Promise<number> {
  return database.read(async (sql) => {
    const [{ count }] = await sql.getAllAsync<{ count: number }>(
      'SELECT count(*) AS count FROM parcels WHERE project_id = ? AND deleted = 0',
      [projectId],
    );
    return count;
  });
}
