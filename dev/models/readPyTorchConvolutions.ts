import { BufferReader, Parser } from 'pickleparser';
import type { Convolution, FloatTensor } from '../../server/src/recognition/encoder/encoder.types';

const BATCH_NORM_EPSILON = 1e-3;
/** The first pickle holds an 80-bit magic number, which the parser cannot read. */
const MAGIC_NUMBER_PICKLE_BYTES = 15;
const HEADER_PICKLE_COUNT = 2;

/** A persistent id: 'storage', storage class, storage key, device, element count. */
type StorageReference = [string, { prototype: { __name__: string } }, string];

/** The recorded arguments of `torch._utils._rebuild_tensor_v2`, which is never called. */
interface TensorRecord {
  args: [storage: StorageReference, offset: number, shape: number[], strides: number[]];
}

function copyContiguous(record: TensorRecord, storage: Float32Array): FloatTensor {
  const [, offset, shape, strides] = record.args;
  const elementCount = shape.reduce((product, size) => product * size, 1);
  const values = new Float32Array(elementCount).map((_, index) => {
    let storageIndex = offset;
    let remainder = index;
    for (let axis = shape.length - 1; axis >= 0; axis -= 1) {
      const size = shape[axis] ?? 1;
      storageIndex += (remainder % size) * (strides[axis] ?? 0);
      remainder = Math.floor(remainder / size);
    }
    return storage[storageIndex] ?? NaN;
  });
  return { shape, values };
}

/** Reads PyTorch's legacy format: header pickles, the state dict, storage keys, raw storages. */
function readFloatTensors(content: Uint8Array): Map<string, FloatTensor> {
  const reader = new BufferReader(content);
  const parser = new Parser({ persistentResolver: { resolve: reference => reference } });
  reader.skip(MAGIC_NUMBER_PICKLE_BYTES);
  for (let index = 0; index < HEADER_PICKLE_COUNT; index += 1) {
    parser.read(reader);
  }
  const records = Object.entries(parser.read<Record<string, TensorRecord>>(reader)).filter(
    ([name, record]) =>
      name !== '_metadata' && record.args[0][1].prototype.__name__ === 'FloatStorage',
  );
  const floatStorageKeys = new Set(records.map(([, record]) => record.args[0][2]));

  const storages = new Map<string, Float32Array>();
  for (const storageKey of parser.read<string[]>(reader)) {
    // The other storages hold batch normalisation's int64 step counters.
    const elementSize = floatStorageKeys.has(storageKey) ? 4 : 8;
    const bytes = reader.bytes(reader.uint64() * elementSize);
    storages.set(storageKey, new Float32Array(new Uint8Array(bytes).buffer));
  }
  return new Map(
    records.map(([name, record]) => [
      name,
      copyContiguous(record, getRequired(storages, record.args[0][2])),
    ]),
  );
}

function getRequired<Value>(values: Map<string, Value>, key: string): Value {
  const value = values.get(key);
  if (!value) {
    throw new Error(`The checkpoint has no entry "${key}".`);
  }
  return value;
}

function foldBatchNorm(
  weights: FloatTensor,
  getParameter: (name: string) => Float32Array,
): Convolution {
  const variances = getParameter('running_var');
  const means = getParameter('running_mean');
  const scales = getParameter('weight').map(
    (gamma, channel) => gamma / Math.sqrt((variances[channel] ?? NaN) + BATCH_NORM_EPSILON),
  );
  const filterSize = weights.values.length / scales.length;
  return {
    weights: {
      shape: weights.shape,
      values: weights.values.map(
        (weight, index) => weight * (scales[Math.floor(index / filterSize)] ?? NaN),
      ),
    },
    biases: getParameter('bias').map(
      (beta, channel) => beta - (means[channel] ?? NaN) * (scales[channel] ?? NaN),
    ),
  };
}

/** Returns a `.pth` file's convolutions, each folded with the batch normalisation after it. */
export function readPyTorchConvolutions(content: Uint8Array): Convolution[] {
  const tensors = readFloatTensors(content);
  const names = [...tensors.keys()];
  return [...tensors.values()].flatMap((tensor, index) => {
    if (tensor.shape.length !== 4) {
      return [];
    }
    const batchNormName = names[index + 1]?.replace(/\.weight$/, '');
    return foldBatchNorm(tensor, name => getRequired(tensors, `${batchNormName}.${name}`).values);
  });
}
