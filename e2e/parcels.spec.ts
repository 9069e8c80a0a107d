import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expectAccessible } from './support/accessibility';
import { canvas } from './support/drawing';
import { expect, test } from './support/fixtures';
import { importProject } from './support/import';
import { standAt, storeTarget } from './support/position';
import { button, createProject, field } from './support/projects';

const MAKE_TOWN = fileURLToPath(new URL('../bench/make-town.mjs', import.meta.url));
const [E, N] = [412000, 5654000];

const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });
const cards = (page: Page) => page.getByRole('button').filter({ hasText: /m²/, visible: true });
const card = (page: Page, number: string) =>
  cards(page).filter({ has: page.getByText(number, { exact: true }) });
const chip = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });
const search = (page: Page, words: string) => field(page, 'Number, street or place').fill(words);
const tab = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function importTown(page: Page) {
  const folder = test.info().outputPath('town');
  execFileSync(process.execPath, [MAKE_TOWN, '--parcels', '300', '--out', folder]);
  await importProject(page, `${folder}/parcels.geojson`, { name: 'Mill Lane' });
  await page.context().setOffline(true);
  await button(page, 'Parcel search').click();
  await expect(text(page, 'Mill Lane · 300 parcels')).toBeVisible();
  return JSON.parse(readFileSync(`${folder}/parcels.geojson`, 'utf8')).features;
}

const ring = (e: number, n: number, width: number, height: number) =>
  [
    [e, n],
    [e + width, n],
    [e + width, n + height],
    [e, n + height],
    [e, n],
  ].map(([east, north]) => [E + east, N + north]);

async function importLots(page: Page) {
  const lot = (parcelNumber: string, rings: number[][][], properties: object) => ({
    type: 'Feature',
    properties: { parcelNumber, owner: 'Ada Quill', tenant: 'Bo Marsh', ...properties },
    geometry: { type: 'Polygon', coordinates: rings },
  });
  const features = [
    lot('104/7', [ring(100, 100, 40, 25), ring(110, 110, 10, 5)], { contenance: 962 }),
    lot('104/8', [ring(140, 100, 20, 25)], {
      contenance: 500,
      locality: 'Işıklar',
      NAME: 'Hill Farm',
    }),
    lot('10/47', [ring(300, 100, 20, 25)], { contenance: 500, locality: 'İNCİRLİ' }),
  ];
  const crs = { type: 'name', properties: { name: 'EPSG:32633' } };
  const collection = JSON.stringify({ type: 'FeatureCollection', crs, features });
  await importProject(page, { name: 'lots.geojson', text: collection });
  await button(page, 'Parcel search').click();
}

test('goes from import through search to a stored corner, offline', async ({ page }) => {
  await standAt(page, E, N);
  const parcels = await importTown(page);
  const { geometry } = parcels.find(({ properties }) => properties.parcelNumber === '102/1');
  const [e, n] = geometry.coordinates[0][2];
  await standAt(page, e, n - 2);

  await search(page, '102-1');
  await expect(cards(page).first()).toContainText(/^102\/1\D/);
  await expectAccessible(page);
  await card(page, '102/1').click();
  await expect(heading(page, 'Parcel 102/1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Stake corners').click();
  await expect(text(page, /^102\/1, corner 3 · 1 of \d+$/)).toBeVisible();
  await expect(text(page, '2.00 m')).toBeVisible();

  await standAt(page, e, n);
  await expect(text(page, 'On point')).toBeVisible();
  await storeTarget(page, '3');
  await button(page, 'Back').click();
  await tab(page, 'Corners');
  await expect(page.getByRole('radio', { name: /^Corner 3, .*point 3$/ })).toBeAttached();
  await expectAccessible(page);
});

test('no search or chip shows an owner of the town', async ({ page }) => {
  await importTown(page);
  for (const words of ['Synthetic', 'synthetic owner 000001', 'ownr']) {
    await search(page, words);
    await expect(heading(page, `No match for “${words}”`)).toBeVisible();
  }
  await search(page, '');
  await chip(page, 'garden').click();
  await expect(heading(page, /^\d+ matches$/)).toBeVisible();
  await expect(cards(page).filter({ hasNotText: 'garden' })).toHaveCount(0);
  await button(page, 'Filters').click();
  await expect(text(page, 'landUse')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Synthetic|000001/);
  await expectAccessible(page);
  await field(page, 'Least area').fill('100000');
  await button(page, 'Show parcels').click();
  await expect(heading(page, 'No parcel fits these filters')).toBeVisible();
});

test('an owner in a KML description table is not searched or shown', async ({ page }) => {
  const placemarks = [7, 8, 9].map((number) => {
    const rows = { Ada: 104, ParselNo: number, Mahalle: 'Işıklar', Malik: 'Zeynep Kaya' };
    const table = Object.entries(rows).map(
      ([key, value]) => `<tr><td>${key}</td><td>${value}</td></tr>`,
    );
    const [west, east] = [number, number + 1].map((step) => 15 + step / 1000);
    return `<Placemark><description><![CDATA[<table>${table.join('')}</table>]]></description>
      <Polygon><outerBoundaryIs><LinearRing><coordinates>
      ${west},51 ${east},51 ${east},51.001 ${west},51.001 ${west},51
      </coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;
  });
  const kml = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('')}</Document></kml>`;
  await importProject(page, { name: 'ada.kml', text: kml });
  await button(page, 'Parcel search').click();
  await search(page, 'isiklar 104');
  await expect(heading(page, '3 matches')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Zeynep');
  await search(page, 'zeynep');
  await expect(heading(page, 'No match for “zeynep”')).toBeVisible();
});

test('field checks 1 and 24: both areas are named, and a picked corner is staked', async ({
  page,
}) => {
  await standAt(page, E + 137, N + 121);
  await importLots(page);
  await search(page, '104 7');
  await expect(heading(page, '1 match')).toBeVisible();
  await card(page, '104/7').click();
  for (const figure of ['Computed area950.00', 'Registered962', 'Difference−12.00']) {
    await expect(text(page, `${figure} m²`)).toBeVisible();
  }

  const scale = page.getByRole('img', { name: /^Scale bar/ });
  const before = await scale.innerText();
  await button(page, 'Zoom in').click();
  await expect(scale).not.toHaveText(before);

  await button(page, 'Export corners and sides').click();
  const download = page.waitForEvent('download');
  await button(page, /^CSV/).click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toContain('3,412140.000,5654125.000,,,4,40.000,270.0000,,104/7,EPSG:32633,m');

  await tab(page, 'Corners');
  await page.getByRole('radio', { name: /^Corner 3,/ }).click();
  await button(page, 'Stake from corner 3').click();
  for (const figure of ['5.00 m', '36.87°', '+3.00 m', '+4.00 m']) {
    await expect(text(page, figure)).toBeVisible();
  }
  await button(page, 'Store 3').click();
  await button(page, /^Next: 4/).click();
  await expect(text(page, '104/7, corner 4 · 2 of 8')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Neighbours');
  await expect(button(page, 'Parcel 10/47')).toBeHidden();
  await button(page, 'Parcel 104/8').click();
  await expect(heading(page, 'Parcel 104/8')).toBeVisible();
  await button(page, 'Stake corners').click();
  await expect(heading(page, 'Stake out 3')).toBeVisible();
});

test('follows edits and private fields, and finds the parcel underfoot', async ({ page }) => {
  await standAt(page, E + 139, N + 105, { accuracy: 3 });
  await importLots(page);
  await search(page, 'incirli');
  await card(page, '10/47').click();
  await expect(page.locator('body')).not.toContainText('Ada Quill');
  await button(page, 'Edit attributes').click();
  await field(page, 'Attribute 5 value').fill('L’Étang');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Parcel search').click();
  await expect(heading(page, 'Recent')).toBeVisible();
  await search(page, "l'etang");
  await expect(cards(page)).toHaveText([/^10\/47/]);
  await search(page, 'marsh');
  await expect(heading(page, '3 matches')).toBeVisible();
  await button(page, 'Private fields').click();
  await chip(page, 'tenant').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'No match for “marsh”')).toBeVisible();
  await search(page, 'hill');
  await expect(heading(page, 'No match for “hill”')).toBeVisible();
  await button(page, 'Private fields').click();
  await expect(chip(page, 'owner')).toBeHidden();
  await chip(page, 'NAME').click();
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveText([/^104\/8/]);

  await chip(page, /^Here/).click();
  await expect(text(page, /^A boundary is 1\.00 m away/)).toBeVisible();
  await expect(cards(page)).toHaveText([/^104\/7/, /^104\/8/]);
  await standAt(page, E + 150, N + 110);
  await expect(heading(page, 'You are standing in')).toBeVisible();
  await card(page, '104/8').click();
  await expect(heading(page, 'Parcel 104/8')).toBeVisible();

  await button(page, 'Back to drawing').click();
  await canvas(page).tap({ position: { x: 195, y: 120 } });
  await button(page, 'Open parcel 104/8').click();
  await button(page, 'Parcel search').click();
  await chip(page, 'In view').click();
  await expect(cards(page)).toHaveText([/^104\/7/, /^104\/8/]);
});

test('a project without parcels says how to get some', async ({ page }) => {
  await createProject(page);
  await button(page, 'Parcel search').click();
  await expect(heading(page, 'No parcels yet')).toBeVisible();
  await button(page, 'Make parcels from the drawing').click();
  await expect(page.getByRole('dialog')).toBeVisible();
});
