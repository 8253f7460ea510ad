import type { WorkerPool } from '../models/workerPool';

export type AudioProblem = 'unsupported_audio' | 'corrupt_audio' | 'empty_audio' | 'audio_too_long';

/** A problem is a value, because an error loses its class on the way out of a worker thread. */
export type SpeechResult = { transcript: string } | { problem: AudioProblem };

/** Each task is an encoded audio file. */
export type SpeechRecognizer = WorkerPool<Uint8Array, SpeechResult>;
