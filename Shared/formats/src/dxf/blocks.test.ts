import { describe, expect, it } from 'vitest';
import {
  at,
  block,
  blocks,
  dxfText,
  entities,
  entitiesOf,
  extentOf,
  furthestFrom,
  along,
  insert,
  inUnit,
  layer,
  line,
  near,
  point,
  polyline,
  read,
  readBytes,
  rectangle,
  section,
  shapesIn,
  tables,
  text,
} from './testing/dxf';

const attribute = (tag, value, ...groups) => [
  0,
  'ATTRIB',
  at(10, 1, 1),
  40,
  1,
  1,
  value,
  2,
  tag,
  groups,
];
const positions = (shapes) => shapes.map(({ geometry }) => geometry.position);
const placed = (content, ...groups) =>
  shapesIn(blocks(block('B', content)), entities(insert('B', [0, 0], groups)));

describe('blocks', () => {
  it('nest, with base points, whatever the order of sections and the case of names', async () => {
    const shapes = await shapesIn(
      entities(insert('OUTER', [100, 200, 5], 50, 90)),
      blocks(
        block('Outer', insert('inner', [10, 0], 41, 2, 42, 2)),
        block('INNER', at(10, 1, 1), point(2, 1)),
      ),
    );
    expect(positions(shapes)).toEqual([[100, 212, 5]]);
  });

  it('repeat in an array that turns but does not scale', async () => {
    const shapes = await placed(point(1, 0), 41, 3, 50, 90, 70, 2, 71, 2, 44, 10, 45, 20);
    expect(positions(shapes)).toEqual(
      [
        [0, 3],
        [0, 13],
        [-20, 3],
        [-20, 13],
      ].map((each) => near(each)),
    );
  });

  it('mirror bulges, and keep text readable', async () => {
    const [path, words] = await placed(
      [
        polyline([
          [0, 0, 1],
          [2, 0],
        ]),
        text('A'),
      ],
      41,
      -1,
    );
    expect(path.geometry.bulges).toEqual([-1, 0]);
    expect(words.geometry).toMatchObject({ rotation: 0, align: 'right', height: 2 });
  });

  it('stretch a bulge into an ellipse', async () => {
    const [{ geometry }] = await placed(
      polyline([
        [10, 0, 1],
        [-10, 0],
      ]),
      41,
      3,
    );
    const half = along((t) => [30 * Math.cos(Math.PI * t), 10 * Math.sin(Math.PI * t)]);
    expect(geometry.bulges).toBeUndefined();
    expect(furthestFrom(geometry.vertices, half)).toBeLessThanOrEqual(0.001);
  });

  it('hand down layer 0 and BYBLOCK', async () => {
    const reading = await read(
      tables(layer('Trees', 62, 3), layer('Own', 62, 5)),
      blocks(
        block('IN', point(0, 0), point(1, 0, 8, 'OWN', 62, 0, 6, 'ByBlock'), point(2, 0, 8, 'own')),
        block('OUT', insert('IN', [0, 0], 62, 0, 6, 'BYBLOCK')),
      ),
      entities(insert('OUT', [0, 0], 8, 'TREES', 62, 1, 6, 'DASHED')),
    );
    expect(
      reading.layers.map(({ name, entities }) => [name, entities.map(({ style }) => style)]),
    ).toEqual([
      ['Trees', [undefined]],
      ['Own', [{ color: '#ff0000', lineType: 'dashed' }, undefined]],
    ]);
    expect(reading.found).toEqual({ Trees: { INSERT: 1 } });
  });

  it('stay hidden when inserted on a frozen layer', async () => {
    const reading = await read(
      tables(layer('Old', 70, 1)),
      blocks(block('B', point(0, 0, 8, 'Shown'))),
      entities(insert('B', [0, 0], 8, 'Old')),
    );
    expect(reading.layers).toMatchObject([{ name: 'Old', visible: false }]);
  });

  it('count what is skipped, in blocks and in paper space', async () => {
    const reading = await read(
      blocks(
        block('B', point(0, 0), 0, 'RAY', point(1, 1, 60, 1)),
        block('*Paper_Space0', text('Sheet')),
      ),
      entities(
        insert('B', [0, 0], 70, 2, 44, 1),
        insert('MISSING', [0, 0]),
        line([0, 0], [1, 1], 67, 1),
      ),
    );
    expect(reading.found).toEqual({ 0: { INSERT: 2 } });
    expect(reading.skipped).toEqual({ 0: { RAY: 2, POINT: 2, INSERT: 1, LINE: 1, TEXT: 1 } });
    expect(entitiesOf(reading)).toHaveLength(2);
  });

  it('name an external reference, and count a clip that is not applied', async () => {
    const reading = await read(
      blocks(block('Cadastre', 70, 4), block('B', point(0, 0))),
      entities(insert('Cadastre', [0, 0]), insert('B', [0, 0])),
      section('OBJECTS', [0, 'SPATIAL_FILTER', 71, 1], [0, 'SPATIAL_FILTER', 71, 0]),
    );
    expect(reading.skipped).toEqual({
      0: { 'XREF Cadastre': 1, 'XCLIP boundary (its block comes in whole)': 1 },
    });
  });

  it('count what leaders lose, and keep the number in a balloon', async () => {
    const path = [at(10, 0, 0), at(10, 5, 5)];
    const context = [300, '{', 296, 1, at(15, 6, 5), 302, '{', 304, '{', path, 301, '}'];
    const reading = await read(
      entities(
        [0, 'LEADER', 71, 0, path],
        [0, 'LEADER', path],
        0,
        'MULTILEADER',
        context,
        302,
        'P7',
      ),
    );
    expect(reading.skipped).toEqual({ 0: { 'leader arrowhead': 2, 'MULTILEADER block': 1 } });
    expect(entitiesOf(reading).at(-1)).toMatchObject({
      text: 'P7',
      geometry: { position: [6, 5] },
    });
  });

  it('draw a dimension, without its definition points', async () => {
    const reading = await read(
      blocks(block('*D1', line([0, 5], [9, 5]), text('9.00'), point(0, 0, 8, 'Defpoints'))),
      entities(0, 'DIMENSION', 2, '*D1', at(10, 9, 5)),
    );
    expect(entitiesOf(reading)).toMatchObject([
      {
        annotation: true,
        geometry: {
          vertices: [
            [0, 5],
            [9, 5],
          ],
        },
      },
      { annotation: true, text: '9.00' },
    ]);
    expect(reading.skipped).toEqual({});
  });
});

describe('attributes', () => {
  const mark = blocks(block('MARK', 0, 'CIRCLE', at(10, 0, 0), 40, 1));
  const surveyed = (z, ...groups) =>
    entities(insert('MARK', [50, 60, z], 66, 1), groups, 0, 'SEQEND');

  it('are kept, and drawn unless invisible', async () => {
    const definition = (tag, flags) => [0, 'ATTDEF', at(10, 0, 0), 1, 'Oak', 2, tag, 70, flags];
    const shapes = await shapesIn(
      blocks(block('B', point(0, 0), definition('KIND', 2), definition('OWNER', 0))),
      entities(insert('B', [5, 5]), attribute('OWNER', 'Town'), attribute('__proto__', '3', 70, 1)),
    );
    expect(shapes.map(({ text }) => text)).toEqual([undefined, 'Oak', 'Town']);
    expect(Object.entries(shapes[0].attributes)).toEqual([
      ['OWNER', 'Town'],
      ['__proto__', '3'],
      ['KIND', 'Oak'],
    ]);
  });

  it.each(['12.5/11.9', `12'-6"`, '12.5 yd', '1,250 ft', '12.500 mm'])(
    'list the height %j as skipped',
    async (label) => {
      const reading = await read(mark, surveyed(0, attribute('PT', '7'), attribute('Z', label)));
      expect(positions(entitiesOf(reading))).toEqual([[50, 60]]);
      expect(reading.skipped).toEqual({ 0: { 'Height attribute that is not a number': 1 } });
    },
  );

  it('make a point of a survey block', async () => {
    const values = [attribute('POINT', '101'), attribute('ELEV', '12,35'), attribute('DESC', 'IP')];
    expect(await shapesIn(mark, surveyed(0, values))).toMatchObject([
      {
        type: 'point',
        geometry: { position: [50, 60, 12.35] },
        point: { pointId: '101', code: 'IP' },
      },
    ]);
  });

  it.each([
    ['the exact height over its rounded label', 6, 12.3456, '12.35', [50, 60, 12.3456]],
    ['a label in metres on a drawing in millimetres', 4, 0, '12.5', [50, 60, 12500]],
    ['a label with its unit', 6, 0, '12.5m', [50, 60, 12.5]],
    ['a label with a word and a datum', 6, 0, 'RL -1,25 m AHD', [50, 60, -1.25]],
    ['a label in millimetres', 6, 0, 'H=12500mm', [50, 60, 12.5]],
    ['a label in feet on a drawing in metres', 6, 0, "100'", [50, 60, 30.48]],
    ['a label in metres on a drawing in feet', 2, 0, '30.48 M', [50, 60, 100]],
    ['a label in the foot of the drawing', 21, 0, 'EL. 5000.25 ft', [50, 60, 5000.25]],
    ['no height where there is none', 6, 0, '', [50, 60]],
  ])('give %s', async (_, unit, z, label, position) => {
    const bytes = dxfText(
      mark,
      inUnit(unit),
      surveyed(z, attribute('Nr.', '7'), attribute('HÖHE', label)),
    );
    expect(positions(entitiesOf(await readBytes(Buffer.from(bytes))))[0]).toEqual(position);
  });

  it.each([
    ['a pile cap centred on its number', 'NO', rectangle(-2, -1, 4, 2), [-2, -1, 2, 1]],
    ['an outline that starts at its point', 'PID', rectangle(0, 0, 40, 25), [0, 0, 40, 25]],
  ])('keep the corners of %s', async (_, tag, corners, extent) => {
    const shapes = await placed([polyline(corners, 70, 1), point(0, 0)], attribute(tag, '12'));
    expect(shapes).toMatchObject([{ point: { pointId: '12' } }, { type: 'polygon' }]);
    expect(extentOf(shapes)).toEqual(extent);
  });

  it('do not hide that their block is missing', async () => {
    const reading = await read(entities(insert('GONE', [0, 0]), attribute('OWNER', 'Town')));
    expect(reading.skipped).toEqual({ 0: { INSERT: 1 } });
  });

  it('leave a bare number as a label', async () => {
    expect(await placed([], attribute('NR', '101/2'))).toMatchObject([{ text: '101/2' }]);
  });

  it('leave a numbered outline whole', async () => {
    const shapes = await placed(
      polyline(rectangle(0, 0, 40, 25), 70, 1),
      attribute('NUMBER', '12'),
    );
    expect(shapes.map(({ type }) => type)).toEqual(['polygon', 'text']);
    expect(extentOf(shapes)).toEqual([0, 0, 40, 25]);
  });
});

describe('limits', () => {
  const chain = (levels, copies = 1) =>
    blocks(
      Array.from({ length: levels }, (_, level) =>
        block(
          `B${level}`,
          level ? Array(copies).fill(insert(`B${level - 1}`, [0, 0])) : point(0, 0),
        ),
      ),
    );

  it('refuse blocks that contain themselves', async () => {
    const cycle = blocks(block('A', insert('B', [0, 0])), block('B', insert('A', [0, 0])));
    await expect(read(cycle, entities(insert('A', [0, 0])))).rejects.toThrow('"A" contains itself');
  });

  it('allow 32 levels and no more, also when the inner ones are met first', async () => {
    expect(await shapesIn(chain(32), entities(insert('B31', [0, 0])))).toHaveLength(1);
    for (const first of [[], insert('B20', [0, 0])]) {
      await expect(read(chain(33), entities(first, insert('B32', [0, 0])))).rejects.toThrow(
        '32 levels',
      );
    }
  });

  it('refuse an expansion past the entity limit', async () => {
    await expect(read(chain(30, 10), entities(insert('B29', [0, 0])))).rejects.toThrow('2 million');
    await expect(placed([], 70, 32767, 71, 32767, 44, 1, 45, 1)).rejects.toThrow('2 million');
  });

  it('refuse an expansion past the vertex limit', async () => {
    const long = polyline(Array.from({ length: 1000 }, (_, x) => [x, 0]));
    await expect(placed(long, 70, 200, 71, 200, 44, 1, 45, 1)).rejects.toThrow(
      '10 million vertices',
    );
  });

  it('skip what a scale would overflow', async () => {
    const huge = [41, 1e90, 42, 1e90];
    const nested = [0, 1, 2].map((level) =>
      block(`B${level}`, level ? insert(`B${level - 1}`, [0, 0], huge) : point(1e90, 1)),
    );
    const reading = await read(blocks(nested), entities(insert('B2', [0, 0], huge)));
    expect(reading).toMatchObject({ layers: [], skipped: { 0: { INSERT: 2 } } });
  });

  it('let a long expansion be cancelled', async () => {
    const array = insert('B', [0, 0], 70, 1400, 71, 1400, 44, 1, 45, 1);
    const bytes = Buffer.from(dxfText(blocks(block('B', point(0, 0))), entities(array)));
    const pace = async (done) => {
      if (done > 0.851) throw new Error('Cancelled');
    };
    await expect(readBytes(bytes, {}, pace)).rejects.toThrow('Cancelled');
  });
});
