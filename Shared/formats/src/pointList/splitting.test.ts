import { describe, expect, it } from 'vitest';
import { asksOf, bytesOf, entitiesOf } from '../reader/testing/read';
import { pointListReader } from '.';
import { faultsOf, pointsOf, readList } from './testing/points';

const A = ['1', 650544.828, 5237514.298, 104.215, 'WALL'];
const B = ['2', 650552.086, 5237521.011, 98.1, 'IP'];
const CLEAN = '1,650544.828,5237514.298,104.215,WALL\n2,650552.086,5237521.011,98.1,IP\n';
const HEADER = 'ID,Easting,Northing,Height,Code\n';
const european = (text, separator) => text.replaceAll(',', separator).replaceAll('.', ',');
const quoted = (text) => text.replace(/[^,\n]+/g, '"$&"');

describe.each([
  ['without a header', CLEAN],
  ['with a header', HEADER + CLEAN],
])('a list %s', (_, clean) => {
  it.each([
    ['semicolons', clean.replaceAll(',', ';')],
    ['tabs', clean.replaceAll(',', '\t')],
    ['pipes', clean.replaceAll(',', ' | ')],
    ['a Markdown table', clean.replace(/.+/g, ',$&,').replaceAll(',', '|')],
    ['runs of spaces', clean.replaceAll(',', '   ').replace(/^/gm, '  ')],
    ['tabs and spaces', clean.replace(/,(?=\d)/g, '\t').replaceAll(',', ' ')],
    ['padded cells', clean.replaceAll(',', ' ,  ')],
    ['a sep= line', `sep=~\n${clean.replaceAll(',', '~')}`],
    ['decimal commas', european(clean, ';')],
    ['decimal commas and spaces', european(clean, ' ')],
    ['quoted decimal commas', quoted(clean).replaceAll('.', ',')],
    ['quotes after spaces', quoted(clean).replaceAll(',', ', ')],
    [
      'thousands commas',
      clean
        .replace(/(\d{3})(\d{3}\.\d+)/g, '$1_$2')
        .replace(/5(\d{3}_)/g, '5_$1')
        .replace(/[\d_]+_[\d.]+/g, '"$&"')
        .replaceAll('_', ','),
    ],
    ['thousands points', european(clean, ';').replace(/\B(?=(\d{3})+,)/g, '.')],
    ['thousands spaces', european(clean, ';').replace(/\B(?=(\d{3})+,)/g, '\u00a0')],
    ['thousands apostrophes', clean.replace(/\B(?=(\d{3})+\.)/g, "'")],
    ['CR line ends', clean.replaceAll('\n', '\r')],
    ['CRLF and Ctrl-Z', `${clean.replaceAll('\n', '\r\n')}\x1a`],
    ['trailing separators', clean.replaceAll('\n', ',,\n')],
    ['an empty first column', clean.replace(/^(?=.)/gm, ',')],
    ['blank rows', `\n,,,,\n${clean.replaceAll('\n', '\n\n,,,,\n')}`],
    ['titles and a footer', `Site survey, phase 2\nDate: 05.01.2024\n\n${clean}End of list\n`],
    ['titles and spaces', `Job Mill Lane\n${clean.replaceAll(',', ' ')}Total points 2\n`],
    ['comments', `# made by hand\n${clean}// checked\n`],
    ['UTF-16', new Uint8Array(Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le'))],
  ])('reads the same with %s', async (_, file) => {
    expect(pointListReader.recognises(bytesOf(file))).toBe(true);
    const reading = await readList(file);
    expect(pointsOf(reading)).toEqual([A, B]);
    expect(reading.badRows).toEqual([]);
    expect(asksOf(reading)).toEqual(clean === CLEAN ? ['axes'] : []);
  });
});

describe('text cells', () => {
  const codesOf = async (file) => pointsOf(await readList(file)).map((point) => point[4]);

  it('keeps inch marks, and a stray quotation mark swallows no point', async () => {
    const file = '1,10.5,20.5,1.5,"OAK\n2,11.5,21.5,1.5,PIPE 6"\n3,12.5,22.5,1.5,12" RCP\n';
    expect(await codesOf(file)).toEqual(['"OAK', 'PIPE 6"', '12" RCP']);
  });

  it('keeps separators inside the last text column', async () => {
    expect(await codesOf(`${HEADER}1,10.5,20.5,1.5,Wall, north side`)).toEqual([
      'Wall, north side',
    ]);
    expect(await codesOf('1 10.5 20.5 1.5 TOP OF WALL 2\n2 11.5 21.5 1.5 IP')).toEqual([
      'TOP OF WALL 2',
      'IP',
    ]);
  });

  it('counts lines through a quoted cell that has several', async () => {
    const reading = await readList(`${HEADER}1,10.5,20.5,1.5,"a\n\nb, c"\n2,x,21.5,1.5,\n`);
    expect(pointsOf(reading)).toEqual([['1', 10.5, 20.5, 1.5, 'a\n\nb, c']]);
    expect(faultsOf(reading)).toEqual([[5, 'notNumber']]);
  });

  it('asks for the encoding of a Windows file', async () => {
    const file = new Uint8Array(
      Buffer.from('Nr;Ost;Nord;Höhe;Code\n1;1,5;2,5;3,5;Zaunstütze', 'latin1'),
    );
    const reading = await readList(file);
    expect(asksOf(reading)).toEqual(['encoding']);
    expect(pointsOf(reading)).toEqual([['1', 1.5, 2.5, 3.5, 'Zaunstütze']]);
  });
});

describe('rows parted by spaces', () => {
  const rows = `${CLEAN}${CLEAN}`.replaceAll(',', ' ');

  it.each([
    [
      'a name of two words',
      'BM 7 660000.125 5240000.250 99.5',
      ['BM 7', 660000.125, 5240000.25, 99.5, ''],
    ],
    ['no ID', '650500.125 5237500.250 99.5', [undefined, 650500.125, 5237500.25, 99.5, '']],
    [
      'no height',
      '7 650500.125 5237500.250 OLD PEG',
      ['7', 650500.125, 5237500.25, undefined, 'OLD PEG'],
    ],
    ['a round easting', '7 650500 5237500.250 99.5', ['7', 650500, 5237500.25, 99.5, '']],
    ['a decimal ID', '7.1 650500.125 5237500.250 99.5', ['7.1', 650500.125, 5237500.25, 99.5, '']],
  ])('reads a row with %s', async (_, row, point) => {
    expect(pointsOf(await readList(rows + row)).at(-1)).toEqual(point);
  });

  it('mends rows on a small local grid, but takes no word for part of a name lightly', async () => {
    const reading = await readList(
      '1 10.5 12.5 1.5\n2 -8.5 9.5 1.5\n3 4.5 -20.5 1.5\nBM 1 12.5 14.5 1.25\n5 x 40.5 1.5',
    );
    expect(pointsOf(reading).at(-1)).toEqual(['BM 1', 12.5, 14.5, 1.25, '']);
    expect(faultsOf(reading)).toEqual([[5, 'notNumber']]);
  });

  it('makes no point of a title with two numbers', async () => {
    expect(pointsOf(await readList(`Job 12 2024\n${rows}`))).toEqual([A, B, A, B]);
  });

  it('puts names of several words together', async () => {
    const reading = await readList(
      'Point ID  Northing (m)  Easting (m)  Ortho Height\nA 2.5 1.5 3.5',
    );
    expect(pointsOf(reading)).toEqual([['A', 1.5, 2.5, 3.5, '']]);
    expect(asksOf(reading)).toEqual([]);
  });

  it('reads NCN, in its fixed-width form too', async () => {
    const reading = await readList(
      '  7 420015.250 4540032.100 101.250 0 "AG AC     " "  " "      "\r\n' +
        '8/1 -20.500 31.000 0.000 3 "" "K" ""\r\n',
    );
    expect(reading.format).toBe('ncn');
    expect(asksOf(reading)).toEqual([]);
    expect(pointsOf(reading)).toEqual([
      ['7', 420015.25, 4540032.1, 101.25, 'AG AC'],
      ['8/1', -20.5, 31, 0, ''],
    ]);
    expect(entitiesOf(reading).map((e) => e.attributes)).toEqual([
      {},
      { Flag: '3', 'Text 2': 'K' },
    ]);
  });
});

describe('other files', () => {
  it.each([
    '',
    'Dear Sir,\nthe survey is done.',
    '<?xml version="1.0"?>\n<a>1.5 2.5 3.5</a>',
    '{"a": [1.5, 2.5, 3.5]}',
    '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47',
    '\0\x01 1.5 2.5',
  ])('does not recognise %j', (file) => {
    expect(pointListReader.recognises(bytesOf(file))).toBe(false);
  });

  it('recognises a header alone, and markup in a name', () => {
    for (const file of [HEADER, `${HEADER}<b>1</b>,1.5,2.5`])
      expect(pointListReader.recognises(bytesOf(file))).toBe(true);
  });

  it('refuses a file without points, a height grid, and one endless line', async () => {
    await expect(readList(HEADER)).rejects.toThrow('No rows with two coordinates');
    await expect(readList(`${'1.5 '.repeat(300)}\n`.repeat(9))).rejects.toThrow('more than 250');
    await expect(readList('1.5,'.repeat(100_000))).rejects.toThrow('endless line');
  });
});
