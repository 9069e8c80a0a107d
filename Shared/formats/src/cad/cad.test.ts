import DxfParser from 'dxf-parser';
import { describe, expect, it } from 'vitest';
import { indexedColor, lineTypeOfPattern, plainParagraphs, plainText, trueColor } from '.';

describe('text codes', () => {
  it.each([
    ['%%u45%%d%%U %%p0.5 %%c20 100%%% %%065', '45° ±0.5 Ø20 100% A'],
    ['C:\\Plans {a} m^2 x^ y', 'C:\\Plans {a} m^2 x^y'],
  ])('reads the line %s', (coded, plain) => expect(plainText(coded)).toBe(plain));

  it.each([
    ['{\\fArial|b1|i0;\\C1;\\H2.5x;Lot\\~7}\\P\\pxqc;\\LNorth\\l', 'Lot 7\nNorth'],
    ['1\\S1/2;" and 12 m\\S2^ ;', '1 1/2" and 12 m2'],
    ['\\{a\\} \\\\U+0041 \\U+0151 \\U+007B', '{a} \\U+0041 ő {'],
    ['\\A1;12.50', '12.50'],
    ['A\\pB', 'A\\pB'],
  ])('reads the paragraphs %s', (coded, plain) => expect(plainParagraphs(coded)).toBe(plain));
});

describe('appearance', () => {
  it("has dxf-parser's colour index, to within its rounding", () => {
    const points = Array.from({ length: 255 }, (_, at) => `0\nPOINT\n62\n${at + 1}\n`).join('');
    const { entities } = new DxfParser().parseSync(
      `0\nSECTION\n2\nENTITIES\n${points}0\nENDSEC\n0\nEOF`,
    );
    const channels = (color) => [...Buffer.from(color.slice(1), 'hex')];
    expect(entities).toHaveLength(255);
    for (const { colorIndex, color } of entities) {
      const ours = channels(indexedColor(colorIndex));
      const gaps = channels(trueColor(color)).map((value, at) => Math.abs(value - ours[at]));
      expect(Math.max(...gaps), `${colorIndex}`).toBeLessThanOrEqual(1);
    }
  });

  it.each([
    [[], 'solid'],
    [[0.5, -0.25], 'dashed'],
    [[0, -0.25], 'dotted'],
    [[1.25, -0.25, 0.25, -0.25], 'dashdot'],
  ])('reads the pattern %j as %s', (pattern, type) =>
    expect(lineTypeOfPattern(pattern)).toBe(type),
  );
});
