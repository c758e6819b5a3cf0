import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
  /** From `performance.now()`. */
  receivedAt: number;
}

export type RequestHandler = (response: ServerResponse, request: RecordedRequest) => void;

export interface LoopbackServer {
  baseUrl: string;
  requests: RecordedRequest[];
  setHandler(handler: RequestHandler): void;
  close(): Promise<void>;
}

/** Client timing that keeps a test short. */
export const FAST_TIMING = { intervalMs: 0, timeoutMs: 10_000 };

export function respondWithJson(body: unknown, status = 200): RequestHandler {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
}

export function respondWithHtml(
  status: number,
  headers: Record<string, string> = {},
): RequestHandler {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'text/html', ...headers }).end('<html></html>');
  };
}

/** Starts an HTTP server on a free port of 127.0.0.1 that records every request. */
export async function startLoopbackServer(initialHandler: RequestHandler): Promise<LoopbackServer> {
  const requests: RecordedRequest[] = [];
  let handler = initialHandler;

  const server = createServer((message, response) => {
    const request: RecordedRequest = {
      method: message.method ?? '',
      url: new URL(message.url ?? '', `http://${message.headers.host}`),
      headers: message.headers,
      body: '',
      receivedAt: performance.now(),
    };
    requests.push(request);
    message.on('data', (chunk) => (request.body += chunk));
    message.on('end', () => handler(response, request));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setHandler(nextHandler) {
      handler = nextHandler;
    },
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
