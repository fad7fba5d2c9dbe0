import { expect, type Page } from '@playwright/test';
import { openOperatorPage } from './console';
import { selectFile } from './menuEditor';
import { getButton } from './shopping';
import { BURGER_MENU } from './traveler';

export function getMap(page: Page) {
  return page.getByRole('group', { name: 'Airport map' });
}

export function getPin(page: Page, name: string | RegExp) {
  return getMap(page).getByRole('button', { name });
}

export function getMapLabel(page: Page, text: string) {
  return getMap(page).getByText(text, { exact: true }).first();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

export async function openAirport(page: Page, code = 'JFK') {
  await page.goto(`/app/airport/${code}`);
  await expect(getButton(page, 'Map')).toBeVisible();
}

/** Starts on Home. */
export async function openMap(page: Page) {
  await getButton(page, 'Map').click();
  await expect(
    page.getByRole('heading', { name: /^[A-Z]{3} map$/ }),
  ).toBeVisible();
}

/** Starts on Home and ends on the unsaved form. */
export async function fillFlightForm(
  page: Page,
  gate: string,
  boardingTime: string,
) {
  await page.getByRole('button', { name: /^(Will I make|Gate )/ }).click();
  await page.getByRole('textbox', { name: 'Gate' }).fill(gate);
  await page.getByRole('textbox', { name: 'Boarding time' }).fill(boardingTime);
}

/** Starts and ends on Home. */
export async function saveFlight(
  page: Page,
  gate: string,
  boardingTime: string,
) {
  await fillFlightForm(page, gate, boardingTime);
  await getButton(page, 'Save flight').click();
  await expect(getButton(page, 'Gate ')).toBeVisible();
}

/** JFK's page in the console, as the operator. */
export function openAirportPage(page: Page, server) {
  return openOperatorPage(
    page,
    server,
    `airports/${BURGER_MENU.restaurant.airportId}`,
  );
}

export function choosePlanFile(page: Page, text: string) {
  return selectFile(page, 'plan.geojson', 'application/geo+json', text);
}
