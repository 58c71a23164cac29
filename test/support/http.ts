/** A plain HTTP client that knows nothing of the contracts, so tests see what is on the wire. */
export function httpClient(baseUrl: string, headers: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await fetch(baseUrl + path, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answeredJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answeredJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
    withHeaders: (more: Record<string, string>) => httpClient(baseUrl, { ...headers, ...more }),
  };
}

export const simultaneously = <T>(count: number, act: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));
