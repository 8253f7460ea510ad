import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config';
import { createLogger } from './logger';
import { resolvePhotoModel, resolveSpeechModel } from './models/resolveModels';
import { runServer } from './runServer';
import { exitWithError } from './StartupError';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startProductionServer(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const modelOptions = {
    modelDirectory: config.MODEL_DIRECTORY,
    logProgress: (message: string) => logger.info(message),
  };
  const server = await runServer(config, {
    logger,
    resolvePhotoModel: () => resolvePhotoModel(modelOptions),
    resolveSpeechModel: () => resolveSpeechModel(modelOptions),
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) {
      logger.error({ err }, 'Unhandled error');
    }
    logger.info({ signal }, 'Shutting down');
    await server.close();
  });
}

startProductionServer().catch(exitWithError);
