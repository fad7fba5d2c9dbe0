import { Passkey } from 'react-native-passkey';
import { createPasskeyService } from '../../../platform/phone/passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn() },
}));

const passkeys = createPasskeyService('preboard.test');
const requiredFields = {
  id: 'credential',
  rawId: 'credential',
  type: 'public-key',
  clientExtensionResults: {},
};

test('a registration gains the fields that the server requires', async () => {
  Passkey.create.mockResolvedValue({
    id: 'credential',
    response: { attestationObject: 'attestation' },
  });
  expect(
    await passkeys.createCredential({
      challenge: 'challenge',
      rp: { name: 'Preboard' },
    }),
  ).toMatchObject({
    ...requiredFields,
    response: { attestationObject: 'attestation' },
  });
});

test('an assertion gains the fields that the server requires', async () => {
  Passkey.get.mockResolvedValue({
    id: 'credential',
    response: { signature: 'signature' },
  });
  expect(await passkeys.getAssertion({ challenge: 'challenge' })).toMatchObject(
    { ...requiredFields, response: { signature: 'signature' } },
  );
});

test('a dismissed prompt resolves to null', async () => {
  Passkey.get.mockRejectedValue({ error: 'UserCancelled' });
  expect(await passkeys.getAssertion({ challenge: 'challenge' })).toBeNull();
});

test('any other native failure becomes an Error', async () => {
  Passkey.get.mockRejectedValue({ error: 'NoCredentials' });
  await expect(
    passkeys.getAssertion({ challenge: 'challenge' }),
  ).rejects.toThrow('NoCredentials');
});
