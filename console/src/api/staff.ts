import { queryOptions, useMutation } from '@tanstack/react-query';
import type {
  StaffAccess,
  StaffInvitation,
  StaffMember,
} from '../../../core/api/staff';
import { MINUTE_MS } from '../../../core/time';
import { client } from './client';
import { invalidateResource } from './queryClient';

const STAFF_KEY = 'staff';

export const staffAccessQuery = queryOptions({
  queryKey: [STAFF_KEY, 'access'],
  queryFn: async () => (await client.get<StaffAccess>('/partner/access')).data,
  refetchInterval: MINUTE_MS,
});

/** A null `restaurantId` selects the operators. */
function getStaffPath(restaurantId: string | null): string {
  return restaurantId
    ? `/partner/restaurants/${restaurantId}/staff`
    : '/operator/staff';
}

export function getStaffMembersQuery(restaurantId: string | null) {
  return queryOptions({
    queryKey: [STAFF_KEY, 'members', restaurantId],
    queryFn: async () =>
      (await client.get<StaffMember[]>(getStaffPath(restaurantId))).data,
  });
}

export function useInviteStaffMember(restaurantId: string | null) {
  return useMutation({
    mutationFn: (invitation: StaffInvitation) =>
      client.post(getStaffPath(restaurantId), invitation),
    onSuccess: () => invalidateResource(STAFF_KEY),
  });
}

export function useRemoveStaffMember(restaurantId: string | null) {
  return useMutation({
    mutationFn: (memberId: string) =>
      client.delete(`${getStaffPath(restaurantId)}/${memberId}`),
    onSuccess: () => invalidateResource(STAFF_KEY),
  });
}
