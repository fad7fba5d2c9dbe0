import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { registerPartnerRoutes } from './partnerRoutes';
import {
  registerCheckoutRoutes,
  registerTravelerRoutes,
} from './travelerRoutes';

export function registerOrdersModule(
  app: HttpApp,
  context: ServerContext,
): void {
  registerCheckoutRoutes(app, context);
  registerTravelerRoutes(app, context);
  registerPartnerRoutes(app, context);
}
