import type { StaffRole } from '../../../../core/api/staff';

export const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  crew: 'Runs the board, pauses orders and marks items sold out.',
  manager: 'Also edits the menu and settings, refunds, and sees reports.',
  operator: 'Has full access to every airport and restaurant.',
};
