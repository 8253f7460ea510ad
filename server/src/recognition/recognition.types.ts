import type { Region } from '@katori/core/schemas/meal.schemas';
import type { WorkerPool } from '../models/workerPool';

/** Fractions of the photo's size from the top-left corner. */
export type Point = Pick<Region, 'x' | 'y'>;

export interface Detection {
  region: Region;
  /** The detector's score, from 0 to 1, that `region` is one serving or piece. */
  score: number;
}

export interface Classification {
  /** One log-likelihood for each of the classifier's `classNames`, before any prior. */
  logits: Float32Array;
  /** A unit vector that is similar for similar dishes. */
  embedding: Float32Array;
}

export type Serving = Detection & Classification;

export interface PhotoAnalysis {
  wholePhoto: Classification;
  /** Highest score first. */
  servings: Serving[];
}

/** With `point`, the analysis has one serving: the one at that point. */
export interface PhotoTask {
  photo: Uint8Array;
  point?: Point;
}

/** `jpeg` is the photo to store: upright, at most 1280 px and without metadata. */
export type PhotoResult = { analysis: PhotoAnalysis; jpeg: Uint8Array } | { isCorrupt: true };

export type PhotoRecognizer = WorkerPool<PhotoTask, PhotoResult>;

/** A region of an earlier photo, with the food that the user saved for it. */
export interface PersonalExample {
  foodId: string;
  /** The class that the classifier gave the region. */
  className: string;
  embedding: Float32Array;
}

export interface Candidate {
  foodId: string;
  probability: number;
}

export interface RecognizedFood {
  foodId: string;
  confidence: number;
  /** Likeliest first. */
  alternativeFoodIds: string[];
  region: Region;
  /** Set only for the foods whose pieces can be counted reliably. */
  pieceCount?: number;
  classification: Classification;
}
