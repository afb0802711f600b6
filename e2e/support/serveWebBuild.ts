import { createReadStream, readFileSync, statSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
};

/** Serves a web export on loopback, with index.html for every path that is not a file. */
export function serveWebBuild(directory: string, port: number, apiUrl: string): Server {
  const indexHtml = readFileSync(path.join(directory, 'index.html'), 'utf8').replace(
    '</head>',
    `<script>developmentApiUrl = ${JSON.stringify(apiUrl)};</script></head>`,
  );

  return createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(directory, path.normalize(decodeURIComponent(pathname)));
    if (statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
      response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
      // File names carry a content hash.
      response.setHeader('Cache-Control', 'max-age=31536000, immutable');
      createReadStream(filePath).pipe(response);
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(indexHtml);
    }
  }).listen(port, '127.0.0.1');
}
