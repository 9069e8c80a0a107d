import { expect, test } from 'vitest';
import { decimalMarkOf, readRegisteredArea } from './registeredArea';
import { parcelFactsOf, proposeParcelFields } from './registers';

function read(attributes) {
  const samples = new Map(Object.entries(attributes).map(([name, value]) => [name, [value]]));
  const facts = parcelFactsOf(attributes, proposeParcelFields(samples), undefined);
  return facts && [facts.parcelNumber, facts.registeredAreaM2];
}

test.each([
  [
    { label: '2298', 'cp:nationalCadastralReference': 'AMR04B2298', areaValue: '222' },
    'AMR04B2298',
    222,
  ],
  [
    { flurstueckskennzeichen: '05297001600193______', amtlicheFlaeche: '684.00' },
    '05297001600193______',
    684,
  ],
  [
    { 'flurstuecksnummer.zaehler': '12', 'flurstuecksnummer.nenner': '4', Fläche: '90' },
    '12/4',
    90,
  ],
  [{ Zähler: '12', Nenner: '' }, '12', undefined],
  [
    {
      kadastraleGemeenteCode: '34',
      kadastraleGemeenteWaarde: 'Almere',
      AKRKadastraleGemeenteCodeWaarde: 'AMR04',
      sectie: 'B',
      perceelnummer: '2298',
      'kadastraleGrootte.waarde': '222',
    },
    'AMR04 B 2298',
    222,
  ],
  [
    { idDzialki: '221101_1.0001.34/6', powierzchniaEwidencyjna: '40.0935' },
    '221101_1.0001.34/6',
    400935,
  ],
  [
    { id: '75118000BJ0061', commune: '75118', section: 'BJ', numero: '61', contenance: '319' },
    '75118000BJ0061',
    319,
  ],
  [{ ID: '1', commune: '75118', section: 'BJ', numero: '61' }, '75118 BJ 61', undefined],
  [
    { OBJECTID: '1', APN: '012-345-06', Shape_Area: '99', DEEDED_ACRES: '0.25' },
    '012-345-06',
    1011.7141056,
  ],
  [{ PID: '0702824110001', Shape_Area: '99' }, '0702824110001', undefined],
  [{ Ada: '104', ParselNo: '7', Alan: '2.992,00' }, '104/7', 2992],
  [{ Ada: '', ParselNo: '7', TAPU_ALANI: '1.234.567' }, '7', 1234567],
  [{ name: '104/7' }, '104/7', undefined],
])('%j is parcel %s', (attributes, number, area) => {
  expect(read(attributes)).toEqual([number, area]);
});

test.each([{ name: 'Texas', id: '48' }, { Ada: '104', ParselNo: ' ' }, {}])(
  '%j is no parcel',
  (attributes) => {
    expect(read(attributes)).toBeUndefined();
  },
);

test.each([
  ['2,992.50', 2992.5],
  ['2 992,5', 2992.5],
  ["2'992.5", 2992.5],
  ['0.992', 0.992],
  ['0,45 ha', 4500],
  ['962 m²', 962],
  ['2.992', undefined],
  ['1.2.3', undefined],
  ['12 dönüm', undefined],
  ['-5', undefined],
  ['0', undefined],
])('the registered area %s is %s m²', (text, area) => {
  expect(readRegisteredArea(text, 'm2', undefined)).toBe(area);
});

test("a field's other values settle an ambiguous one only where they agree", () => {
  const among = (...others) => readRegisteredArea('2.992', 'm2', decimalMarkOf(others));
  expect([among('15,50'), among('15.5'), among('15,50', '15.5'), among('15')]).toEqual([
    2992,
    2.992,
    undefined,
    undefined,
  ]);
  expect(readRegisteredArea('15', undefined, undefined)).toBeUndefined();
});
