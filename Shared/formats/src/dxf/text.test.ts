import { describe, expect, it } from 'vitest';
import {
  at,
  dxfText,
  entities,
  entitiesOf,
  header,
  layer,
  near,
  point,
  read,
  readBytes,
  shapesOf,
  tables,
  text,
} from './testing/dxf';

const declaring = (version, page) => header(9, '$ACADVER', 1, version, 9, '$DWGCODEPAGE', 3, page);
const readLatin = (groups, answers) => readBytes(Buffer.from(dxfText(groups), 'latin1'), answers);
const onLayer = (name) => entities(point(0, 0, 8, name));

describe('field check 27', () => {
  it('decodes the declared code page and Unicode escapes', async () => {
    const reading = await readLatin([
      declaring('AC1015', 'ANSI_1254'),
      entities(text('K\\U+00D6Y', 8, 'I\xdeIK')),
    ]);
    expect(reading.layers).toMatchObject([{ name: 'IŞIK', entities: [{ text: 'KÖY' }] }]);
  });
});

describe('encodings', () => {
  it.each([
    ['AC1021', 'ANSI_1251', Buffer.from('Межа').toString('latin1'), 'Межа'],
    ['AC1009', 'dos866', '\x8c\xa5\xa6\xa0', 'Межа'],
    ['AC1015', 'ANSI_932', '\x95\x5c\x93\x79', '表土'],
    ['AC1015', 'ANSI_1252', '\\M+1955C\\M+5B5D8', '表地'],
  ])('reads %s in %s', async (version, page, bytes, name) => {
    expect((await readLatin([declaring(version, page), onLayer(bytes)])).layers[0].name).toBe(name);
  });

  it('asks where no code page is declared, and takes the answer', async () => {
    const asked = await readLatin(onLayer('I\xdeIK'));
    expect(asked.questions[1]).toMatchObject({ topic: 'encoding', settled: false });
    expect((await readLatin(onLayer('I\xdeIK'), { encoding: 'windows-1254' })).layers[0].name).toBe(
      'IŞIK',
    );
  });
});

describe('text', () => {
  it.each([
    [[at(11, 5, 5)], { position: [0, 0], height: 2, rotation: 0 }],
    [
      [at(11, 5, 5), 72, 2, 73, 3, 50, -90],
      { position: [5, 5], rotation: 270, align: 'right', anchor: 'top' },
    ],
    [[at(11, 5, 5), 72, 4], { position: [5, 5], align: 'center', anchor: 'middle' }],
    [[at(11, 0, 8), 72, 5], { position: [0, 4], rotation: 90, align: 'center' }],
  ])('is placed by its alignment, %j', async (groups, geometry) => {
    expect((await shapesOf(text('A', groups)))[0].geometry).toMatchObject(geometry);
  });

  it('joins the pieces of an MTEXT with their spaces, and takes its direction', async () => {
    const groups = [
      at(10, 3, 4),
      40,
      2,
      71,
      6,
      50,
      10,
      at(11, -1, 1),
      3,
      'Mill ',
      3,
      'Lane',
      1,
      ' 12',
    ];
    expect((await shapesOf(0, 'MTEXT', groups))[0]).toMatchObject({
      text: 'Mill Lane 12',
      geometry: { position: [3, 4], rotation: near(135), align: 'right', anchor: 'middle' },
    });
  });

  it("ignores an MTEXT's column settings, which reuse its codes", async () => {
    const [shape] = await shapesOf(
      0,
      'MTEXT',
      at(10, 3, 4),
      1,
      'A',
      101,
      'Embedded Object',
      at(11, 3, 4),
    );
    expect(shape.geometry.rotation).toBe(0);
  });

  it('comes with a multileader, beside its lines', async () => {
    const content = [300, 'CONTEXT_DATA{', 41, 2, 304, 'Well', at(12, 8, 6)];
    const branch = [
      302,
      'LEADER{',
      at(10, 5, 5),
      at(11, 1, 0),
      40,
      2,
      304,
      'LEADER_LINE{',
      at(10, 0, 0),
      305,
      '}',
      303,
      '}',
    ];
    expect(await shapesOf(0, 'MULTILEADER', content, branch, 301, '}', at(10, 1, 1))).toMatchObject(
      [
        {
          annotation: true,
          geometry: {
            vertices: [
              [0, 0],
              [5, 5],
            ],
          },
        },
        {
          geometry: {
            vertices: [
              [5, 5],
              [7, 5, 0],
            ],
          },
        },
        { text: 'Well', geometry: { position: [8, 6], height: 2 } },
      ],
    );
  });
});

describe('layers', () => {
  it('keep their colour, line type and states', async () => {
    const names = ['Off', 'Frozen', 'Locked', '__proto__'];
    const reading = await read(
      tables(0, 'LTYPE', 2, 'Fence', 49, 0.5, 49, -0.2, 49, 0, 49, -0.2),
      tables(
        layer('Off', 62, -1),
        layer('Frozen', 70, 1, 62, 7),
        layer('Locked', 70, 6, 62, 1, 420, 0x00a0ff, 6, 'FENCE'),
        layer('Unused'),
      ),
      entities(names.map((name) => point(0, 0, 8, name, 62, 256))),
    );
    expect(reading.layers).toMatchObject([
      { name: 'Off', color: '#ff0000', visible: false, locked: false },
      { name: 'Frozen', color: '#ffffff', visible: false },
      {
        name: 'Locked',
        color: '#00a0ff',
        visible: true,
        locked: true,
        style: { lineType: 'dashdot' },
      },
      { name: '__proto__', visible: true },
    ]);
    expect(Object.keys(reading.found)).toEqual(names);
    expect(entitiesOf(reading).some(({ style }) => style)).toBe(false);
  });
});
