import type { Entity } from '@cad-gis-field/core/model';
import type { Database } from './database';
import { selectJson } from './recordTables';

/** Few and light enough to sketch at once, however large the project is. */
export function readEntitySample(database: Database, projectId: string): Promise<Entity[]> {
  return database.read((sql) =>
    selectJson(
      sql,
      `SELECT entities.data FROM layers CROSS JOIN entities ON entities.layer_id = layers.id
       WHERE layers.project_id = ? AND entities.deleted = 0 AND entities.weight <= 4 LIMIT 200`,
      [projectId],
    ),
  );
}
