import type { WorkerPool } from '../models/workerPool';

export type AudioProblem = 'unsupported_audio' | 'corrupt_audio' | 'empty_audio' | 'audio_too_long';

export interface RecognizedSpeech {
  transcript: string;
  /** What the model hears without the lexicon. */
  unbiasedTranscript: string;
}

/** A problem is a value, because an error loses its class on the way out of a worker thread. */
export type SpeechResult = RecognizedSpeech | { problem: AudioProblem };

/** Each task is an encoded audio file. */
export type SpeechRecognizer = WorkerPool<Uint8Array, SpeechResult>;

export interface Transcript {
  text: string;
  /** The negative log probability that the model gives to `text`. */
  cost: number;
  /** The lexicon's bonus less `cost`. */
  score: number;
  /** The part of `score` that is a bonus for non-English words. */
  nonEnglishBonus: number;
  /** The negative log probability that the model gave to each word. */
  wordCosts: number[];
  isUnbiased: boolean;
}
