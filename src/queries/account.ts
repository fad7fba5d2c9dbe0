import {
  queryOptions,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import type { UpdateAccountRequest } from '../../core/api/account';
import type { PreboardApi } from '../api/PreboardApi';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from './queryKeys';

export function createAccountQuery(api: PreboardApi) {
  return queryOptions({
    queryKey: queryKeys.account,
    queryFn: () => api.account.getAccount(),
  });
}

export function useUpdateAccount() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: UpdateAccountRequest) =>
      api.account.updateAccount(changes),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      if (api.getToken()) {
        queryClient.setQueryData(queryKeys.account, user);
      }
    },
  });
}
