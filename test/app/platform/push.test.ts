import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../../platform/phone/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const push = createPushService();
const tapResponse = {
  notification: { request: { content: { data: { orderId: 'order-1' } } } },
};

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is reported as %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await push.getPermission()).toBe(expected);
});

test('the Ready notification is shown at once, on the order channel on Android', async () => {
  await push.onReady('order-1', { title: 'Ready', body: 'Code ABC234' });
  expect(
    Notifications.scheduleNotificationAsync.mock.calls[0][0],
  ).toMatchObject({
    content: { title: 'Ready', data: { orderId: 'order-1' } },
    trigger: Platform.select({
      android: { channelId: 'order-updates' },
      ios: null,
    }),
  });
});

test('a tap reports its order', () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](
    tapResponse,
  );
  expect(listener.mock.calls).toEqual([['order-1']]);
});

test('the tap that launched the app reports its order', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(tapResponse);
  const listener = jest.fn();
  push.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['order-1']]);
});
