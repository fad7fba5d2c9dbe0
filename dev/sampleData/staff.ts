import type { StaffRole } from '../../core/api/staff';

/** The manager and the crew member work at Runway Burger in JFK. */
export const STAFF_EMAILS: Record<StaffRole, string> = {
  operator: 'operator@preboard.test',
  manager: 'manager@preboard.test',
  crew: 'crew@preboard.test',
};
