import type { ProxyOptions } from 'vite';

/** Serves the API at `/api` on the preview's origin, so that the server needs no CORS headers. */
export function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return { '/api/': { target: apiUrl, rewrite: path => path.replace('/api', '') } };
}
