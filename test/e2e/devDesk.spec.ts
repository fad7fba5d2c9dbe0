import { listSignInCodes } from '../support/signIn';
import {
  expect,
  expectNoAxeViolations,
  OPERATOR_EMAIL,
  test,
} from './support/fixtures';

test.beforeEach(({ page, server }) => page.goto(server.deskUrl));

test('the dev desk shows a new sign-in code without a reload', async ({
  page,
  server,
}) => {
  await server.guest.post('/auth/email-code', { email: OPERATOR_EMAIL });

  const [code] = listSignInCodes(server.inbox, OPERATOR_EMAIL);
  await expect(page.getByText(code)).toBeVisible();
  await expectNoAxeViolations(page, 'the dev desk');
});

test('the dev desk switch makes the API unreachable', async ({
  page,
  server,
}) => {
  await expect(page.getByText(OPERATOR_EMAIL)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Unreachable' }).check();

  await expect(() =>
    expect(server.guest.get('/ping')).rejects.toThrow(),
  ).toPass();
});
