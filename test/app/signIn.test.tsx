import { act, screen, waitFor } from '@testing-library/react-native';
import {
  FAKE_SESSION_TOKEN,
  FAKE_SIGN_IN_CODE,
} from '../../dev/app/fakeApiData';
import { enterText, pressButton } from './support/interactions';
import { getCurrentRouteName, renderApp } from './support/renderApp';
import { renderWithOrder } from './support/renderWithOrder';

const EMAIL = 'traveler@preboard.test';

async function requestCode(email = EMAIL) {
  await enterText('E-mail address', email);
  await pressButton('Send me a code');
}

async function signInWithCode(code = FAKE_SIGN_IN_CODE) {
  await requestCode();
  await enterText('6-digit code', code);
}

test('an invalid e-mail address shows its error and sends nothing', async () => {
  const { api } = await renderApp({ path: 'sign-in' });
  const requestEmailCode = jest.spyOn(api.auth, 'requestEmailCode');

  await requestCode('traveler@');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(requestEmailCode).not.toHaveBeenCalled();
});

test('a code pasted with spaces signs in and stores the token securely', async () => {
  const { services } = await renderApp({ path: 'sign-in' });
  await signInWithCode(' 123 456 ');
  await screen.findByText("You're signed in");
  expect(services.secureStorage.writeToken).toHaveBeenCalledWith(
    FAKE_SESSION_TOKEN,
  );
});

test('a wrong code shows the reason and empties the boxes', async () => {
  await renderApp({ path: 'sign-in' });
  await signInWithCode('000000');
  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('Back from the code step keeps the e-mail address', async () => {
  await renderApp({ path: 'sign-in' });
  await requestCode();
  await screen.findByText('Check your inbox');

  await pressButton('Back');

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(
    EMAIL,
  );
});

test('signing in from Account leads to Home', async () => {
  await renderApp({ path: 'account' });
  await pressButton('Sign in');
  await signInWithCode();

  await pressButton('Not now');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Eat'));
});

test('a declined passkey offer is not repeated', async () => {
  const { controls } = await renderApp({ path: 'orders' });
  await pressButton('Sign in');
  await signInWithCode();
  await pressButton('Not now');
  await waitFor(() => expect(getCurrentRouteName()).toBe('Orders'));

  await act(async () => controls.expireSession());
  await signInWithCode();

  await waitFor(() => expect(getCurrentRouteName()).toBe('Orders'));
});

test('a code sign-in continues to Checkout with no passkey offer', async () => {
  await renderApp({ path: 'sign-in?next=Checkout' });
  await signInWithCode();
  await waitFor(() => expect(getCurrentRouteName()).toBe('Checkout'));
});

test.each(['Create a passkey', 'Not now'])(
  '%s ends the passkey offer on tracking',
  async label => {
    const { services } = await renderWithOrder();
    services.passkeys.createCredential.mockResolvedValue({ id: 'credential' });

    await pressButton(label);

    await waitFor(() =>
      expect(screen.queryByText('Sign in faster next time')).toBeNull(),
    );
  },
);

test('a passkey sign-in continues to Checkout', async () => {
  const { services } = await renderApp({ path: 'sign-in?next=Checkout' });
  services.passkeys.getAssertion.mockResolvedValue({ id: 'credential' });
  await pressButton('Sign in with a passkey');
  await waitFor(() => expect(getCurrentRouteName()).toBe('Checkout'));
});

test('a dismissed passkey prompt points to the e-mail code', async () => {
  await renderApp({ path: 'sign-in' });
  await pressButton('Sign in with a passkey');
  expect(await screen.findByText(/Use your e-mail below/)).toBeOnTheScreen();
});

test('a 401 opens Sign-in and then returns to the same order', async () => {
  const { controls, services } = await renderWithOrder();
  services.passkeys.getAssertion.mockResolvedValue({ id: 'credential' });
  await screen.findByLabelText('QR code for pickup');

  await act(async () => controls.expireSession());
  await pressButton('Sign in with a passkey');

  expect(await screen.findByLabelText('QR code for pickup')).toBeOnTheScreen();
});
