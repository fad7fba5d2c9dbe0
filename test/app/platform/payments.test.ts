import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { createFakeApi } from '../../../dev/app/fakeApi';
import { FAKE_SESSION_TOKEN } from '../../../dev/app/fakeApiData';
import { createPaymentService } from '../../../platform/phone/payments';
import { createOfflineError } from '../../../src/api/ApiError';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  openAuthSessionAsync: jest.fn(),
  dismissBrowser: jest.fn(),
}));

const REQUEST = { type: 'card', amountCents: 1307, saveMethod: false };
const isIos = Platform.OS === 'ios';
const openPage = isIos
  ? WebBrowser.openBrowserAsync
  : WebBrowser.openAuthSessionAsync;

const { api } = createFakeApi();
api.setToken(FAKE_SESSION_TOKEN);
const service = createPaymentService(api);

function requestApproval(controller = new AbortController()) {
  return service.requestApproval(REQUEST, controller.signal);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
});

test("only this platform's wallet is supported", () => {
  expect(service.supportedTypes).toEqual([
    isIos ? 'apple_pay' : 'google_pay',
    'card',
    'paypal',
  ]);
});

test("the session's page opens in the system's in-app browser", async () => {
  await requestApproval();
  const { pageUrl } = await api.payments.createPaymentSession(REQUEST);
  expect(openPage.mock.calls[0][0]).toBe(pageUrl);
});

test('a dismissed page still gets its result from the server', async () => {
  openPage.mockResolvedValueOnce({ type: 'cancel' });
  expect((await requestApproval()).state).toBe('approved');
});

test('cancelling while the session is created opens no page', async () => {
  const controller = new AbortController();
  const approval = requestApproval(controller);
  controller.abort();
  expect(await approval).toEqual({ state: 'not_approved' });
  expect(openPage).not.toHaveBeenCalled();
});

test('an approval survives a network failure on return from the page', async () => {
  jest
    .spyOn(api.payments, 'getPaymentApproval')
    .mockRejectedValueOnce(createOfflineError());
  const approval = requestApproval();
  await jest.runAllTimersAsync();
  expect((await approval).state).toBe('approved');
});

if (isIos) {
  test('aborting dismisses the open page', async () => {
    const controller = new AbortController();
    openPage.mockImplementationOnce(async () => controller.abort());
    await requestApproval(controller);
    expect(WebBrowser.dismissBrowser).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['preboard://payment-return', 1],
    ['preboard://cart', 0],
  ])('the link %s dismisses the page %i times', async (url, expectedCount) => {
    openPage.mockImplementationOnce(async () => {
      const [[, listener]] = Linking.addEventListener.mock.calls;
      listener({ url });
    });
    await requestApproval();
    expect(WebBrowser.dismissBrowser).toHaveBeenCalledTimes(expectedCount);
  });
} else {
  test('the Custom Tab waits for the return link', async () => {
    await requestApproval();
    expect(openPage.mock.calls[0][1]).toBe('preboard://payment-return');
  });
}
