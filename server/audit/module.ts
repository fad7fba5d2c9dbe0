import { auditPageSchema, auditQuerySchema } from '../../core/api/operator';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { listAuditEvents } from './listAuditEvents';

export function registerAuditModule(app: HttpApp, { db }: ServerContext): void {
  app.get(
    '/operator/audit',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'List who changed what, newest first',
        querystring: auditQuerySchema,
        response: { 200: auditPageSchema },
      },
    },
    request => listAuditEvents(db, request.query),
  );
}
