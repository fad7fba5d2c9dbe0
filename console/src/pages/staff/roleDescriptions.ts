import type { StaffRole } from '../../../../core/api/staff';

export const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  crew: 'Runs the board, pauses orders and marks items sold out.',
  manager: 'Runs the board, menu, settings, refunds, reports and crew.',
  operator: 'Has full access to every airport and restaurant.',
};
