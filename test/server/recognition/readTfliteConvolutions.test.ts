import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Builder } from 'flatbuffers';
import { describe, expect, it } from 'vitest';
import { readTfliteConvolutions } from '../../../server/src/recognition/encoder/readTfliteConvolutions';

/** Builds a float32 model of one convolution, whose weights have shape [1, 1, 2, 2]. */
function createFloat32Model(weights: number[], bias: number) {
  const builder = new Builder();
  function addVector(values: ArrayLike<number>, method: 'addInt8' | 'addInt32' | 'addOffset') {
    builder.startVector(method === 'addInt8' ? 1 : 4, values.length, 4);
    Array.from(values)
      .reverse()
      .forEach(value => builder[method](value));
    return builder.endVector();
  }
  function addTable(offsets: Record<number, number>, integers: Record<number, number> = {}) {
    builder.startObject(5);
    Object.entries(offsets).forEach(([index, offset]) =>
      builder.addFieldOffset(Number(index), offset, 0),
    );
    Object.entries(integers).forEach(([index, value]) =>
      builder.addFieldInt32(Number(index), value, 0),
    );
    return builder.endObject();
  }
  const addTables = (...tables: number[]) => addVector(tables, 'addOffset');
  const addBuffer = (values: number[]) =>
    addTable({ 0: addVector(new Uint8Array(Float32Array.from(values).buffer), 'addInt8') });
  const addTensor = (shape: number[], bufferIndex: number) =>
    addTable({ 0: addVector(shape, 'addInt32') }, { 2: bufferIndex });

  const subgraph = addTable({
    0: addTables(addTensor([1, 8, 8, 2], 0), addTensor([1, 1, 2, 2], 1), addTensor([1], 2)),
    3: addTables(addTable({ 1: addVector([0, 1, 2], 'addInt32') })),
  });
  const model = addTable({
    1: addTables(addTable({}, { 0: 3 })),
    2: addTables(subgraph),
    4: addTables(addBuffer([]), addBuffer(weights), addBuffer([bias])),
  });
  builder.finish(model, 'TFL3');
  return builder.asUint8Array();
}

// The expected values were read with the PyPI package `tflite`, which is generated from the schema.
describe("Google's float16 Objectron model", () => {
  const modelPath = createRequire(import.meta.url).resolve(
    '@mediapipe/objectron/object_detection_3d_cup.tflite',
  );
  const convolutions = readTfliteConvolutions(readFileSync(modelPath));

  it('gives all 47 convolutions with all their parameters', () => {
    const sizes = convolutions.map(({ weights, biases }) => weights.values.length + biases.length);
    expect(sizes).toHaveLength(47);
    expect(sizes.reduce((sum, size) => sum + size)).toBe(2_568_096);
  });

  it('has its convolution weights moved to channels-first order', () => {
    const { shape, values } = convolutions[0]!.weights;
    expect(shape).toEqual([24, 3, 3, 3]);
    // Filter 1, channel 2, row 0, column 1.
    expect(values[27 + 2 * 9 + 1]).toBe(0.4599609375);
  });

  it('has its depthwise weights split into one filter per channel', () => {
    const { weights, biases } = convolutions[1]!;
    expect(weights.shape).toEqual([24, 1, 3, 3]);
    // Channel 3, row 2, column 1.
    expect(weights.values[3 * 9 + 2 * 3 + 1]).toBe(-0.09808349609375);
    expect(biases[3]).toBe(0.01157379150390625);
  });
});

it('reads float32 weights', () => {
  expect(readTfliteConvolutions(createFloat32Model([1, 2, 3, 4], 0.5))).toEqual([
    {
      weights: { shape: [1, 2, 1, 2], values: Float32Array.of(1, 3, 2, 4) },
      biases: Float32Array.of(0.5),
    },
  ]);
});

it('refuses a file that is not a TFLite model', () => {
  expect(() => readTfliteConvolutions(Buffer.from('<html>Not found</html>'))).toThrow(
    'not a TFLite model',
  );
});
