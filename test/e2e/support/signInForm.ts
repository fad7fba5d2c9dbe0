import type { Page } from '@playwright/test';
import { listSignInCodes } from '../../support/signIn';
import { waitUntil } from '../../support/waitUntil';
import type { E2eServer } from './e2eServer';

/** Completes the e-mail code form that `page` is showing, in the app or the console. */
export async function submitSignInForm(
  page: Page,
  server: E2eServer,
  email: string,
) {
  const earlierCodeCount = listSignInCodes(server.inbox, email).length;
  const emailField = page.getByRole('textbox', { name: /e-?mail/i });
  await emailField.fill(email);
  await emailField.press('Enter');
  await waitUntil(
    () => listSignInCodes(server.inbox, email).length > earlierCodeCount,
  );

  const codeField = page.getByRole('textbox', {
    name: /(digit|sign-in) code/i,
  });
  await codeField.fill(listSignInCodes(server.inbox, email)[0]);
  await page.keyboard.press('Enter');
  await codeField.waitFor({ state: 'hidden' });
}
