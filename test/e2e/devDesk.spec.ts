import { STAFF_EMAILS } from '../../dev/sampleData';
import { listSignInCodes } from '../support/signIn';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test.beforeEach(({ page, server }) => page.goto(server.deskUrl));

test('the dev desk shows a new sign-in code without a reload', async ({
  page,
  server,
}) => {
  await server.guest.post('/auth/email-code', { email: STAFF_EMAILS.operator });

  const [code] = listSignInCodes(server.inbox, STAFF_EMAILS.operator);
  await expect(page.getByText(code)).toBeVisible();
  await expectNoAxeViolations(page, 'the dev desk');
});

test('the dev desk switch makes the API unreachable', async ({
  page,
  server,
}) => {
  await expect(page.getByText(STAFF_EMAILS.operator)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Unreachable' }).check();

  await expect(() =>
    expect(server.guest.get('/ping')).rejects.toThrow(),
  ).toPass();
});
