import { showOrderFlash } from '../../src/notification/showOrderFlash';
import type { PermissionStatus } from '../../src/services/permission';
import type { PushService } from '../../src/services/push';
import { createPersistedStore } from '../../src/storage/persistedStore';

const usePermissionStore = createPersistedStore<{ status: PermissionStatus }>(
  () => ({ status: 'undetermined' }),
  { name: 'localPushPermission', version: 1 },
);

/** A PushService that grants every permission request and shows each notification as a flash message. */
export function createLocalPush(): PushService {
  return {
    getPermission: async () => usePermissionStore.getState().status,
    async requestPermission() {
      usePermissionStore.setState({ status: 'granted' });
      return 'granted';
    },
    registerDevice: async () => {},
    onReady: async (orderId, content) =>
      showOrderFlash('success', orderId, content),
    onRejected: async (orderId, content) =>
      showOrderFlash('error', orderId, content),
    // The flash message handles its own tap.
    subscribeToTaps: () => () => {},
  };
}
