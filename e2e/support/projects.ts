import type { Page } from '@playwright/test';
import { expect } from './fixtures';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Picks a system in the coordinate system field that is on screen. */
export async function chooseCrs(page: Page, epsg: number, label = 'Coordinate system') {
  await button(page, new RegExp(`^${label}:`)).click();
  await field(page, 'Search by code, name or country').fill(String(epsg));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `EPSG:${epsg} ·` })
    .click();
}

/** Presses an action that an empty list shows as a button, and a filled one in its speed dial. */
export async function pressAction(page: Page, dialName: string, action: string) {
  const dial = button(page, dialName);
  await expect(dial.or(button(page, action))).toBeVisible();
  if (await dial.isVisible()) await dial.click();
  await button(page, action).click();
}

/** From Projects. */
export const startProject = (page: Page, action: 'Create' | 'Import') =>
  pressAction(page, 'Add a project', action);

/** Loads the app, creates a project and ends on its Drawing screen. */
export async function createProject(page: Page, name = 'Lot A', epsg = 32633) {
  await page.goto('/');
  await startProject(page, 'Create');
  await field(page, 'Name').fill(name);
  await chooseCrs(page, epsg);
  await button(page, 'Create project').click();
  await expect(page.getByRole('heading', { name: 'New project' })).toBeHidden();
}

/** From Projects. */
export async function openProject(page: Page, name: string) {
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
}
