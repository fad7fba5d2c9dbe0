import type { Restaurant } from '../../core/api/restaurants';
import type { StaffInvitation } from '../../core/api/staff';
import type { MailMessage } from '../mail/mailer';

export function buildInvitationMail(
  { email, role }: StaffInvitation,
  restaurant: Restaurant | null,
  consoleUrl: string,
): MailMessage {
  const workplace = restaurant
    ? `${restaurant.name} at ${restaurant.airportCode}`
    : 'every airport and restaurant';
  return {
    to: email,
    subject: 'You are invited to the Preboard console',
    text: [
      `You now have ${role} access to ${workplace} on Preboard.`,
      `Open the console and sign in as ${email}. We e-mail you a code, so there is no password to remember.`,
      `${consoleUrl}/`,
      'If you did not expect this, you can ignore it.',
    ].join('\n\n'),
  };
}
