import * as z from 'zod';
import type { HttpApp } from './httpApp';

export const fileBodySchema = z
  .custom<Buffer>(
    body => Buffer.isBuffer(body) && body.length > 0,
    'The file is empty.',
  )
  .meta({ type: 'string', format: 'binary' });

/** Routes added by `registerRoutes` receive their body as a Buffer, whatever its Content-Type. */
export async function registerFileUploadRoutes(
  app: HttpApp,
  registerRoutes: (scope: HttpApp) => void,
): Promise<void> {
  await app.register(async (scope: HttpApp) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'buffer' },
      (_request, body, done) => done(null, body),
    );
    registerRoutes(scope);
  });
}
