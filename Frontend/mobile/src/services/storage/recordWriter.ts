import { editProblem, type Records, type Table } from '@cad-gis-field/core/editing';
import type { Sql } from './database';
import { insertQuery, rowOf, selectById } from './recordTables';

const CHARACTERS_PER_WRITE = 1_000_000;

/** Writes a change's records. SQLite stores one lot of new ones while the next is being made. */
export class RecordWriter {
  private readonly waiting = new Map<Table, { rows: string[]; characters: number }>();
  private writing: Promise<void> = Promise.resolve();

  private constructor(
    private readonly sql: Sql,
    private readonly projectId: string,
  ) {}

  /** Never settles with a write under way, which would land after the rollback, and stay. */
  static async during(
    sql: Sql,
    projectId: string,
    work: (writer: RecordWriter) => Promise<void>,
  ): Promise<void> {
    const writer = new RecordWriter(sql, projectId);
    try {
      await work(writer);
      await writer.drain();
    } finally {
      await writer.writing;
    }
  }

  /** Where an id is taken, this or a later call rejects. */
  async add<T extends Table>(table: T, records: Records[T][]): Promise<void> {
    const lot = this.waiting.get(table) ?? { rows: [], characters: 0 };
    this.waiting.set(table, lot);
    for (const record of records) {
      const row = rowOf(table, record);
      lot.rows.push(row);
      lot.characters += row.length;
    }
    if (lot.characters >= CHARACTERS_PER_WRITE) await this.send(table, lot.rows);
  }

  async stored<T extends Table>(table: T, ids: string[]): Promise<Records[T][]> {
    await this.drain();
    return selectById(this.sql, table, ids);
  }

  async replace<T extends Table>(table: T, records: Records[T][]): Promise<void> {
    await this.drain();
    const rows = records.map((record) => rowOf(table, record));
    await this.sql.runAsync(insertQuery(table, 'replace'), this.paramsOf(rows));
  }

  private async drain(): Promise<void> {
    for (const [table, { rows }] of this.waiting) await this.send(table, rows);
    await this.writing;
  }

  /** Resolves once SQLite has the rows in hand, which is after the write before has succeeded. */
  private async send(table: Table, rows: string[]): Promise<void> {
    this.waiting.delete(table);
    await this.writing;
    const statement = await this.sql.prepareAsync(insertQuery(table, 'keep'));
    this.writing = statement
      .executeAsync(this.paramsOf(rows))
      .finally(() => statement.finalizeAsync())
      .then(({ changes }) => {
        if (changes < rows.length) throw editProblem('stale');
      });
    // Its failure is reported by whichever call waits for it next.
    this.writing.catch(() => undefined);
  }

  private paramsOf(rows: string[]): string[] {
    return [this.projectId, `{${rows.join()}}`];
  }
}
