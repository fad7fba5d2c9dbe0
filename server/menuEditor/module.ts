import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { registerCsvRoutes } from './csvRoutes';
import { registerItemRoutes } from './itemRoutes';
import { registerRestaurantRoutes } from './restaurantRoutes';

export async function registerMenuEditorModule(
  app: HttpApp,
  { db }: ServerContext,
): Promise<void> {
  registerRestaurantRoutes(app, db);
  registerItemRoutes(app, db);
  await registerCsvRoutes(app, db);
}
