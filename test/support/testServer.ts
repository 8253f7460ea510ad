import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database';
import { startMailSink } from '../../dev/mailSink';
import {
  resolveDevelopmentPhotoModel,
  resolveDevelopmentSpeechModel,
} from '../../dev/models/resolveDevelopmentModels';
import { loadConfig } from '../../server/src/config';
import { runServer, type ServerParts } from '../../server/src/runServer';
import type { Models } from '../../server/src/startModels';
import { createApiClient, signUpAccount } from './apiClient';

export type ModelName = keyof Models;

interface TestServerOptions extends ServerParts {
  /** The real models to load. The routes of the others answer 503. */
  models?: ModelName[];
  /** Overrides configuration variables. Rate limits are 1000 times the production ones by default. */
  environment?: Record<string, string>;
}

export function getModelSources(models: string[]) {
  return {
    resolvePhotoModel: models.includes('photo') ? resolveDevelopmentPhotoModel : undefined,
    resolveSpeechModel: models.includes('speech') ? resolveDevelopmentSpeechModel : undefined,
  };
}

/** Creates an empty database, a photo directory and a mail sink, and the variables that name them. */
export async function createTestEnvironment() {
  const databaseUrl = getDatabaseUrl(`katori_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'katori-photos-'));
  const mailSink = await startMailSink();
  return {
    mailSink,
    variables: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      PORT: '0',
      PHOTO_DIRECTORY: photoDirectory,
      SMTP_URL: mailSink.url,
      MAIL_FROM: 'Katori <katori@example.com>',
      RATE_LIMIT_MULTIPLIER: '1000',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    },
    /** Returns the one-time code in the latest message to `email`. */
    getLatestCode(email: string) {
      const message = mailSink.messages.findLast(({ to }) => to === email);
      return message?.subject.match(/\d{6}/)?.[0];
    },
    async close() {
      await mailSink.close();
      await dropDatabase(databaseUrl);
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}

/** Starts the real server in this process, on a free port and a fresh migrated database. */
export async function startTestServer({
  models = [],
  environment,
  ...parts
}: TestServerOptions = {}) {
  const testEnvironment = await createTestEnvironment();
  const variables = { ...testEnvironment.variables, ...environment };
  const server = await runServer(loadConfig(variables), {
    ...getModelSources(models),
    ...parts,
  });
  return {
    ...testEnvironment,
    url: server.url,
    database: server.database,
    variables,
    anonymous: createApiClient(server.url),
    signUp: (email?: string) => signUpAccount(server.url, email),
    async close() {
      await server.close();
      await testEnvironment.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
