// The web app's files, sent as they were compressed at build time.
import type { RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

export const webFiles = (webDir: string): RequestHandler =>
  expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      index: false,
      redirect: false,
      cacheControl: false,
      setHeaders(response, path) {
        const lasting = HAS_CONTENT_HASH.test(path);
        response.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
