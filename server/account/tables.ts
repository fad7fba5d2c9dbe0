import type { Generated } from 'kysely';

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
}
