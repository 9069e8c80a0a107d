import {
  boundsCentre,
  distanceBetween,
  emptyBounds,
  includeShape,
  isEmptyBounds,
  samePlace,
} from '@cad-gis-field/core/geometry';
import { coordOf, type Coord } from '@cad-gis-field/core/model';
import { foldText } from '@cad-gis-field/core/values';
import type { ReadEntity } from '../reader';
import type { CadAttribute, CadBlock, CadEntity } from './drawing';
import { parseHeightLabel } from './heightLabel';
import { drawFigure } from './shapes';
import { IDENTITY } from './transform';

type Field = 'pointId' | 'number' | 'height' | 'code' | 'description';

/** Tags as survey programs write them, without accents or punctuation. */
const TAG_PATTERNS: [Field, RegExp][] = [
  [
    'pointId',
    /^(point|pnt|pt|punkt|pkt|punto|pto|ponto|pont|punt|nokta|bod)(id|no|nr|num|number|nummer|name|szam|adi)?$/,
  ],
  ['pointId', /^(p(id|no|nr|num)|(n|no|nr|num|numero|id)(point|pt|punto|pkt|punktu)|matricule)$/],
  // Doors, rooms and sheets have these too.
  ['number', /^(id|no|nr|num|number|nummer|numero|numer|name|mat|cislo)$/],
  [
    'height',
    /^(point|pt|punkt)?(z|h|elev|elevation|height|level|rl|alt|altitude|hohe|hoehe|cota|quota|kot|hoogte)$/,
  ],
  ['code', /^(point|pt|punkt)?(code|cod|kod|kode|codigo|codice)$/],
  ['description', /^(point|pt)?(desc|descr|description|descripcion|beschreibung)$/],
];
const MOST_MARK_PARTS = 200;
/** How far a height's label may be from the height itself, through rounding. */
const LABEL_ROUNDING = 0.051;

function fieldOfTag(tag: string): Field | undefined {
  const word = foldText(tag).replace(/[^a-z]/g, '');
  return TAG_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

/** Whether the block is a symbol centred on its insertion point, and so holds no place but that. */
function isMark({ entities, base }: CadBlock): boolean {
  if (entities.length > MOST_MARK_PARTS) return false;
  const bounds = emptyBounds();
  for (const { figure, plane = IDENTITY } of entities) {
    if (!figure || figure.kind === 'text') continue;
    if (figure.kind === 'insert') return false;
    const work = drawFigure(figure, plane, Infinity, (shape) => includeShape(bounds, shape));
    for (let steps = 0; !work.next().done; steps++) if (steps > MOST_MARK_PARTS) return false;
  }
  // With nothing drawn but its number, it is a label.
  if (isEmptyBounds(bounds)) return false;
  const size = Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
  return distanceBetween(boundsCentre(bounds), base) <= size / 4;
}

/** A POINT on the base point is the survey point itself. */
const apartFromPoint = ({ entities, base }: CadBlock): CadEntity[] =>
  entities.filter(({ figure }) => figure?.kind !== 'point' || !samePlace(figure.position, base));

export interface SurveyedInsert {
  point: ReadEntity;
  /** The block's entities that come in as well, since they may be more than the point's symbol. */
  beside: CadEntity[];
  /** Its height attribute has digits, but is no number that can be relied on. */
  hasUnreadHeight: boolean;
}

/** Tells the blocks that stand for survey points by their attributes. */
export class SurveyBlocks {
  private readonly fields = new Map<string, Field | undefined>();
  private readonly marks = new Map<CadBlock, boolean>();

  /** `labelUnit` is the unit that heights are labelled in, in the unit of the positions. */
  constructor(
    private readonly labelUnit: number,
    private readonly labelUnitM: number,
  ) {}

  /** The point that an insert at `position` stands for, if it stands for one. */
  pointOf(
    attributes: CadAttribute[],
    block: CadBlock | undefined,
    position: Coord,
  ): SurveyedInsert | undefined {
    const values: Partial<Record<Field, string>> = {};
    for (const { tag, value } of attributes) {
      if (!this.fields.has(tag)) this.fields.set(tag, fieldOfTag(tag));
      const field = this.fields.get(tag);
      if (field && value !== '') values[field] ??= value;
    }
    const pointId =
      values.pointId ?? (values.number && this.isMark(block) ? values.number : undefined);
    if (pointId === undefined) return undefined;
    const { description, code = description } = values;
    const label = parseHeightLabel(values.height ?? '', this.labelUnitM);
    const height = this.heightOf(position[2], label);
    const point: ReadEntity = {
      type: 'point',
      geometry: { position: coordOf(position[0], position[1], height) },
      point: { pointId, ...(code && { code }), ...(values.code && description && { description }) },
    };
    // A pile cap with a number is centred too, and it is the corners that get staked out.
    const isSymbol = values.pointId !== undefined && this.isMark(block);
    const hasUnreadHeight = label === undefined && /\d/.test(values.height ?? '');
    return { point, beside: block && !isSymbol ? apartFromPoint(block) : [], hasUnreadHeight };
  }

  /** Survey blocks often lie at 0 with their height in a label, but the label is rounded. */
  private heightOf(placed: number | undefined, label: number | undefined): number | undefined {
    if (label === undefined) return placed || undefined;
    const agrees = placed && Math.abs(placed / this.labelUnit - label) < LABEL_ROUNDING;
    return agrees || label === 0 ? placed || 0 : label * this.labelUnit;
  }

  private isMark(block: CadBlock | undefined): boolean {
    if (block && !this.marks.has(block)) this.marks.set(block, isMark(block));
    return !block || this.marks.get(block) === true;
  }
}
