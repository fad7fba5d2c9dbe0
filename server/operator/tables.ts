import type { Generated } from 'kysely';
import type { Coupon } from '../../core/api/coupons';
import type { StaffRole } from '../../core/api/staff';

export interface AdministrationTables {
  staffMembers: {
    id: Generated<string>;
    userId: string;
    role: StaffRole;
    restaurantId: string | null;
  };
  auditEvents: {
    id: Generated<string>;
    actorUserId: string | null;
    isAutomatic: Generated<boolean>;
    subjectUserId: string | null;
    restaurantId: string | null;
    action: string;
    summary: string;
    createdAt: Generated<Date>;
  };
  coupons: {
    code: string;
    description: string;
    kind: Coupon['kind'];
    value: number;
    minSubtotalCents: Generated<number>;
    firstOrderOnly: Generated<boolean>;
    restaurantIds: string[] | null;
    expiresAt: Date;
    active: Generated<boolean>;
  };
}
