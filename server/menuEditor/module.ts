import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { registerCsvRoutes } from './csvRoutes';
import { registerItemRoutes } from './itemRoutes';
import { registerRestaurantRoutes } from './restaurantRoutes';

export async function registerMenuEditorModule(
  app: HttpApp,
  context: ServerContext,
): Promise<void> {
  registerRestaurantRoutes(app, context);
  registerItemRoutes(app, context.db);
  await registerCsvRoutes(app, context.db);
}
