import { describe, expect, it } from 'vitest';
import { asksOf } from '../reader/testing/read';
import { faultsOf, pointsOf, readList } from './testing/points';

describe('bad rows', () => {
  const good = '1,650544.828,237514.298,104.215,A\n'.repeat(3);

  describe.each(['', 'ID,E,N,H,Code\n'])('under the header %j', (header) => {
    it.each([
      ['2,,237514.298,104.215,A', 'missing'],
      ['2,,,,', 'missing'],
      ['2,6505', 'missing'],
      ['BM,,,,A', 'missing'],
      ['Total,1951634.484,712542.894,312.645,', 'summary'],
      ['2,650544.828,237514.298,(1.250),A', 'brackets'],
      ['2,65O544.828,237514.298,104.215,A', 'notNumber'],
      ['2,0x10,Infinity,104.215,A', 'notNumber'],
      ['2,#REF!,#REF!,,A', 'notNumber'],
      ['2,650544.828,237514.298,1O4.2,A', 'height'],
      ['2,6.51E+05,237514.298,104.215,A', 'rounded'],
      ['2,650.544.828,237514.298,104.215,A', 'ambiguous'],
      ['2,650544.828,237514.298,"104,215",A', 'ambiguous'],
      ['2,650544.828 ft,237514.298,104.215,A', 'unit'],
      ['2,650544,828,237514,298,104,215,A', 'surplus'],
      ['2,650,544.828,237,514.298,104.215,A', 'surplus'],
      ['650544.828,237514.298,104.215', 'shifted'],
      ['BM,2,650544.828,237514.298,104.215', 'shifted'],
      ['2;650544.828;237514.298;104.215;A', 'missing'],
      ['# 2,650544.828,237514.298,104.215,A', 'commented'],
    ])('lists %s', async (row, fault) => {
      const reading = await readList(`\n${header}${good}${row}\n${good}`);
      expect(faultsOf(reading)).toEqual([[header ? 6 : 5, fault]]);
      expect(pointsOf(reading)).toHaveLength(6);
      expect([reading.found, reading.skipped]).toEqual([{ '': { row: 7 } }, { '': { row: 1 } }]);
    });
  });

  it('lists a damaged first row rather than take it for a header', async () => {
    expect(faultsOf(await readList(`P1,65O544.828,2375I4.298,,A\n${good}`))).toEqual([
      [1, 'notNumber'],
    ]);
  });

  it('lists repeated placeholders, but keeps the origin of a local grid', async () => {
    const local = '1,44.828,14.298,4.215,A\n'.repeat(3);
    const origin = '9,0.000,0.000,0.000,A\n';
    expect((await readList(local + origin)).badRows).toEqual([]);
    expect((await readList(local + origin.repeat(3))).badRows).toHaveLength(3);
  });

  it.each([
    ['ID,E,N\n1,"1,234","5,678"', /Line 2 .* decimals or thousands/],
    ['ID;E;N;H\n1;650.544.828;237.514.298;104.215', /Line 2 .* decimals or thousands/],
    ['ID,Lat,Lon,Lat SD,Lon SD\n1,(44.7),(65.7),0.02,0.02', /Line 2 .* in brackets/],
    ['ID,E,N,H\n1,650544,828,237514,298,104,215', /Line 2 .* split at a decimal comma/],
    ['1,650544,828,237514,298,104,215', /both columns and decimals/],
  ])('names the cause where no row of %j can be read', async (file, message) => {
    await expect(readList(file)).rejects.toThrow(message);
  });
});

describe('numbers', () => {
  it.each([
    ['1;100,125;200,250;3,5', [100.125, 200.25, 3.5]],
    ['1;１００.５;200.5;1.25-', [100.5, 200.5, -1.25]],
    ['1;100,125;200,250', [100.125, 200.25, undefined]],
    ['1;1.100,125;2.200;3,5', [1100.125, 2200, 3.5]],
    ['1;−100.5;+200.5;.5', [-100.5, 200.5, 0.5]],
    ['1;100.5 m;200.5 m;N/A', [100.5, 200.5, undefined]],
    ['1;1.005000000000e+02;2.005e2;-', [100.5, 200.5, undefined]],
  ])('reads %s', async (row, values) => {
    expect(pointsOf(await readList(`ID;E;N;H\n${row}`))[0].slice(1, 4)).toEqual(values);
  });
});

describe('latitude and longitude', () => {
  const place = [expect.closeTo(-70.67125, 9), expect.closeTo(-33.4375, 9)];

  it.each([
    `A,33°26'15.0"S,70°40'16.5"W`,
    `A,"70°40'16.5""W","33°26'15.0""S"`,
    `A;S 33° 26′ 15,0″;W 70° 40′ 16,5″`,
    `A 33° 26' 15.0" S 70° 40' 16.5" W 520.5`,
    `A,33°26.25'S,70°40.275'W`,
    'A,33 26 15.0 S,70 40 16.5 W',
    'A 33 26 15.0 S 70 40 16.5 W 520.5',
    'A,33.4375,S,70.67125,W,520.5',
    'A,S33.4375,W70.67125',
    'ID,Lat,Lon\nA,-33:26:15.0,-70:40:16.5',
    'ID,Lat,Lon\nA,33d26m15.0sS,70d40m16.5sW',
    'ID,Lat deg,Lat min,Lat sec,Lon deg,Lon min,Lon sec\nA,-33,26,15.0,-70,40,16.5',
    'ID,Latitude (S),Longitude (W)\nA,33.4375,70.67125',
    'ID,Lat (deg min sec),Lon (deg min sec)\nA,-33.2615,-70.40165',
    'ID,Easting,Northing,Lat,Lon\nA,0.000,0.000,-33.4375,-70.67125',
    'ID,X,Y,Z,Lat,Lon\nA,1763500.1,-5027800.2,-3494600.3,-33.4375,-70.67125',
    'ID;Breite;Länge\nA;-33,4375;-70,67125',
    'ID,Latitude (DD.MMSS),Longitude (DD.MMSS)\nA,-33.2615,-70.40165',
  ])('reads %j without a question', async (file) => {
    const reading = await readList(file);
    expect(pointsOf(reading).map((point) => point.slice(0, 3))).toEqual([['A', ...place]]);
    expect([reading.geographic, asksOf(reading)]).toEqual([true, []]);
  });

  it('asks for the order of bare angles unless one exceeds 90°', async () => {
    expect(asksOf(await readList('A,48.987654,16.987654'))).toEqual(['axes']);
    const east = await readList('A,151.987654,-33.987654');
    expect([pointsOf(east)[0][1], asksOf(east)]).toEqual([151.987654, []]);
  });

  it('asks about packed angles only while every row could be one', async () => {
    const file = `ID,Lat,Lon\n${'A,10.3,-0.3015\n'.repeat(600)}`;
    expect(asksOf(await readList(file))).toEqual(['angles']);
    expect(asksOf(await readList(`${file}B,10.7,-0.3`))).toEqual([]);
    const packed = await readList(`${file}B,10.7,-0.3`, { angles: 'packed' });
    expect(pointsOf(packed)[0].slice(1, 3)).toEqual([expect.closeTo(-0.5 - 15 / 3600, 12), 10.5]);
    expect(faultsOf(packed)).toEqual([[602, 'packed']]);
  });

  it('lists angles that are no place', async () => {
    const reading = await readList(
      `ID,Lat,Lon\nA,48.9,16.9\nB,98.9,16.9\nC,16.9E,48.9N\nD,48°61',16.9`,
    );
    expect(faultsOf(reading)).toEqual([
      [3, 'angleRange'],
      [4, 'hemisphere'],
      [5, 'angle'],
    ]);
  });

  it('lets an answered system say whether small numbers are angles', async () => {
    const file = '1,10.125123,20.250123\n2,15.500123,28.375123';
    expect((await readList(file)).geographic).toBe(true);
    const grid = await readList(file, { epsg: 32633, axes: 'en' });
    expect([grid.geographic, asksOf(grid)]).toEqual([false, []]);
    expect((await readList('1,48.51,16.25', { epsg: 4258 })).geographic).toBe(true);
  });

  it('takes small coordinates to the millimetre for a local grid', async () => {
    expect((await readList('1,10.125,20.250\n2,15.500,28.375')).geographic).toBe(false);
  });
});

it('reads a foot mark as feet', async () => {
  const list = (mark) => `1,538542.57${mark},1455644.371${mark},681.31${mark},I\n`;
  const [marked, named] = [await readList(list("'")), await readList(list(' ft'))];
  expect(pointsOf(marked)).toEqual([['1', 538542.57, 1455644.371, 681.31, 'I']]);
  expect(marked.metresPerUnit).toBe(0.3048);
  expect(marked.questions).toEqual(
    named.questions.map((question) => expect.objectContaining({ settled: question.settled })),
  );
});
