import type { StaffRole } from './api/staff';

export const STAFF_ROLE_LABELS: Record<StaffRole, string> = {
  operator: 'Operator',
  manager: 'Manager',
  crew: 'Crew',
};

/** Operators manage everyone; managers manage crew. */
export function canManageRole(
  actorRole: StaffRole | null,
  role: StaffRole,
): boolean {
  return (
    actorRole === 'operator' || (actorRole === 'manager' && role === 'crew')
  );
}
