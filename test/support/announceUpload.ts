import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** Sends only the headers of a POST of `byteCount` bytes, so a response proves that the body was not awaited. */
export async function announceUpload(url, token, contentType, byteCount) {
  const upload = request(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': contentType,
      'content-length': byteCount,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  const body = await json(response);
  upload.destroy();
  return { status: response.statusCode, body };
}
