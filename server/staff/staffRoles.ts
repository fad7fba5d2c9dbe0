import type { StaffRole } from '../../core/api/staff';
import type { Database } from '../database/database';

const ROLE_RANKS: Record<StaffRole, number> = {
  crew: 1,
  manager: 2,
  operator: 3,
};

export function hasRole(
  role: StaffRole | null,
  requiredRole: StaffRole,
): boolean {
  return role !== null && ROLE_RANKS[role] >= ROLE_RANKS[requiredRole];
}

/** The user's highest role at `restaurantId`. With a null `restaurantId` only an operator matches. */
export async function findStaffRole(
  db: Database,
  userId: string,
  restaurantId: string | null,
): Promise<StaffRole | null> {
  const memberships = await db
    .selectFrom('staffMembers')
    .select(['role', 'restaurantId'])
    .where('userId', '=', userId)
    .execute();
  if (memberships.some(membership => membership.role === 'operator')) {
    return 'operator';
  }
  return (
    memberships.find(membership => membership.restaurantId === restaurantId)
      ?.role ?? null
  );
}
