import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { canvas, locateGround, takeTool } from './support/drawing';
import { expect, test } from './support/fixtures';
import {
  answerQuestions,
  chooseFile,
  finishImport,
  importButton,
  importProject,
  startImport,
  startMerge,
} from './support/import';
import { switchLayer } from './support/layers';
import { button } from './support/projects';

const [E, N] = [500000, 5000000];
const [MILLIMETRES, METRES] = [4, 6];

/** Entities are written as their groups, parted by spaces. */
function dxfOf(name: string, entities: string[], units?: number) {
  const header = units ? `0 SECTION 2 HEADER 9 $INSUNITS 70 ${units} 0 ENDSEC ` : '';
  const groups = `${header}0 SECTION 2 ENTITIES ${entities.join(' ')} 0 ENDSEC 0 EOF `;
  return { name, text: groups.replaceAll(' ', '\n') };
}

const edge = (layer: string, offset: number) =>
  `0 LINE 8 ${layer} 10 ${E} 20 ${N + offset} 11 ${E + 40} 21 ${N + offset}`;

const SITE_PLAN = dxfOf(
  'Site plan.dxf',
  [
    ...[0, 10, 20].map((offset) => edge('BOUNDARY', offset)),
    ...[5, 6].map((offset) => edge('KERB', offset)),
    `0 CIRCLE 8 TREES 10 ${E + 20} 20 ${N + 15} 40 2`,
    `0 XLINE 8 KERB 10 ${E} 20 ${N} 11 1 21 0`,
  ],
  METRES,
);

const layerChoice = (page: Page, name: string) => page.getByRole('checkbox', { name });

/** On Drawing: exactly these layers, in this order. */
async function expectLayers(page: Page, counts: Record<string, number>) {
  const rows = Object.entries(counts).map(
    ([name, count]) => new RegExp(`^${name}\\D*${count} entit`),
  );
  await button(page, /^Layers, drawing on/).click();
  await expect(button(page, /^Draw on /)).toHaveText(rows);
  await button(page, 'Close').click();
}

async function expectNoProjects(page: Page) {
  await page.reload();
  await expect(page.getByText('No projects yet')).toBeVisible();
}

test('acceptance check 4: a DXF of 3 layers gives 3 layers with the counts previewed', async ({
  page,
}) => {
  await startImport(page, SITE_PLAN);
  const counts = ['BOUNDARY, 3 entities', 'KERB, 2 entities', 'TREES, 1 entity'];
  for (const count of counts) await expect(layerChoice(page, count)).toBeChecked();
  await expect(page.getByText('XLINE')).toBeVisible();
  await expectAccessible(page);
  await answerQuestions(page, { epsg: 32633 });
  await finishImport(page);

  await expectLayers(page, { BOUNDARY: 3, KERB: 2, TREES: 1 });
  await page.reload();
  await expect(page.getByText('EPSG:32633 · 6 entities')).toBeVisible();
});

test('a merge joins layers by name, shows the new data, and is undone in one step', async ({
  page,
}) => {
  await importProject(page, SITE_PLAN, { epsg: 32633 });
  await button(page, 'Zoom in').click();
  await startMerge(page);
  await chooseFile(page, dxfOf('far.dxf', [edge('Kerb', 9000), edge('FENCE', 9030)], METRES));
  await expect(page.getByText('Joins the project’s layer')).toHaveCount(1);
  await expect(importButton(page)).toBeDisabled();
  await button(page, 'Confirm the coordinate system').click();
  await finishImport(page);

  await takeTool(page, 'Line');
  const middle = (await locateGround(page))(E + 20, N + 9015);
  const box = await canvas(page).boundingBox();
  expect(Math.abs(middle.x - (box.x + box.width / 2))).toBeLessThan(50);
  expect(Math.abs(middle.y - (box.y + box.height / 2))).toBeLessThan(50);

  await expectLayers(page, { BOUNDARY: 3, KERB: 3, TREES: 1, FENCE: 1 });
  await button(page, 'Undo').click();
  await expectLayers(page, { BOUNDARY: 3, KERB: 2, TREES: 1 });
});

test('a merge says beforehand where its layer is hidden or locked', async ({ page }) => {
  await importProject(page, SITE_PLAN, { epsg: 32633 });
  await switchLayer(page, 'Hide', 'KERB');
  await switchLayer(page, 'Lock', 'TREES');
  await startMerge(page);
  await chooseFile(page, SITE_PLAN);
  await expect(layerChoice(page, 'KERB')).toContainText('Joins a hidden layer');
  await expect(layerChoice(page, 'TREES')).toContainText('Joins a locked layer');
});

test('field check 26: the unit shows as a size, is asked for where unstated, and can be changed', async ({
  page,
}) => {
  const outline = ['0 LINE 8 WALL 10 0 20 0 11 12000 21 8000'];
  await startImport(page, dxfOf('house.dxf', outline, MILLIMETRES));
  await expect(page.getByText('Size: 12.000 × 8.000 m')).toBeVisible();
  await page.getByRole('combobox', { name: 'File’s unit' }).selectOption('cm');
  await expect(page.getByText('Size: 120.000 × 80.000 m')).toBeVisible();

  await chooseFile(page, dxfOf('bare.dxf', outline));
  await expect(page.getByText('Still to confirm: coordinate system, unit')).toBeVisible();
});

test('a GeoJSON file needs no answer, and a layer can be left out of a KML', async ({ page }) => {
  const geoJson = JSON.stringify({ type: 'Point', coordinates: [15.2, 45.1] });
  await startImport(page, { name: 'peg.json', text: geoJson });
  await expect(page.getByText('converted from WGS 84 to WGS 84 / UTM zone 33N')).toBeVisible();
  await expect(importButton(page)).toBeEnabled();

  const folder = (name: string) =>
    `<Folder><name>${name}</name><Placemark><Point><coordinates>15.2,45.1</coordinates></Point></Placemark></Folder>`;
  const text = `<kml><Document>${folder('Pegs')}${folder('Photos')}</Document></kml>`;
  await chooseFile(page, { name: 'walk.kml', text });
  await layerChoice(page, 'Photos').click();
  await finishImport(page);
  await page.reload();
  await expect(page.getByText('EPSG:32633 · 1 entity')).toBeVisible();
});

test('a cancel while storing leaves no project, and keeps the preview', async ({ page }) => {
  const edges = Array.from({ length: 100_000 }, (_, index) => edge('KERB', index / 100));
  await startImport(page, dxfOf('town.dxf', edges, METRES));
  await answerQuestions(page, { epsg: 32633 });
  await importButton(page).click();
  const progress = page.getByRole('progressbar', { name: 'Store it on this device' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await button(page, 'Cancel').click();

  await expect(page.getByRole('alert')).toContainText('Cancelled. Nothing was changed.');
  await expect(importButton(page)).toBeEnabled();
  await expectNoProjects(page);
});

test('a failure gives its reason, is recorded, and makes no project', async ({ page }) => {
  await startImport(page, { name: 'cut.dxf', text: SITE_PLAN.text.slice(0, -60) });
  await expect(page.getByRole('heading', { name: 'cut.dxf was not imported' })).toBeVisible();
  await expect(page.getByText('Failed', { exact: true })).toHaveCount(1);
  await expectAccessible(page);

  // Acceptance check 5.
  await chooseFile(page, { name: 'plan.ncz', text: Buffer.from([1, 0x78, 0, 0, 0, 0]) });
  await expect(page.getByRole('alert')).toContainText('This file version is not supported');
  await expect(page.getByText('Failed', { exact: true })).toHaveCount(2);
  await expectNoProjects(page);
});
