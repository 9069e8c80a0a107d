import {
  addToTally,
  emptyTally,
  limitProblem,
  LIMITS,
  type Answers,
  type BadRow,
  type ReadEntity,
  type Reading,
} from '../reader';
import { isFineValue, isValue } from './cells';
import { coordinatesOf, type Coordinates } from './coordinates';
import { isUnitsRow, namesOf, statedEpsg } from './header';
import { layoutOf, type Layout } from './layout';
import { chooseNamedColumns, namesCoordinates } from './namedColumns';
import { listProblem, reasonFor, type RowFault } from './problems';
import { isComment, SAMPLE_ROWS, SPACES, type Row, type TableOptions } from './row';
import { rowReaderFor } from './rowReader';
import { angleJoinerFor } from './spreadAngles';
import { refuseMixedZones } from './zones';

const SHOWN_CHARACTERS = 200;

/** Interprets rows of cells as points. A sample of the first rows decides how. */
export class PointTable {
  private readonly joinAngles: ((row: Row) => Row) | undefined;
  private readonly layout: Layout;
  private readonly coordinates: Coordinates;
  private readonly readCells: (cells: string[]) => ReadEntity | RowFault;
  private readonly epsg: number | null;
  private readonly zoneColumn: number;
  private readonly zones = new Set<string>();
  private readonly systems = new Set<string>();
  private readonly entities: ReadEntity[] = [];
  private readonly badRows: BadRow[] = [];

  /** The sample's rows are only looked at: `add` them too. */
  constructor(sample: Row[], options: TableOptions, answers: Answers) {
    this.joinAngles = angleJoinerFor(sample);
    this.layout = layoutOf(
      this.joinAngles ? sample.map(this.joinAngles) : sample,
      options,
      answers,
    );
    this.coordinates = coordinatesOf(this.layout, answers);
    this.readCells = rowReaderFor(this.layout, this.coordinates);
    this.zoneColumn = this.layout.geographic ? -1 : this.layout.roles.indexOf('zone');
    // A title may name the system that the points came from, or are meant for.
    const epsg = statedEpsg(sample);
    const namesDegrees = epsg !== null && epsg >= 4000 && epsg < 5000;
    this.epsg = this.layout.system.epsg ?? (namesDegrees === this.layout.geographic ? epsg : null);
  }

  add(given: Row): void {
    const row = this.joinAngles ? this.joinAngles(given) : given;
    const headerLine = this.layout.header?.line ?? 0;
    if (row.line === headerLine) return;
    const first = row.cells[0][0];
    if (row.line < headerLine || ((first === '#' || first === '/') && isComment(row.text))) {
      const fault = row.line < headerLine ? 'aboveHeader' : 'commented';
      if (row.cells.filter(isFineValue).length >= 2) this.refuse(row, fault);
      else if (row.line > headerLine) this.isRepeatedHeader(row);
      return;
    }
    const result = this.readCells(row.cells);
    if (typeof result !== 'string') {
      this.entities.push(result);
      const { crsAt } = this.layout.system;
      if (crsAt >= 0 && row.cells[crsAt]) this.systems.add(row.cells[crsAt]);
      if (this.zoneColumn >= 0) this.zones.add(row.cells[this.zoneColumn] ?? '');
    } else if (!this.isRepeatedHeader(row) && this.mayBeData(row)) {
      this.refuse(row, result);
    }
    if (this.entities.length + this.badRows.length > LIMITS.entities)
      throw limitProblem('entities');
  }

  finish(): Reading {
    const { entities, badRows, layout, coordinates } = this;
    if (entities.length === 0) {
      if (badRows.length === 0) throw listProblem('noPoints');
      const { line, text, reason } = badRows[0];
      // While the columns are in doubt, another choice may read every row.
      if (!this.columnsAreOpen)
        throw listProblem('noneReadable', { line, text, reason: reason.message });
    }
    refuseMixedZones(this.zones);
    if (this.systems.size > 1) {
      throw listProblem('mixedZones', { zones: [...this.systems].slice(0, 10).join(', ') });
    }
    const [found, skipped] = [emptyTally(), emptyTally()];
    addToTally(found, '', 'row', entities.length + badRows.length);
    if (badRows.length > 0) addToTally(skipped, '', 'row', badRows.length);
    return {
      format: 'points',
      epsg: this.epsg,
      geographic: layout.geographic,
      metresPerUnit: coordinates.metresPerUnit,
      layers: [{ name: '', entities }],
      found,
      skipped,
      badRows,
      questions: layout.questions.concat(coordinates.question() ?? []),
    };
  }

  private get columnsAreOpen(): boolean {
    return this.layout.questions.some(({ topic, settled }) => topic === 'columns' && !settled);
  }

  private refuse({ line, text }: Row, fault: RowFault): void {
    this.badRows.push({ line, text: text.slice(0, SHOWN_CHARACTERS), reason: reasonFor(fault) });
  }

  /** Throws where a later header puts the coordinates in other columns. */
  private isRepeatedHeader(row: Row): boolean {
    const { header, separator } = this.layout;
    if (!header || row.cells.some(isValue)) return false;
    const names = namesOf(row, separator);
    if (String(names) === String(header.names)) return true;
    if (names.length < header.names.length - 1 || !namesCoordinates(names)) return false;
    const placesIn = (all: string[]): string => {
      const roles = chooseNamedColumns(all, [all.map(() => '0')])?.roles;
      return String([roles?.indexOf('e'), roles?.indexOf('n')]);
    };
    if (placesIn(names) === placesIn(header.names)) return true;
    throw listProblem('headerChanges', { line: row.line });
  }

  /** Tells a damaged row from a title, a remark or a footer. */
  private mayBeData({ cells, text }: Row): boolean {
    const { roles, separator } = this.layout;
    if (cells.filter(isValue).length >= 2) return true;
    if ((text.match(/\d[.,]\d\d+(?![\d.])/g) ?? []).length >= 2) return true;
    const pair = [cells[roles.indexOf('e')] ?? '', cells[roles.indexOf('n')] ?? ''];
    if (pair.some(isFineValue)) return true;
    const started = this.layout.header !== undefined || this.entities.length > 0;
    const filled = cells.filter(Boolean);
    const startsWithId = /^\S*\d\S*$/.test(filled[0]);
    if (separator === SPACES) return started && startsWithId;
    if (!started) return pair.every((cell) => /^-?\d/.test(cell));
    return startsWithId || (pair.every(Boolean) && !isUnitsRow(cells)) || filled.some(isFineValue);
  }
}

/** Reads rows that are already split into cells, such as those recognised in a photograph. */
export function readPointRows(rows: Row[], options: TableOptions, answers: Answers): Reading {
  const filled = rows.filter(({ cells }) => cells.some(Boolean));
  const table = new PointTable(filled.slice(0, SAMPLE_ROWS), options, answers);
  for (const row of filled) table.add(row);
  return table.finish();
}
