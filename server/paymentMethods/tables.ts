import type { Generated } from 'kysely';
import type { PaymentType } from '../../core/api/payments';

export interface PaymentMethodTables {
  paymentMethods: {
    id: Generated<string>;
    userId: string;
    type: PaymentType;
    label: string;
    last4: string | null;
    vaultToken: string;
    createdAt: Generated<Date>;
  };
  removedVaultTokens: {
    tokenHash: Buffer;
  };
  paymentSessions: {
    id: string;
    userId: string;
    type: PaymentType;
    amountCents: number;
    saveMethod: boolean;
    processorReference: string;
    expiresAt: Date;
  };
}
