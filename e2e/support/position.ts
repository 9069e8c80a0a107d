import type { Page } from '@playwright/test';
import proj4 from 'proj4';
import { expect } from './fixtures';
import { button } from './projects';

interface Stance {
  /** In metres. Null is a receiver that does not know. */
  accuracy?: number | null;
  /** A proj string, or the code of a WGS 84 UTM zone. */
  crs?: string;
}

/** Allows location, and puts the simulated receiver on project coordinates. */
export async function standAt(page: Page, e: number, n: number, stance: Stance = {}) {
  const { accuracy = 0.02, crs = 'EPSG:32633' } = stance;
  const [longitude, latitude] = proj4(crs, 'WGS84', [e, n]);
  await page.context().setGeolocation({ longitude, latitude, accuracy: accuracy ?? 0 });
  await page.context().grantPermissions(['geolocation']);
}

/** No more fixes come, until the next `standAt`. */
export const loseSignal = (page: Page) => page.context().setGeolocation(null);

/** Turns the phone to a magnetic heading. Null is a compass that gives none. */
export const face = (page: Page, heading: number | null) =>
  page.evaluate((degrees) => {
    const alpha = degrees === null ? null : (360 - degrees) % 360;
    window.dispatchEvent(
      new DeviceOrientationEvent('deviceorientationabsolute', { alpha, absolute: true }),
    );
  }, heading);

export const accuracyPill = (page: Page, status: string | RegExp = /.*/) =>
  button(
    page,
    typeof status === 'string' ? `Position: ${status}` : new RegExp(`^Position: ${status.source}`),
  );

/** On Stakeout, with a good fix: stores, and waits for the result. */
export async function storeTarget(page: Page, pointId: string) {
  await button(page, `Store ${pointId}`).click();
  await expect(button(page, 'Store again')).toBeVisible();
}
