import { once } from 'node:events';
import type { Server } from 'node:http';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { LOOPBACK_HOST, PROJECT_DIRECTORY } from './environment';

const FONT_DIRECTORIES = {
  '/fonts/icons': '@react-native-vector-icons/material-design-icons/fonts',
  '/fonts/roboto': '@fontsource-variable/roboto/files',
};

interface PreviewServerOptions {
  port: number;
  apiUrl: string;
  /** Serves the JavaScript bundle and its image assets. */
  bundleHandler: RequestHandler;
}

/** Serves the preview. It proxies /api on the page's own origin, so the API needs no CORS. */
export async function startPreviewServer({
  port,
  apiUrl,
  bundleHandler,
}: PreviewServerOptions): Promise<Server> {
  const apiProxy = createProxyMiddleware({
    target: apiUrl,
    // The app links to /api/admin, whose pages continue under /admin/.
    pathFilter: ['/api/', '/admin/'],
    pathRewrite: { '^/api': '' },
  });
  const app = express();
  app.use(apiProxy);
  app.get('/', (_request, response) =>
    response.sendFile('dev/preview/index.html', { root: PROJECT_DIRECTORY }),
  );
  for (const [urlPath, directory] of Object.entries(FONT_DIRECTORIES)) {
    const fontDirectory = path.join(
      PROJECT_DIRECTORY,
      'node_modules',
      directory,
    );
    app.use(urlPath, express.static(fontDirectory));
  }
  app.use(bundleHandler);

  const server = app.listen(port, LOOPBACK_HOST);
  server.on('upgrade', apiProxy.upgrade);
  await once(server, 'listening');
  return server;
}
