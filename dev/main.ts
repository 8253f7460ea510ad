import path from 'node:path';
import { createServer as createViteServer } from 'vite';
import { loadConfig } from '../server/src/config';
import type { SmsSender } from '../server/src/mail/sender.types';
import { runServer } from '../server/src/runServer';
import { exitWithError } from '../server/src/StartupError';
import { createApiProxy } from './apiProxy';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { startMailSink } from './mailSink';
import {
  resolveDevelopmentPhotoModel,
  resolveDevelopmentSpeechModel,
} from './models/resolveDevelopmentModels';
import { createSampleAccountIfMissing, SAMPLE_CREDENTIALS } from './sample/sampleAccount';

const consoleSmsSender: SmsSender = {
  sendSms: async ({ to, text }) => console.log(`SMS to ${to}: ${text}`),
};

async function startDevelopmentServers(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const mailSink = await startMailSink(({ to, subject }) =>
    console.log(`E-mail to ${to}: ${subject}`),
  );

  const config = loadConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailSink.url,
    MAIL_FROM: 'Katori <katori@example.com>',
  });
  const api = await runServer(config, {
    smsSender: consoleSmsSender,
    resolvePhotoModel: resolveDevelopmentPhotoModel,
    resolveSpeechModel: resolveDevelopmentSpeechModel,
  });
  await createSampleAccountIfMissing(api);

  const preview = await createViteServer({
    configFile: path.join(import.meta.dirname, 'web/vite.config.ts'),
    clearScreen: false,
    server: { host: '127.0.0.1', proxy: createApiProxy(api.url) },
  });
  await preview.listen();

  console.log(`
Katori is running. Press Ctrl+C to stop it.

  Preview    ${preview.resolvedUrls?.local[0]}
  API        ${api.url}
  E-mail     ${SAMPLE_CREDENTIALS.email}
  Password   ${SAMPLE_CREDENTIALS.password}

One-time codes are printed here instead of being sent.
`);
}

startDevelopmentServers().catch(exitWithError);
