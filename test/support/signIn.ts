import { createApiClient } from './apiClient';

/** The sign-in codes mailed to `email`, newest first. */
export function listSignInCodes(inbox, email: string): string[] {
  return inbox
    .listMessages(email)
    .flatMap(({ text }) => text.match(/sign-in code is (\d{6})/)?.[1] ?? []);
}

/** Signs in over HTTP, and returns an API client that also carries `user` and `token`. */
export async function signInByEmailCode({ url, inbox }, email: string) {
  const guest = createApiClient(url);
  await guest.post('/auth/email-code', { email });
  const [code] = listSignInCodes(inbox, email);
  const { status, body } = await guest.post('/auth/email-code', {
    email,
    code,
  });
  if (!body.token) {
    throw new Error(`Sign-in as ${email} answered ${status}: ${body.message}`);
  }
  return { ...body, ...createApiClient(url, body.token) };
}
