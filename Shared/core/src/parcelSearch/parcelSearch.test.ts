import fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { highlightRanges, isOwnerField, ParcelIndex, type ParcelQuery, type SearchEntry } from '.';

const parcel = (parcelNumber: string, attributes = {}, e = 0, areaM2 = 100): SearchEntry => ({
  id: parcelNumber,
  parcelNumber,
  attributes,
  areaM2,
  bounds: [e, 0, e + 10, 10],
});
const numbered = (...numbers: string[]) => numbers.map((number) => parcel(number));
const find = (entries: SearchEntry[], text: string, query: Partial<ParcelQuery> = {}) =>
  ParcelIndex.of(entries)
    .search({ text, ...query })
    .hits.map(({ id }) => id);

describe('numbers', () => {
  test('field check 19: a short number comes first, and separators keep their place', () => {
    const hundreds = Array.from({ length: 100 }, (_, i) => String(700 + i));
    const sevens = find(numbered(...hundreds, '17', '70', '7'), '7', { limit: 200 });
    expect(sevens).toEqual(['7', '70', ...hundreds, '17']);
    const parcels = [...numbered('10/47', '104/70', '104/7', '7/104'), parcel('104/3', { a: '7' })];
    for (const text of ['104/7', '104 7', '104-7', ' 0104 / 007 ']) {
      expect(find(parcels, text)).toEqual(['104/7', '104/70']);
    }
  });

  test('padding does not matter, even half typed', () => {
    const parcels = numbered('75118000BJ0610', '75118000BJ0061', '75118000BK0061');
    expect(find(parcels, 'BJ 61')).toEqual(['75118000BJ0061', '75118000BJ0610']);
    expect(find(parcels, '75118 bj 61')[0]).toBe('75118000BJ0061');
    for (let length = 1; length <= 14; length++) {
      expect(find(parcels, '75118000BJ0061'.slice(0, length))).toContain('75118000BJ0061');
    }
  });

  const ALKIS = [
    '05123400500104000700',
    '051234005001040070__',
    '05123400500010004700',
    '05123400600104______',
  ];
  const POLISH = [
    '141201_1.0001.3/7',
    '141201_1.0001.7',
    '141201_1.0001.AR_2.10/47',
    '141201_1.0007.3',
  ];
  const APNS = ['123-456-007', '12-345-6007', '0102924110007'];

  test.each([
    [ALKIS, '104/7', [0, 1]],
    [ALKIS, '104', [3, 0, 1]],
    [ALKIS, '051234-005-00104/0007', [0, 1]],
    [ALKIS, 'Buer Flur 5 Flst. 10/47', [2]],
    [ALKIS, '0512340050010400', [0, 1]],
    [POLISH, '7', [1, 0, 3, 2]],
    [POLISH, 'dz. nr 10/47', [2]],
    [APNS, 'APN 123-456-007', [0]],
    [APNS, '#12-345-6007', [1]],
    [APNS, '123456007', [1, 0]],
    [APNS, '01-029-24-11-0007', [2]],
    [['104/7', '7/104', '10/47'], '104 ada 7 parsel', [0]],
    [['104/7', '7/104', '10/47'], '1047', []],
    [['75118000BJ0061', '75118000DZ0061'], '75118 000 BJ 61', [0]],
    [['75118000BJ0061', '75118000DZ0061'], 'section BJ n°61', [0]],
    [['75118000BJ0061', '75118000DZ0061'], 'DZ 61', [1]],
  ])('among %j, %s is read as people say it', (numbers, text, places) => {
    const parcels = numbers.map((number) => parcel(number, { gemarkung: 'Buer' }));
    expect(find(parcels, text)).toEqual(places.map((place) => numbers[place]));
  });

  test.each([
    ['104/7', ALKIS[0], '1040007'],
    ['10/47', POLISH[2], '10/47'],
    ['1234560', APNS[0], '123-456-0'],
  ])('%s is highlighted in %s', (text, number, marked) => {
    const [{ sought }] = ParcelIndex.of(numbered(number)).search({ text }).hits;
    const ranges = highlightRanges(number, sought);
    expect(ranges.map((range) => number.slice(...range))).toEqual([marked]);
  });

  test('ranks exact, prefix, part, attribute text and near miss', () => {
    const parcels = [
      parcel('1', { street: 'Mall Road' }),
      parcel('2', { street: 'Mill Lane' }),
      ...numbered('3 mill', 'mill 4', 'Mill'),
    ];
    const { hits } = ParcelIndex.of(parcels).search({ text: 'mill' });
    expect(hits.map(({ kind }) => kind)).toEqual(['exact', 'prefix', 'part', 'attribute', 'near']);
    expect(hits.map(({ id }) => id)).toEqual(['Mill', 'mill 4', '3 mill', '2', '1']);
  });

  test('ties sort by distance on request, within their rank', () => {
    const parcels = [parcel('5/1', {}, 0), parcel('5/2', {}, 90), parcel('5', {}, -500)];
    expect(find(parcels, '5', { nearestTo: [100, 0] })).toEqual(['5', '5/2', '5/1']);
  });

  for (const name of ['fr-paris18-parcels.json', 'fr-epinay-parcels.json']) {
    const file = `../shared/samples/drawings/geojson/${name}`;
    test.skipIf(!existsSync(file))(`each parcel of ${name} is first for its number`, () => {
      const parcels: SearchEntry[] = JSON.parse(readFileSync(file, 'utf8')).features.map(
        ({ properties }: { properties: { id: string } }) =>
          parcel(
            properties.id,
            Object.fromEntries(Object.entries(properties).map(([key, value]) => [key, `${value}`])),
          ),
      );
      const index = ParcelIndex.of(parcels);
      const firsts = parcels.map(({ id }) => index.search({ text: id, limit: 1 }).hits[0].id);
      expect(firsts).toEqual(parcels.map(({ id }) => id));
    });
  }
});

describe('text', () => {
  const town = [
    parcel('104/7', { locality: 'Işıklar', street: 'Mühlenbachstraße 12' }),
    parcel('12/104', { locality: 'Işıklar' }),
    parcel('3', { locality: 'İNCİRLİ', note: '50% (a_b) "old"' }),
    parcel('4', { locality: 'L’Étang', street: 'Allée Cœur 2041' }),
  ];

  test.each([
    ['isiklar', ['12/104', '104/7']],
    ['incirli', ['3']],
    ["l'etang", ['4']],
    ['STRASSE', ['104/7']],
    ['coeur', ['4']],
  ])('field check 20: %s folds', (text, ids) => expect(find(town, text)).toEqual(ids));

  test('words may match different fields, the parcel’s own number first', () => {
    expect(find(town, 'isiklar 104')).toEqual(['104/7', '12/104']);
    expect(find(town, '104/7 isiklar')).toEqual(['104/7']);
    expect(find(town, 'incirli 104')).toEqual([]);
  });

  test('forgives any one typo in a word, but not two, and no digit', () => {
    const word = 'muhlenbach';
    for (let at = 0; at < word.length; at++) {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = after.charAt(0) + word[at] + after.slice(1);
      for (const rest of [after, `x${after}`, `x${word[at]}${after}`, swapped]) {
        expect(find(town, before + rest), before + rest).toEqual(['104/7']);
      }
    }
    expect(find(town, 'mxhlenbxch')).toEqual([]);
    expect(find(town, '2042')).toEqual([]);
  });

  test('symbols are ordinary text', () => {
    for (const text of ['%', '_', '(a_b)', '"old"']) expect(find(town, text)).toEqual(['3']);
    for (const text of ['1%7', '10_', '[', '.*', '/']) expect(find(town, text)).toEqual([]);
  });

  test.each([
    ['104-7', '104/70', ['104/7']],
    ['bj 61', '75118000BJ0061', ['BJ0061']],
    ['strasse', 'Mühlenbachstraße', ['straße']],
    ['isiklr 12', 'Işıklar 12', ['Işıklar', '12']],
  ])('highlights %s in %s', (text, value, marked) => {
    const [{ sought }] = ParcelIndex.of([parcel('1', { value })]).search({ text }).hits;
    expect(highlightRanges(value, sought).map((range) => value.slice(...range))).toEqual(marked);
  });
});

describe('owners', () => {
  test.each(
    `owner OWNER_NAME OwnerNme1 OWN1 OWNNAME landowner owner.address.city parties[0].ownerName
    Eigentümer EIGENTUEMER EIG_NAME propriétaire nom_prop eigenaar Właściciel wlasciciele MALİK
    MalikAdi ad_soyad titular TAXPAYER_NM MAIL_ADDR MailingAddress mailcity
    NAME NAME1 Name_2 naam NOM Adı ASSESSEE BUYER Pächter raison_sociale`.split(/\s+/),
  )('%s names an owner', (name) => expect(isOwnerField(name)).toBe(true));

  test.each(
    'town TOWNSHIP downtown PROP_CLASS property_id SITE_ADDR Mahalle Eigenschaft name STREET_NAME MahalleAdi Ada'.split(
      ' ',
    ),
  )('%s does not', (name) => expect(isOwnerField(name)).toBe(false));

  test('a field only called a name can be released, but not an owner or a value that repeats one', () => {
    const parcels = [
      parcel('1', { NAME: 'Hill Farm', OWNER_NAME: 'Ann Quill' }),
      parcel('2', { NAME: 'Bo Marsh', OWNER_NAME: 'Bo Marsh' }),
    ];
    const found = (index) =>
      ['hill', 'quill', 'marsh'].map((text) => index.search({ text }).hits.length);
    expect(ParcelIndex.of(parcels).releasableFields()).toEqual(['NAME']);
    expect(found(ParcelIndex.of(parcels))).toEqual([0, 0, 0]);
    expect(found(ParcelIndex.of(parcels, { releasedFields: ['NAME', 'OWNER_NAME'] }))).toEqual([
      1, 0, 0,
    ]);
  });

  test('owners and marked fields are in no result or chip, even nested in a value', () => {
    const parcels = ['Ayşe', 'Ayşe', 'Bernd'].map((name, i) =>
      parcel(`${i}`, {
        owner: name,
        tenant: name,
        parties: JSON.stringify([{ eigenaar: name }]),
        description: `<td>Malik</td><td>${name}</td>`,
        name: `Lot of ${name.toUpperCase()}`,
        note: 'Eigentümerin Ann Quill',
        use: i ? 'garden' : 'yard',
      }),
    );
    const index = ParcelIndex.of(parcels, { privateFields: ['tenant'] });
    for (const text of ['ayse', 'bernd', 'berndt']) expect(index.search({ text }).hits).toEqual([]);
    expect(index.fields()).toEqual(['use']);
    expect(index.facets().map(({ field }) => field)).toEqual(['use']);
  });
});

test('a hundred sections make chips, but a hundred streets or numbers do not', () => {
  const parcels = Array.from({ length: 200 }, (_, i) => {
    const section = String.fromCharCode(65 + (i % 10), 65 + Math.floor(i / 20));
    return parcel(`p${i}`, { section, street: `${section} Road`, numero: `${i % 100}` });
  });
  expect(
    ParcelIndex.of(parcels)
      .facets()
      .map(({ field }) => field),
  ).toEqual(['section']);
});

test('filters by values, area and view', () => {
  const parcels = ['yard', 'yard', 'wood', 'lake'].map((use, i) =>
    parcel(`${i}`, { use, side: i % 2 ? 'odd' : 'even' }, i * 100, i * 10),
  );
  const values = ['yard', 'wood'].map((value) => ({ field: 'use', value }));
  expect(find(parcels, '', { values })).toEqual(['0', '1', '2']);
  expect(find(parcels, '', { values: [...values, { field: 'side', value: 'odd' }] })).toEqual([
    '1',
  ]);
  expect(find(parcels, '', { minAreaM2: 10, maxAreaM2: 20 })).toEqual(['1', '2']);
  expect(find(parcels, 'yard', { within: [105, 5, 400, 6] })).toEqual(['1']);
});

test('an updated index answers as a rebuilt one does', () => {
  const streets = ['Mill Lane', 'Mall Road', 'Orchard Road', 'Işıklar'];
  const made = (id: number, n: number): SearchEntry => ({
    ...parcel(`${n % 300}/${n % 7}`, { street: streets[n % 4], sheet: `S${n % 90}` }, n % 999, n),
    id: `p${id}`,
  });
  const edits = fc.array(fc.tuple(fc.nat(2600), fc.option(fc.nat(5000), { freq: 3 })), {
    maxLength: 40,
  });
  const queries = ['', '1', '12/5', 'mill', 'orchrd 2', 's 4'].flatMap((text): ParcelQuery[] => [
    { text, limit: 3000 },
    { text, nearestTo: [500, 0], minAreaM2: 900 },
  ]);
  const property = fc.property(fc.array(edits, { maxLength: 4 }), (batches) => {
    const truth = new Map(Array.from({ length: 2048 }, (_, id) => [id, made(id, id)]));
    const index = ParcelIndex.of([...truth.values()]);
    for (const batch of batches) {
      for (const [id, n] of batch) {
        if (n === null) truth.delete(id);
        else truth.set(id, made(id, n));
      }
      const ids = [...new Set(batch.map(([id]) => id))];
      const removed = ids.filter((id) => !truth.has(id)).map((id) => `p${id}`);
      const kept = ids.flatMap((id) => truth.get(id) ?? []);
      Array.from(index.update(kept, removed));
    }
    const rebuilt = ParcelIndex.of([...truth.values()]);
    expect(index.size).toBe(truth.size);
    expect(index.facets()).toEqual(rebuilt.facets());
    for (const query of queries) expect(index.search(query)).toEqual(rebuilt.search(query));
  });
  fc.assert(property, { seed: 5, numRuns: 15 });
});
