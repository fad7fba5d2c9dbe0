import type { Locator, Page } from '@playwright/test';
import { getDialog, pressButton } from './console';
import { BURGER_MENU } from './traveler';

/** The burger restaurant's menu as travelers receive it. */
export async function fetchPublicMenu(server) {
  return (
    await server.guest.get(`/restaurants/${BURGER_MENU.restaurant.id}/menu`)
  ).body;
}

export async function fetchPublicItem(server, name: string) {
  return (await fetchPublicMenu(server)).items.find(item => item.name === name);
}

export function selectFile(
  scope: Page | Locator,
  name: string,
  mimeType: string,
  content: string | Buffer,
) {
  return scope
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType, buffer: Buffer.from(content) });
}

export function selectCsvFile(page: Page, content: string | Buffer) {
  return selectFile(getDialog(page), 'Spring menu.csv', 'text/csv', content);
}

export async function startImport(page: Page, content: string | Buffer) {
  await pressButton(page, 'Import CSV');
  await selectCsvFile(page, content);
}
