import type { AuditPage, AuditQuery } from '../../../core/api/operator';
import { createPagedQuery } from './paging';

export function getAuditEventsQuery(params: AuditQuery) {
  return createPagedQuery({
    resourceKey: 'audit',
    path: '/operator/audit',
    params,
    getItems: (page: AuditPage) => page.events,
  });
}
