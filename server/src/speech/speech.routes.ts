import { CONFIDENCE } from '@katori/core/parser/confidence';
import {
  type ParseVoiceResponse,
  parseVoiceResponseSchema,
} from '@katori/core/schemas/analysis.schemas';
import { MAX_RECORDING_SECONDS } from '@katori/core/schemas/limits';
import { z } from 'zod';
import type { DiaryRepository } from '../diary/DiaryRepository';
import { loadUserContext, type UserContext } from '../diary/userContext';
import type { App } from '../http/http.types';
import { HttpError } from '../http/HttpError';
import { readUpload } from '../http/upload';
import { parseMealForAccount } from '../parsing/parseMealForAccount';
import type { AudioProblem, RecognizedSpeech, SpeechRecognizer } from './speech.types';

/** Holds a minute of 48 kHz stereo WAV with 16-bit samples. */
const MAX_AUDIO_BYTES = 12 * 1024 * 1024;

const PROBLEM_RESPONSES: Record<AudioProblem, { statusCode: number; message: string }> = {
  unsupported_audio: {
    statusCode: 415,
    message:
      'The audio is corrupt or in an unsupported format. Send AAC, WAV, WebM, Ogg, MP3 or FLAC.',
  },
  corrupt_audio: {
    statusCode: 422,
    message: 'The audio is corrupt and could not be decoded. Record it again.',
  },
  empty_audio: { statusCode: 422, message: 'The audio is empty. Record it again.' },
  audio_too_long: {
    statusCode: 413,
    message: `The audio is too long. Record at most ${MAX_RECORDING_SECONDS} seconds.`,
  },
};

interface SpeechDependencies {
  diary: DiaryRepository;
  models: { speech: SpeechRecognizer | undefined };
}

/** A food that only the lexicon brought out is less certain than one that the model heard itself. */
function parseTranscript(
  { transcript, unbiasedTranscript }: RecognizedSpeech,
  userContext: UserContext,
): ParseVoiceResponse {
  const { items, unmatched } = parseMealForAccount(transcript, userContext);
  const heardFoodIds = parseMealForAccount(unbiasedTranscript, userContext).items.map(
    ({ foodId }) => foodId,
  );
  return {
    transcript,
    unmatched,
    items: items.map(item =>
      heardFoodIds.includes(item.foodId)
        ? item
        : { ...item, confidence: Math.min(item.confidence, CONFIDENCE.misspelt) },
    ),
  };
}

export function registerSpeechRoutes(app: App, { diary, models }: SpeechDependencies): void {
  app.post(
    '/meals/parse-voice',
    {
      config: {
        formSchema: z.object({ audio: z.file() }),
        rateLimit: { max: 120, timeWindow: '1 minute' },
      },
      schema: {
        summary: 'Transcribe a spoken meal and find its foods and amounts',
        response: { 200: parseVoiceResponseSchema },
      },
    },
    async request => {
      const { file } = await readUpload(request, { fieldName: 'audio', maxBytes: MAX_AUDIO_BYTES });
      if (!models.speech) {
        throw new HttpError(
          503,
          'model_unavailable',
          'Voice is unavailable right now. Type it instead.',
        );
      }
      const result = await models.speech.runTask(request.accountId, file);
      if ('problem' in result) {
        const { statusCode, message } = PROBLEM_RESPONSES[result.problem];
        throw new HttpError(statusCode, result.problem, message);
      }
      return parseTranscript(result, await loadUserContext(diary, request.accountId));
    },
  );
}
