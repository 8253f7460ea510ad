import type { Logger } from 'pino';
import type { Config } from './config';

/** Functions that return a model's local path, downloading it if needed. */
export interface ModelSources {
  resolvePhotoModel?: () => Promise<string>;
  resolveSpeechModel?: () => Promise<string>;
}

/** A model is `undefined` when it could not be loaded; its routes then answer 503. */
export type Models = Record<
  'photo' | 'speech',
  { getQueueSize(): number; close(): Promise<void> } | undefined
>;

export async function startModels(
  _config: Config,
  _sources: ModelSources,
  _logger: Logger,
): Promise<Models> {
  return { photo: undefined, speech: undefined };
}
