import { coordOf } from '@cad-gis-field/core/model';
import type { ColumnRole, ReadEntity } from '../reader';
import { alignerFor } from './alignment';
import { filledCells, isFineValue, isValue, plainText } from './cells';
import type { Coordinates } from './coordinates';
import type { Layout } from './layout';
import type { RowFault } from './problems';
import { SPACES } from './row';
import { strayFinderFor } from './strayPoints';
import { heightSystemOf } from './systemColumns';

const PLACEHOLDER = /^(-?[01]|-?9{3,})([.,](0*|9+))?$/;
const REPEATS_OF_A_PLACEHOLDER = 3;

/** Rows may have more columns than the header names or the sample shows. */
function withRoomToGrow({ roles, header }: Layout): ColumnRole[] {
  const last = roles[roles.length - 1];
  const height: ColumnRole[] = !header && last !== 'id' && !roles.includes('h') ? ['h'] : [];
  if (last === 'code' || last === 'description' || last === 'skip') return roles;
  return [...roles, ...height, roles.includes('code') ? 'description' : 'code'];
}

/** The named columns that become attributes, with a name of its own for each. */
function attributeColumns({ header, roles, system }: Layout): [number, string][] {
  const taken = new Set<string>();
  return roles.flatMap((role, index): [number, string][] => {
    const name = header?.names[index] || (role === 'zone' ? 'Zone' : '');
    if (!name || (role !== 'skip' && role !== 'zone')) return [];
    if ([system.crsAt, system.unitAt, system.heightSystemAt].includes(index)) return [];
    const unique = taken.has(name) ? `${name} ${index + 1}` : name;
    taken.add(unique);
    return [[index, unique]];
  });
}

/** Gives the function that turns the cells of one row into a point, or says why it cannot. */
export function rowReaderFor(
  layout: Layout,
  coordinates: Coordinates,
): (cells: string[]) => ReadEntity | RowFault {
  const roles = withRoomToGrow(layout);
  const align = alignerFor({ ...layout, roles });
  const [e, n, h] = (['e', 'n', 'h'] as const).map((role) => roles.indexOf(role));
  const columnsOf = (role: ColumnRole): number[] =>
    roles.flatMap((other, index) => (other === role ? [index] : []));
  const [ids, codes, descriptions] = (['id', 'code', 'description'] as const).map(columnsOf);
  const attributes = attributeColumns(layout);
  const namedSystem = layout.names[h]?.heightSystem;
  const { unitAt, heightSystemAt } = layout.system;
  const [unit] = filledCells(layout.rows, unitAt);
  const last = roles.length - 1;
  const width = layout.header ? layout.roles.length : roles.length;
  const joint =
    layout.separator === SPACES || layout.separator === '\t' ? ' ' : `${layout.separator} `;

  const isPlaceholder = (cells: string[]): boolean =>
    cells[e] === cells[n] && (cells[h] ?? cells[e]) === cells[e] && PLACEHOLDER.test(cells[e]);
  const hasPlaceholders = layout.rows.filter(isPlaceholder).length >= REPEATS_OF_A_PLACEHOLDER;
  const strayFault = strayFinderFor(
    (layout.geographic ? [] : layout.rows).flatMap((cells): [number, number][] => {
      const [east, north] = [
        coordinates.horizontal(cells[e], 'e'),
        coordinates.horizontal(cells[n], 'n'),
      ];
      return typeof east === 'number' && typeof north === 'number' ? [[east, north]] : [];
    }),
  );

  function textOf(cells: string[], columns: number[]): string {
    if (columns.length === 1) return plainText(cells[columns[0]] ?? '');
    let text = '';
    for (const column of columns) {
      if (cells[column]) text += text === '' ? cells[column] : joint + cells[column];
    }
    return plainText(text);
  }

  /** Text may hold the separator. So may a number, and then every later cell is out of place. */
  function withSurplusJoined(cells: string[]): string[] | undefined {
    if (!cells.slice(width).some(Boolean)) return cells;
    const tail = cells.slice(last).filter(Boolean);
    // The header may lack a name at its start rather than at its end.
    if (last === width && isFineValue(tail[0])) return undefined;
    if (isValue(tail[0]) && [e, n, h].some((i) => cells[i] && !isFineValue(cells[i]))) {
      return undefined;
    }
    return [...cells.slice(0, last), tail.join(joint)];
  }

  return (given) => {
    const aligned = align(given);
    if (typeof aligned === 'string') return aligned;
    const cells = aligned.length > width ? withSurplusJoined(aligned) : aligned;
    if (!cells) return 'surplus';
    if (unitAt >= 0 && cells[unitAt] && cells[unitAt] !== unit) return 'unit';
    const east = coordinates.horizontal(cells[e] ?? '', 'e');
    if (typeof east === 'string') return east;
    const north = coordinates.horizontal(cells[n] ?? '', 'n');
    if (typeof north === 'string') return north;
    const height = h < 0 ? undefined : coordinates.height(cells[h] ?? '');
    if (typeof height === 'string') return height;
    if (hasPlaceholders && isPlaceholder(cells)) return 'placeholder';
    const stray = strayFault(east, north);
    if (stray) return stray;

    const point: ReadEntity['point'] = {
      pointId: textOf(cells, ids) || undefined,
      code: textOf(cells, codes),
      description: textOf(cells, descriptions),
    };
    const heightSystem = heightSystemAt < 0 ? namedSystem : heightSystemOf(cells[heightSystemAt]);
    if (heightSystem && height !== undefined) point.heightSystem = heightSystem;
    const entity: ReadEntity = {
      type: 'point',
      geometry: { position: coordOf(east, north, height) },
      point,
    };
    if (attributes.length > 0) {
      const filled = attributes.filter(([index]) => cells[index]);
      entity.attributes = Object.fromEntries(
        filled.map(([i, name]) => [name, plainText(cells[i])]),
      );
    }
    return entity;
  };
}
