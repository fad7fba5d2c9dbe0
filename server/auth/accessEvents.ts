import type { EventChannel } from '../events/eventBus';

/** Published when a user loses a session or a role, so that their open WebSockets are authorized again. */
export const ACCESS_REVOKED_CHANNEL: EventChannel<{ userId: string }> = {
  name: 'access_revoked',
};
