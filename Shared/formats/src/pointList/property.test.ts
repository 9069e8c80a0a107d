import fc from 'fast-check';
import { expect, it } from 'vitest';
import { faultsOf, pointsOf, readList } from './testing/points';

const millimetres = (max) => fc.integer({ min: 0, max: max * 1000 });

const list = fc.record({
  origin: fc.constantFrom(
    [1000, 5000],
    [650_000, 237_000],
    [32_500_000, 5_400_000],
    [-745_000, -1_043_000],
  ),
  points: fc.array(
    fc.record({
      id: fc.stringMatching(/^[A-D]{0,2}[1-9]\d{0,4}$/),
      offsets: fc.tuple(millimetres(900), millimetres(900)),
      h: fc.option(millimetres(900), { nil: undefined, freq: 10 }),
      code: fc.constantFrom('', 'IP', 'TOP WALL', 'PIPE 6"', 'Grün', 'Межа'),
    }),
    { minLength: 1, maxLength: 30 },
  ),
  separator: fc.constantFrom(',', ';', '\t', '|', ' ', '   '),
  decimalComma: fc.boolean(),
  quoteAll: fc.boolean(),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  header: fc.boolean(),
  northFirst: fc.boolean(),
  title: fc.constantFrom([], ['Mill Lane survey', ''], ['# exported list']),
  damaged: fc.option(fc.nat(), { nil: undefined }),
});

it('reads a list back whichever way it is written, and names the line of a damaged row', async () => {
  await fc.assert(
    fc.asyncProperty(list, async ({ origin, points, separator, damaged, ...style }) => {
      const number = (value) =>
        value?.toFixed(3).replace('.', style.decimalComma ? ',' : '.') ?? '';
      const cell = (text) =>
        text !== '' && (style.quoteAll || (separator === ',' && text.includes(',')))
          ? `"${text.replaceAll('"', '""')}"`
          : text;
      const line = ([id, e, n, h, code]) =>
        [id, ...(style.northFirst ? [n, e] : [e, n]), h, code].map(cell).join(separator);
      const expected = points.map(({ id, offsets, h, code }) => {
        const [e, n] = offsets.map((offset, i) => Number((origin[i] + offset / 1000).toFixed(3)));
        return [id, e, n, h === undefined ? undefined : h / 1000, code];
      });
      const rows = expected.map(([id, e, n, h, code]) => [id, ...[e, n, h].map(number), code]);
      const top = [...style.title, ...(style.header ? [line(['ID', 'E', 'N', 'H', 'Code'])] : [])];
      const at = damaged === undefined || rows.length < 4 ? undefined : damaged % rows.length;
      if (at !== undefined) rows[at][1] += 'x';

      const file = [...top, ...rows.map(line)].join(style.lineEnd);
      const reading = await readList(
        file,
        style.header ? {} : { axes: style.northFirst ? 'ne' : 'en' },
      );
      expect(pointsOf(reading)).toEqual(expected.filter((_, i) => i !== at));
      expect(faultsOf(reading)).toEqual(
        at === undefined ? [] : [[top.length + at + 1, 'notNumber']],
      );
    }),
    { seed: 2264, numRuns: 400 },
  );
});
