import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';

const LAYER_COUNT = 6;
const HEAD_COUNT = 8;
const HEAD_SIZE = 36;

/** Each worker thread uses one core; concurrency comes from the number of workers. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
};

function getCacheNames(attention: 'encoder' | 'decoder'): string[] {
  return Array.from({ length: LAYER_COUNT }, (_, layer) =>
    ['key', 'value'].map(part => `${layer}.${attention}.${part}`),
  ).flat();
}

const ENCODER_CACHE_NAMES = getCacheNames('encoder');
const DECODER_CACHE_NAMES = getCacheNames('decoder');

/** The decoder's inputs other than the tokens: the encoded audio and the attention caches. */
type DecoderState = Record<string, Tensor>;

export interface DecoderInput {
  tokenId: number;
  /** The row of the previous step that this token continues. */
  parentRow: number;
}

interface ModelToken {
  /** Empty for control tokens and for characters outside ASCII. */
  text: string;
  /** The lower-case letters and digits of `text`. */
  letters: string;
  continuesWord: boolean;
}

function createToken(piece: string): ModelToken {
  const text = /^[ -;?-~]+$/.test(piece) ? piece : '';
  return {
    text,
    letters: text.toLowerCase().replace(/[^a-z\d']/g, ''),
    continuesWord: /^[a-z\d']/i.test(text),
  };
}

function getTensor(tensors: Partial<Record<string, Tensor>>, name: string): Tensor {
  const tensor = tensors[name];
  if (!tensor) {
    throw new Error(`Moonshine has no tensor named "${name}"`);
  }
  return tensor;
}

/** `file` holds each token's UTF-8 bytes in id order, after a length of one or two bytes. */
function readTokens(file: Buffer): ModelToken[] {
  const texts: string[] = [];
  for (let offset = 0; offset < file.length;) {
    const firstByte = file.readUInt8(offset++);
    const length = firstByte < 128 ? firstByte : file.readUInt8(offset++) * 128 + firstByte - 128;
    texts.push(file.toString('utf8', offset, offset + length).replaceAll('▁', ' '));
    offset += length;
  }
  return texts.map(createToken);
}

function selectRows(tensor: Tensor, rows: number[]): Tensor {
  const [rowCount = 1, ...rowDimensions] = tensor.dims;
  const source = tensor.data as Float32Array;
  const rowLength = source.length / rowCount;
  const selected = new Float32Array(rows.length * rowLength);
  rows.forEach((row, index) => {
    selected.set(source.subarray(row * rowLength, (row + 1) * rowLength), index * rowLength);
  });
  return new Tensor(selected, [rows.length, ...rowDimensions]);
}

export class MoonshineModel {
  private constructor(
    private readonly encoder: InferenceSession,
    private readonly decoder: InferenceSession,
    /** Indexed by token id. */
    readonly tokens: ModelToken[],
  ) {}

  static async load(modelDirectory: string): Promise<MoonshineModel> {
    const createSession = (fileName: string): Promise<InferenceSession> =>
      InferenceSession.create(path.join(modelDirectory, fileName), SESSION_OPTIONS);
    // Loading the two at once raises the process's peak memory.
    const encoder = await createSession('encoder_model.ort');
    const decoder = await createSession('decoder_model_merged.ort');
    const tokenizer = await readFile(path.join(modelDirectory, 'tokenizer.bin'));
    return new MoonshineModel(encoder, decoder, readTokens(tokenizer));
  }

  async encodeAudio(samples: Float32Array): Promise<DecoderState> {
    const mask = new Tensor(new BigInt64Array(samples.length).fill(1n), [1, samples.length]);
    const outputs = await this.encoder.run({
      input_values: new Tensor(samples, [1, samples.length]),
      attention_mask: mask,
    });
    const emptyCache = new Tensor(new Float32Array(0), [1, HEAD_COUNT, 0, HEAD_SIZE]);
    return {
      encoder_hidden_states: getTensor(outputs, 'last_hidden_state'),
      encoder_attention_mask: mask,
      use_cache_branch: new Tensor([false]),
      ...Object.fromEntries(
        [...ENCODER_CACHE_NAMES, ...DECODER_CACHE_NAMES].map(name => [
          `past_key_values.${name}`,
          emptyCache,
        ]),
      ),
    };
  }

  /** Returns the next token's logits for each of `inputs`. The first step takes exactly one input. */
  async decodeStep(
    state: DecoderState,
    inputs: DecoderInput[],
  ): Promise<{ getLogits(row: number): Float32Array; state: DecoderState }> {
    const parentRows = inputs.map(({ parentRow }) => parentRow);
    const feeds = { ...state };
    for (const name of DECODER_CACHE_NAMES) {
      feeds[`past_key_values.${name}`] = selectRows(
        getTensor(state, `past_key_values.${name}`),
        parentRows,
      );
    }
    feeds.input_ids = new Tensor(
      BigInt64Array.from(inputs, ({ tokenId }) => BigInt(tokenId)),
      [inputs.length, 1],
    );

    // Only the first step computes the encoder cache. Its single row is broadcast to every beam.
    const isFirstStep = !getTensor(state, 'use_cache_branch').data[0];
    const cacheNames = isFirstStep
      ? [...ENCODER_CACHE_NAMES, ...DECODER_CACHE_NAMES]
      : DECODER_CACHE_NAMES;
    const outputs = await this.decoder.run(feeds, [
      'logits',
      ...cacheNames.map(name => `present.${name}`),
    ]);

    const logits = getTensor(outputs, 'logits').data as Float32Array;
    const rowLength = logits.length / inputs.length;
    const caches = cacheNames.map(name => [
      `past_key_values.${name}`,
      getTensor(outputs, `present.${name}`),
    ]);
    return {
      getLogits: row => logits.subarray(row * rowLength, (row + 1) * rowLength),
      state: { ...state, ...Object.fromEntries(caches), use_cache_branch: new Tensor([true]) },
    };
  }
}
