import type { ImportJob } from '@cad-gis-field/core/model';
import type { Database, Sql } from './database';
import { selectJson } from './recordTables';

export async function upsertImportJob(sql: Sql, job: ImportJob): Promise<void> {
  await sql.runAsync('REPLACE INTO import_jobs VALUES (?, ?, ?)', [
    job.id,
    job.projectId ?? null,
    JSON.stringify(job),
  ]);
}

export const writeImportJob = (database: Database, job: ImportJob): Promise<void> =>
  database.write((sql) => upsertImportJob(sql, job));

/** The newest first. */
export const readImportJobs = (database: Database, limit: number): Promise<ImportJob[]> =>
  database.read((sql) =>
    selectJson(sql, 'SELECT data FROM import_jobs ORDER BY rowid DESC LIMIT ?', [limit]),
  );
