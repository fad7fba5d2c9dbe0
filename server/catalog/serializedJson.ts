import { createHash } from 'node:crypto';
import { constants, gunzipSync, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const MAX_UNCOMPRESSED_CACHE_BYTES = 10 * 1024 * 1024;

/** A response body kept compressed: a fifth of the memory, and the form that phones and browsers request. */
export interface SerializedJson {
  etag: string;
  gzipBytes: Uint8Array;
  uncompressedLength: number;
}

export function compressJson(json: string): SerializedJson {
  return {
    etag: `W/"${createHash('sha1').update(json).digest('base64url')}"`,
    // Copied, because zlib returns a view that keeps its whole 16 KiB output chunk alive.
    gzipBytes: new Uint8Array(gzipSync(json)),
    uncompressedLength: Buffer.byteLength(json),
  };
}

export function serializeJson(value: unknown): SerializedJson {
  return compressJson(JSON.stringify(value));
}

// For clients that do not accept gzip.
const uncompressedBodies = new LRUCache<SerializedJson, Buffer>({
  maxSize: MAX_UNCOMPRESSED_CACHE_BYTES,
  sizeCalculation: bytes => bytes.length,
  // One chunk that fits the whole body saves zlib a second buffer and a copy.
  memoMethod: body =>
    gunzipSync(body.gzipBytes, {
      chunkSize: body.uncompressedLength + constants.Z_MIN_CHUNK,
    }),
});

/** Answers 304 when the request's If-None-Match names the body's ETag. */
export function sendSerializedJson(
  request: FastifyRequest,
  reply: FastifyReply,
  body: SerializedJson,
): FastifyReply {
  const vary = reply.getHeader('vary');
  reply
    .header('etag', body.etag)
    .header('cache-control', 'no-cache')
    .header('vary', vary ? `${vary}, Accept-Encoding` : 'Accept-Encoding');
  if (request.headers['if-none-match']?.includes(body.etag)) {
    return reply.status(304).send();
  }
  reply.type('application/json; charset=utf-8');
  return ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')
    ? reply.header('content-encoding', 'gzip').send(body.gzipBytes)
    : reply.send(uncompressedBodies.memo(body));
}
