/** `npm run dev`: starts the bundler and, when DATABASE_URL is set, the server. */
import { concurrently } from 'concurrently';

const serverPort = process.env.PORT ?? '3000';
const hasDatabase = Boolean(process.env.DATABASE_URL);

const appCommand = {
  name: 'app',
  command: 'expo start dev --dev-client --offline',
  env: {
    // The Expo CLI calls Promise.withResolvers on each rebuild, and Node 20 lacks it.
    NODE_OPTIONS: `--require promise.withresolvers/auto ${process.env.NODE_OPTIONS ?? ''}`,
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_DEV_SERVER_PORT: hasDatabase ? serverPort : '',
  },
};
const serverCommand = { name: 'server', command: 'tsx dev/server.ts', env: { PORT: serverPort } };

// Raw output keeps the bundler's QR code and key commands.
const { result } = concurrently(hasDatabase ? [appCommand, serverCommand] : [appCommand], {
  raw: true,
  killOthersOn: ['failure', 'success'],
});
result.catch(() => {
  process.exitCode = 1;
});
