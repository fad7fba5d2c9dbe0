import type { JobType } from '../jobs/jobQueue';
import type { MailMessage } from './mailer';

export const SEND_MAIL_JOB: JobType<Omit<MailMessage, 'attachments'>> = {
  name: 'send-mail',
};
