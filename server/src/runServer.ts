import type { Logger } from 'pino';
import type { Config } from './config';
import { createServer } from './createServer';
import { connectDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { createLogger } from './logger';
import type { SmsSender } from './mail/sender.types';
import { createSmtpMailSender } from './mail/smtpMailSender';
import { FilePhotoStore } from './photos/FilePhotoStore';
import type { PhotoStore } from './photos/photoStore.types';
import { startModels, type ModelSources } from './startModels';
import { StartupError } from './StartupError';

export interface ServerParts extends ModelSources {
  logger?: Logger;
  /** Defaults to files in `PHOTO_DIRECTORY`. */
  photoStore?: PhotoStore;
  /** Phone sign-in is offered only when this is set. */
  smsSender?: SmsSender;
}

export interface RunningServer {
  url: string;
  database: Database;
  /** Stops accepting connections, waits for requests and jobs, then releases everything. */
  close(): Promise<void>;
}

/** Connects, migrates, loads the models and listens. */
export async function runServer(config: Config, parts: ServerParts): Promise<RunningServer> {
  const {
    logger = createLogger(config.LOG_LEVEL),
    photoStore = new FilePhotoStore(config.PHOTO_DIRECTORY),
    smsSender,
  } = parts;
  const mailSender = createSmtpMailSender(config);
  if (mailSender === undefined) {
    logger.warn('SMTP_URL is not set, so e-mail codes and password reset are unavailable');
  }

  const database = await connectDatabase(config, logger);
  await migrateDatabase(database);
  const models = await startModels(config, parts, logger);
  const app = await createServer({
    config,
    logger,
    database,
    photoStore,
    models,
    mailSender,
    smsSender,
  });

  async function close(): Promise<void> {
    await app.close();
    await Promise.all(Object.values(models).map(model => model?.close()));
    await database.$client.end();
  }

  try {
    return { url: await app.listen({ host: config.HOST, port: config.PORT }), database, close };
  } catch (error) {
    await close();
    const { message } = error as Error;
    throw new StartupError(`Cannot listen (${message}). Check HOST, PORT and METRICS_PORT.`);
  }
}
