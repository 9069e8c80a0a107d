import { editProblem, type Records, type Table } from '@cad-gis-field/core/editing';
import type { Sql } from './database';
import { rowOf, selectById, writeRows } from './recordTables';

const CHARACTERS_PER_WRITE = 1_000_000;

/** Writes a change's records. SQLite stores one lot of new ones while the next is being made. */
export class RecordWriter {
  private waiting = new Map<Table, string[]>();
  private characters = 0;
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
      await writer.send();
    } finally {
      await writer.writing;
    }
  }

  /** Where an id is taken, this or a later call rejects. */
  async add<T extends Table>(table: T, records: Records[T][]): Promise<void> {
    const rows = this.waiting.get(table) ?? [];
    this.waiting.set(table, rows);
    for (const record of records) {
      const row = rowOf(table, record);
      rows.push(row);
      this.characters += row.length;
    }
    if (this.characters >= CHARACTERS_PER_WRITE) await this.send();
  }

  async stored<T extends Table>(table: T, ids: string[]): Promise<Records[T][]> {
    await this.drain();
    return selectById(this.sql, table, ids);
  }

  async replace<T extends Table>(table: T, records: Records[T][]): Promise<void> {
    await this.drain();
    const rows = records.map((record) => rowOf(table, record));
    await writeRows(this.sql, table, this.projectId, rows, 'replace');
  }

  private async drain(): Promise<void> {
    await this.send();
    await this.writing;
  }

  /** Starts on what is waiting, once the write before it has succeeded. */
  private async send(): Promise<void> {
    await this.writing;
    this.writing = this.insert(this.waiting);
    // Its failure is reported by whichever call waits for it next.
    this.writing.catch(() => undefined);
    this.waiting = new Map();
    this.characters = 0;
  }

  private async insert(lot: Map<Table, string[]>): Promise<void> {
    for (const [table, rows] of lot) {
      const written = await writeRows(this.sql, table, this.projectId, rows, 'keep');
      if (written < rows.length) throw editProblem('stale');
    }
  }
}
