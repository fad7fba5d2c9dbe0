import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from '../http/httpError';

/** Vite writes content-hashed files here. */
const HASHED_ASSET_PREFIX = 'assets/';
const INDEX_FILE = 'index.html';

export interface WebClient {
  /** The URL prefix, and the directory's name under `clientsDirectory`. */
  basePath: string;
  helmetOptions: FastifyHelmetOptions;
}

function listFiles(directory: string): Set<string> {
  const filePaths = readdirSync(directory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .map(filePath => path.relative(directory, filePath))
    .map(filePath => filePath.replaceAll(path.sep, '/'));
  return new Set(filePaths);
}

async function registerWebClient(
  scope: FastifyInstance,
  { basePath, helmetOptions }: WebClient,
  directory: string,
): Promise<void> {
  const filePaths = listFiles(directory);
  await scope.register(helmet, helmetOptions);
  await scope.register(fastifyStatic, {
    root: directory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  const routeOptions = {
    config: { access: 'public', isLightweight: true },
    schema: { hide: true },
    compress: false,
  } as const;

  scope.get(basePath, routeOptions, (request, reply) =>
    reply.redirect(request.url.replace(/^[^?]*/, `${basePath}/`)),
  );
  scope.get<{ Params: { '*': string } }>(
    `${basePath}/*`,
    routeOptions,
    (request, reply) => {
      const requestedPath = request.params['*'];
      const isFile = filePaths.has(requestedPath);
      const isHashedAsset = requestedPath.startsWith(HASHED_ASSET_PREFIX);
      if (isHashedAsset && !isFile) {
        throw createNotFoundError('file');
      }
      // Any other path is a client-side route.
      return reply
        .header('vary', 'accept-encoding')
        .header(
          'cache-control',
          isHashedAsset ? 'public, max-age=31536000, immutable' : 'no-cache',
        )
        .sendFile(isFile ? requestedPath : INDEX_FILE);
    },
  );
}

/** Serves each client that has been built, with its own security headers. */
export async function registerWebClients(
  app: FastifyInstance,
  clients: WebClient[],
  clientsDirectory: string,
): Promise<void> {
  for (const client of clients) {
    const directory = path.join(clientsDirectory, client.basePath);
    if (existsSync(directory)) {
      await app.register(scope => registerWebClient(scope, client, directory));
    } else {
      app.log.warn({ directory }, 'Web client directory is missing');
    }
  }
}
