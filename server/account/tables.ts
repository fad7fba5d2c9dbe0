import type { ColumnType, Generated } from 'kysely';
import type { DeviceRegistration } from '../../core/api/account';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    name: Generated<string>;
    phone: string | null;
    defaultAirportId: string | null;
    pushEnabled: Generated<boolean>;
    firstOrderUsed: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  sessions: {
    tokenHash: Buffer;
    userId: string;
    expiresAt: Date;
  };
  signInCodes: {
    email: string;
    codeHash: Buffer;
    attemptCount: number;
    expiresAt: Date;
  };
  passkeys: {
    id: Generated<string>;
    userId: string;
    credentialId: string;
    publicKey: Buffer;
    /** pg reads a bigint as a string. */
    signatureCounter: ColumnType<string, number, number>;
    name: string;
    createdAt: Date;
    lastUsedAt: Date | null;
  };
  passkeyChallenges: {
    challenge: string;
    userId: string | null;
    expiresAt: Date;
  };
  devices: {
    id: string;
    userId: string;
    sessionTokenHash: Buffer;
    platform: DeviceRegistration['platform'];
    registeredAt: Date;
  };
  favorites: {
    userId: string;
    restaurantId: string;
    createdAt: Generated<Date>;
  };
  rateLimitCounters: {
    key: string;
    expiresAt: Date;
    hitCount: number;
  };
}
