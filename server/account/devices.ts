import type { DeviceRegistration } from '../../core/api/account';
import { hashToken } from '../auth/sessions';
import type { ServerContext } from '../context';

/** A device belongs to its session, so signing out also removes it. */
export async function registerDevice(
  { db, clock }: ServerContext,
  session: { userId: string; token: string },
  { deviceId, platform }: DeviceRegistration,
): Promise<void> {
  const values = {
    id: deviceId,
    userId: session.userId,
    sessionTokenHash: hashToken(session.token),
    platform,
    registeredAt: new Date(clock.now()),
  };
  await db
    .insertInto('devices')
    .values(values)
    .onConflict(conflict =>
      conflict.column('sessionTokenHash').doUpdateSet(values),
    )
    .execute();
}
