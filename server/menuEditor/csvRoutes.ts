import { idParamsSchema } from '../../core/api/common';
import {
  MAX_IMPORT_BYTES,
  menuImportQuerySchema,
  menuImportSchema,
} from '../../core/api/menuImport';
import { getMenu } from '../catalog/menuItems';
import { csvFileResponse } from '../csv/csvExport';
import type { Database } from '../database/database';
import { fileBodySchema, registerFileUploadRoutes } from '../http/fileUploads';
import type { HttpApp } from '../http/httpApp';
import { sendMenuCsv } from './csv/exportMenu';
import { importMenu, previewImport } from './csv/importMenu';
import { readTable } from './csv/readTable';
import { runRestaurantEdit } from './restaurantEdit';

export async function registerCsvRoutes(
  app: HttpApp,
  db: Database,
): Promise<void> {
  app.get(
    '/partner/restaurants/:id/menu/export',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Export the menu as a CSV file that can be imported again',
        params: idParamsSchema,
        response: { 200: csvFileResponse },
      },
    },
    async (request, reply) =>
      sendMenuCsv(reply, await getMenu(db, request.params.id)),
  );

  await registerFileUploadRoutes(app, scope => {
    scope.post(
      '/partner/restaurants/:id/menu/import',
      {
        config: { access: 'manager' },
        bodyLimit: MAX_IMPORT_BYTES,
        schema: {
          summary: 'Import menu items from a CSV file, or preview the import',
          params: idParamsSchema,
          querystring: menuImportQuerySchema,
          consumes: ['text/csv'],
          body: fileBodySchema,
          response: { 200: menuImportSchema },
        },
      },
      async request => {
        const { preview, columns } = request.query;
        const table = readTable(request.body);
        return preview
          ? previewImport(db, request.params.id, table, columns)
          : runRestaurantEdit(db, request, request.params.id, edit =>
              importMenu(edit, table, columns),
            );
      },
    );
  });
}
