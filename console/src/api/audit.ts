import type { AuditPage } from '../../../core/api/operator';
import { createPagedQuery } from './paging';

export function getAuditEventsQuery(restaurantId: string | undefined) {
  return createPagedQuery({
    resourceKey: 'audit',
    path: '/operator/audit',
    params: { restaurantId },
    getItems: (page: AuditPage) => page.events,
  });
}
