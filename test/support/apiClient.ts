/** A JSON client over real HTTP. A string or Buffer body is sent as it is. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ) {
    const isRawBody = typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRawBody ? (body as RequestInit['body']) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      bytes.length > 0 &&
      response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    sendRequest,
    get: (path: string, headers = {}) =>
      sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body?: unknown, headers = {}) =>
      sendRequest('PUT', path, body, headers),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}
