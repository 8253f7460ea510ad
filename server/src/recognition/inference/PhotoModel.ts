import { fileURLToPath } from 'node:url';
import type { InferenceSession } from 'onnxruntime-node';
import * as onnxRuntime from '../../models/onnxRuntime';
import metadata from '../data/model.generated.json';
import type { Classification, Detection } from '../recognition.types';
import { createRegion } from '../regions';
import type { Bitmap } from './bitmap';
import { computeDotProduct } from './vectors';

const MIN_CHECK_SIMILARITY = 0.95;
const CHECK_IMAGE_SIZE = 256;

function createSession(modelPath: string): Promise<InferenceSession> {
  return onnxRuntime.InferenceSession.create(modelPath, {
    intraOpNumThreads: 2,
    // A spinning thread would take a core from the rest of the server between scans.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    enableMemPattern: false,
  });
}

function getWeightsPath(fileName: string): string {
  return fileURLToPath(new URL(`../data/${fileName}`, import.meta.url));
}

function getValues(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  return outputs[name]?.data as Float32Array;
}

/** Returns diagonal colour gradients. Training stores the embedding of the same image. */
export function createCheckImage(): Bitmap {
  const pixels = Buffer.alloc(CHECK_IMAGE_SIZE ** 2 * 3);
  for (const index of pixels.keys()) {
    const channel = index % 3;
    const column = Math.floor(index / 3) % CHECK_IMAGE_SIZE;
    const row = Math.floor(index / 3 / CHECK_IMAGE_SIZE);
    pixels[index] = (column * (channel + 1) + row * (3 - channel)) % 256;
  }
  return { pixels, width: CHECK_IMAGE_SIZE, height: CHECK_IMAGE_SIZE };
}

/** The downloaded encoder with the two heads that are trained on its features. */
export class PhotoModel {
  private constructor(
    private readonly encoder: InferenceSession,
    private readonly classifier: InferenceSession,
    private readonly detector: InferenceSession,
  ) {}

  /** Rejects when the encoder differs from the one that the heads were trained on. */
  static async loadModel(encoderPath: string): Promise<PhotoModel> {
    const model = new PhotoModel(
      await createSession(encoderPath),
      await createSession(getWeightsPath('classifier.onnx')),
      await createSession(getWeightsPath('detector.onnx')),
    );
    const { embedding } = await model.classifyView(createCheckImage());
    const similarity = computeDotProduct(embedding, metadata.checkEmbedding);
    if (!(similarity >= MIN_CHECK_SIMILARITY)) {
      throw new Error(
        `The encoder ${encoderPath} does not match the classifier: the check image's embedding has ` +
          `cosine similarity ${similarity.toFixed(3)}; expected at least ${MIN_CHECK_SIMILARITY}. ` +
          'Delete the file to rebuild it, or retrain on it (docs/photo-recognition.md).',
      );
    }
    return model;
  }

  async classifyView(view: Bitmap): Promise<Classification> {
    const outputs = await this.classifier.run(await this.encodeView(view));
    return { logits: getValues(outputs, 'logits'), embedding: getValues(outputs, 'embedding') };
  }

  /** Returns one detection for each cell of the feature map, so many are duplicates. */
  async detectServings(view: Bitmap): Promise<Detection[]> {
    const outputs = await this.detector.run(await this.encodeView(view));
    const corners = getValues(outputs, 'corners');
    return Array.from(getValues(outputs, 'scores'), (score, index) => {
      const [left = 0, top = 0, right = 0, bottom = 0] = corners.subarray(index * 4);
      return { score, region: createRegion(left, top, right, bottom) };
    });
  }

  private encodeView({ pixels, width, height }: Bitmap): Promise<InferenceSession.ReturnType> {
    return this.encoder.run({
      pixels: new onnxRuntime.Tensor(new Float32Array(pixels), [1, height, width, 3]),
    });
  }
}
