await import('./build-server.mjs');
await import('./build-web.mjs');
