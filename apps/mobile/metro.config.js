const http = require('node:http');
const { pipeline } = require('node:stream');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The web build carries the QR reader's wasm as it does a font.
config.resolver.assetExts.push('wasm');

// The API serves its own origin only, so `expo start --web` hands calls on to the local server.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  const { url: path, method, headers } = request;
  if (!path.startsWith('/api/')) return metro(request, response, next);
  const server = { host: '127.0.0.1', port: process.env.PORT ?? 4000, path, method, headers };
  const relay = (reply) =>
    pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => {});
  request.pipe(http.request(server, relay).on('error', () => response.destroy()));
};

// NativeWind's own rem is 14 on phones, which would make them differ from the browser.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
