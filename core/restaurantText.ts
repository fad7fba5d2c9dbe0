import type { Restaurant } from './api/restaurants';

/** Such as "Burgers · Near gate B22". */
export function describeCuisineAndGate({
  cuisine,
  gateNear,
}: Pick<Restaurant, 'cuisine' | 'gateNear'>): string {
  return [cuisine, gateNear && `Near gate ${gateNear}`]
    .filter(Boolean)
    .join(' · ');
}
