import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** A response body kept compressed: a fifth of the memory, and the form that phones and browsers request. */
export interface SerializedJson {
  etag: string;
  gzipBytes: Uint8Array;
}

export function serializeJson(value: unknown): SerializedJson {
  const json = JSON.stringify(value);
  return {
    etag: `W/"${createHash('sha1').update(json).digest('base64url')}"`,
    // Copied, because zlib returns a view that keeps its whole 16 KiB output chunk alive.
    gzipBytes: new Uint8Array(gzipSync(json)),
  };
}

/** Answers 304 when the request's If-None-Match names the body's ETag. */
export function sendSerializedJson(
  request: FastifyRequest,
  reply: FastifyReply,
  { etag, gzipBytes }: SerializedJson,
): FastifyReply {
  const vary = reply.getHeader('vary');
  reply
    .header('etag', etag)
    .header('cache-control', 'no-cache')
    .header('vary', vary ? `${vary}, Accept-Encoding` : 'Accept-Encoding');
  if (request.headers['if-none-match']?.includes(etag)) {
    return reply.status(304).send();
  }
  reply.type('application/json; charset=utf-8');
  return ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')
    ? reply.header('content-encoding', 'gzip').send(gzipBytes)
    : reply.send(gunzipSync(gzipBytes));
}
