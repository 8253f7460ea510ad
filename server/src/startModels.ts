import type { Logger } from 'pino';
import type { Config } from './config';
import { startPhotoRecognizer } from './recognition/photoRecognizer';
import type { PhotoRecognizer } from './recognition/recognition.types';
import type { SpeechRecognizer } from './speech/speech.types';
import { startSpeechRecognizer } from './speech/speechRecognizer';

/** Returns a model's local path, downloading it if needed. */
type ModelResolver = () => Promise<string>;

export interface ModelSources {
  resolvePhotoModel?: ModelResolver;
  resolveSpeechModel?: ModelResolver;
}

/** A model is `undefined` when it could not be loaded; its routes then answer 503. */
export type Models = {
  photo: PhotoRecognizer | undefined;
  speech: SpeechRecognizer | undefined;
};

export async function startModels(
  config: Config,
  sources: ModelSources,
  logger: Logger,
): Promise<Models> {
  async function startModel<Model>(
    name: keyof Models,
    resolveModel: ModelResolver | undefined,
    startWorkers: (modelPath: string) => Promise<Model>,
  ): Promise<Model | undefined> {
    try {
      return resolveModel && (await startWorkers(await resolveModel()));
    } catch (error) {
      logger.error({ err: error }, `The ${name} model did not load, so its routes answer 503`);
      return undefined;
    }
  }

  const [photo, speech] = await Promise.all([
    startModel('photo', sources.resolvePhotoModel, encoderPath =>
      startPhotoRecognizer(encoderPath, config.PHOTO_WORKER_COUNT),
    ),
    startModel('speech', sources.resolveSpeechModel, modelDirectory =>
      startSpeechRecognizer({ modelDirectory, workerCount: config.SPEECH_WORKER_COUNT }),
    ),
  ]);
  return { photo, speech };
}
