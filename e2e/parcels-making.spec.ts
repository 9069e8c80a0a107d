import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { drawTyped, fingers, locateGround, takeTool } from './support/drawing';
import { expect, test } from './support/fixtures';
import {
  answerQuestions,
  finishImport,
  importButton,
  importProject,
  startImport,
} from './support/import';
import { button, createProject, field } from './support/projects';

const SAMPLES = join(import.meta.dirname, '../../shared/samples/drawings');
const [E, N] = [500000, 5000000];

const line = (e0, n0, e1, n1) =>
  `0 LINE 8 PARCELS 10 ${E + e0} 20 ${N + n0} 11 ${E + e1} 21 ${N + n1}`;
const label = (text, e, n) => `0 TEXT 8 PARCEL_NO 10 ${E + e} 20 ${N + n} 40 1 1 ${text}`;
/** Three lots in loose lines: one with its number, one with two, and one with none. */
const LOOSE_LOTS = {
  name: 'Lots.dxf',
  text: [
    '0 SECTION 2 HEADER 9 $INSUNITS 70 6 0 ENDSEC 0 SECTION 2 ENTITIES',
    line(-0.005, 0, 90, 0),
    line(0, 25, 89.995, 25),
    ...[0, 40, 60, 90].map((e) => line(e, 0.005, e, 25.005)),
    label('104/7', 15, 12),
    label('104/8', 45, 6),
    label('104/9', 45, 18),
    '0 ENDSEC 0 EOF ',
  ]
    .join(' ')
    .replaceAll(' ', '\n'),
};

const placemark = (parcel, area, longitude) => `<Placemark><description><![CDATA[<table>
  <tr><td>Ada</td><td>104</td></tr><tr><td>ParselNo</td><td>${parcel}</td></tr>
  <tr><td>Alan</td><td>${area}</td></tr><tr><td>Malik</td><td>Ayşe Yılmaz</td></tr></table>]]></description>
  <Polygon><outerBoundaryIs><LinearRing><coordinates>${longitude},39.9 ${longitude + 0.0007},39.9
  ${longitude + 0.0007},39.9005 ${longitude},39.9005 ${longitude},39.9</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;
const TKGM = {
  name: 'Ada 104.kml',
  text: `<kml><Document>${placemark(7, '2.992,00', 32.85)}${placemark(8, '3 dönüm', 32.8507)}</Document></kml>`,
};

const text = (page: Page, words: string) => page.getByText(words, { exact: true });

async function openMakeParcels(page: Page) {
  await button(page, 'Project menu').click();
  await button(page, 'Make parcels').click();
}

test('loose CAD lines become parcels, once, and one undo takes them back', async ({ page }) => {
  await importProject(page, LOOSE_LOTS, { epsg: 32633 });
  await openMakeParcels(page);
  await expect(page.getByRole('checkbox', { name: 'PARCELS', exact: true })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Find outlines').click();
  await expect(text(page, '1 outline has its number')).toBeVisible();
  await expect(text(page, '1000.00 m²')).toBeVisible();
  await expect(text(page, '2 outlines to settle')).toBeVisible();
  await page.getByRole('checkbox', { name: '104/9' }).click();
  await field(page, 'Parcel number of outline 2').fill('104/10');
  await expectAccessible(page);
  await button(page, 'Make 3 parcels').click();
  await expect(text(page, 'Made 3 parcels')).toBeVisible();

  await openMakeParcels(page);
  await button(page, 'Find outlines').click();
  await expect(text(page, 'All 3 outlines on these layers are parcels already.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await button(page, 'Undo').click();
  await openMakeParcels(page);
  await button(page, 'Find outlines').click();
  await expect(button(page, 'Make 1 parcel')).toBeVisible();
});

test("a KML table's fields are proposed as the number, and can be changed", async ({ page }) => {
  await startImport(page, TKGM);
  await expect(text(page, '2 parcels: 104/7, 104/8')).toBeVisible();
  await expect(text(page, '2.992,00 is read as 2992.00 m²')).toBeVisible();
  await expect(page.getByText('1 registered area, “3 dönüm”, has no clear value')).toBeVisible();
  await expect(importButton(page)).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Not parcels').click();
  await expect(importButton(page)).toBeEnabled();
  await button(page, 'Choose fields').click();
  await page.getByRole('checkbox', { name: 'ParselNo' }).click();
  await expect(page.getByRole('dialog').getByText('2 parcels: 7, 8')).toBeVisible();
  await expect(page.getByText('Yılmaz')).toBeHidden();
  await button(page, 'Done').click();
  await finishImport(page);

  await openMakeParcels(page);
  await page.getByRole('checkbox', { name: 'Ada 104' }).click();
  await button(page, 'Find outlines').click();
  await expect(text(page, 'All 2 outlines on these layers are parcels already.')).toBeVisible();
});

test('a drawn polygon becomes a parcel by hand', async ({ page }) => {
  await createProject(page);
  await drawTyped(page, 'Polygon', [0, 0], [40, 0], [40, 25], [0, 25]);
  await button(page, 'Zoom to fit').click();
  const pixelOf = await locateGround(page);
  await takeTool(page, 'Select');
  await (await fingers(page)).tap(pixelOf(20, 25));
  await button(page, 'Edit properties').click();
  await button(page, 'Parcel').click();
  await field(page, 'Parcel number').fill('104/7');
  await field(page, 'Registered area').fill('962');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Edit properties').click();
  await button(page, 'Parcel').click();
  await expect(field(page, 'Parcel number')).toHaveValue('104/7');
  await expect(field(page, 'Registered area')).toHaveValue('962.000');
});

test.describe('real files', () => {
  test.skip(!existsSync(SAMPLES), 'The sample drawings are absent.');

  for (const [town, count, first] of [
    ['paris18', '6,821', '75118000AA0002'],
    ['epinay', '4,241', '91216000AB0037'],
  ]) {
    test(`the ${town} cadastre imports as parcels`, async ({ page }) => {
      await startImport(page, join(SAMPLES, `geojson/fr-${town}-parcels.json`));
      await expect(page.getByText(`${count} parcels: ${first}, `)).toBeVisible({
        timeout: 120_000,
      });
      await answerQuestions(page);
      await finishImport(page);
      await expect(page.getByText('Preparing the drawing')).toBeHidden({ timeout: 120_000 });
      await openMakeParcels(page);
      await button(page, 'Find outlines').click();
      await expect(
        text(page, `All ${count} outlines on these layers are parcels already.`),
      ).toBeVisible({ timeout: 120_000 });
    });
  }

  test("Budapest's parcel lines enclose faces with house numbers in them", async ({ page }) => {
    await startImport(page, join(SAMPLES, 'dxf/hu-budapest-parcels.dxf'));
    await answerQuestions(page, { epsg: 23700 });
    await importButton(page).click();
    await button(page, 'Import anyway').click();
    await openMakeParcels(page);
    await button(page, /^Layer with the numbers/).click();
    await button(page, /^HAZSZAM/).click();
    await button(page, 'Find outlines').click();
    await expect(text(page, '18 outlines have their number')).toBeVisible();
    await button(page, 'Make 18 parcels').click();
    await expect(text(page, 'Made 18 parcels')).toBeVisible();
  });
});
