import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { queryKeys } from './queryKeys';

/** The coupons that this user, or a guest, can still use. */
export function useOffers(airportId: string | undefined) {
  const { api } = useServices();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: queryKeys.offers(airportId, isSignedIn),
    queryFn: () => api.coupons.listCoupons(airportId),
  });
}
