import { ByteBuffer } from 'flatbuffers';
import type { Convolution, FloatTensor } from './encoder.types';

// Field indexes and enumerations from TensorFlow Lite's schema.fbs, version 3.
const MODEL = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const OPERATOR_CODE = { builtinCodeByte: 0 };
const SUBGRAPH = { tensors: 0, operators: 3 };
const OPERATOR = { opcodeIndex: 0, inputs: 1, outputs: 2 };
const TENSOR = { shape: 0, type: 1, buffer: 2 };
const BUFFER = { data: 0 };
const BUILTIN_OPERATOR = { convolution: 3, depthwiseConvolution: 4, dequantize: 6 };
const TENSOR_TYPE = { float32: 0, float16: 1 };

/** A FlatBuffers table whose fields are read by index. An absent field is 0 or empty. */
class Table {
  constructor(
    private readonly buffer: ByteBuffer,
    private readonly position: number,
  ) {}

  readInt8(fieldIndex: number): number {
    const offset = this.getFieldOffset(fieldIndex);
    return offset === 0 ? 0 : this.buffer.readInt8(this.position + offset);
  }

  readInt32(fieldIndex: number): number {
    const offset = this.getFieldOffset(fieldIndex);
    return offset === 0 ? 0 : this.buffer.readInt32(this.position + offset);
  }

  /** Returns a copy, which is aligned for any typed array. */
  readBytes(fieldIndex: number): ArrayBuffer {
    const { start, length } = this.getVector(fieldIndex);
    return new Uint8Array(this.buffer.bytes().subarray(start, start + length)).buffer;
  }

  readInt32s(fieldIndex: number): number[] {
    return this.getElementPositions(fieldIndex).map(position => this.buffer.readInt32(position));
  }

  readTables(fieldIndex: number): Table[] {
    return this.getElementPositions(fieldIndex).map(
      position => new Table(this.buffer, this.buffer.__indirect(position)),
    );
  }

  private getFieldOffset(fieldIndex: number): number {
    return this.buffer.__offset(this.position, 4 + 2 * fieldIndex);
  }

  private getVector(fieldIndex: number): { start: number; length: number } {
    const offset = this.getFieldOffset(fieldIndex);
    const position = this.position + offset;
    return offset === 0
      ? { start: 0, length: 0 }
      : { start: this.buffer.__vector(position), length: this.buffer.__vector_len(position) };
  }

  private getElementPositions(fieldIndex: number): number[] {
    const { start, length } = this.getVector(fieldIndex);
    return Array.from({ length }, (_, index) => start + 4 * index);
  }
}

/** Decodes a finite IEEE 754 half-precision number. Node 20 has no Float16Array. */
function decodeFloat16(bits: number): number {
  const sign = bits & 0x8000 ? -1 : 1;
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 0x400;
  return sign * (exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15));
}

function decodeValues(data: ArrayBuffer, tensorType: number): Float32Array {
  if (tensorType === TENSOR_TYPE.float32) {
    return new Float32Array(data);
  }
  if (tensorType === TENSOR_TYPE.float16) {
    return Float32Array.from(new Uint16Array(data), decodeFloat16);
  }
  throw new Error(`Unsupported TFLite tensor type ${tensorType}; expected float32 or float16.`);
}

/** Transposes [count, height, width, channels] to [count, channels, height, width]. */
function transposeWeights({ shape, values }: FloatTensor, isDepthwise: boolean): FloatTensor {
  const [count = 0, height = 0, width = 0, channelCount = 0] = shape;
  const area = height * width;
  return {
    // TFLite stores depthwise weights as one filter; ONNX expects one filter per channel.
    shape: isDepthwise ? [channelCount, 1, height, width] : [count, channelCount, height, width],
    values: values.map((_, index) => {
      const filterStart = index - (index % (area * channelCount));
      const channelIndex = Math.floor((index - filterStart) / area);
      return values[filterStart + (index % area) * channelCount + channelIndex] ?? 0;
    }),
  };
}

/** Returns the convolutions of a float32 or float16 `.tflite` model in execution order. */
export function readTfliteConvolutions(content: Uint8Array): Convolution[] {
  const byteBuffer = new ByteBuffer(content);
  const model = new Table(byteBuffer, byteBuffer.__indirect(0));
  const [subgraph] = byteBuffer.__has_identifier('TFL3') ? model.readTables(MODEL.subgraphs) : [];
  if (!subgraph) {
    throw new Error('The file is not a TFLite model: it has no TFL3 identifier or no subgraph.');
  }
  const buffers = model.readTables(MODEL.buffers);
  const tensors = subgraph.readTables(SUBGRAPH.tensors);
  const builtinCodes = model
    .readTables(MODEL.operatorCodes)
    .map(operatorCode => operatorCode.readInt8(OPERATOR_CODE.builtinCodeByte));
  // A float16 model feeds each convolution from a DEQUANTIZE operator, whose input has the data.
  const dequantizeInputByOutput = new Map<number, number>();

  function readConstant(tensorIndex: number): FloatTensor {
    const tensor = tensors[dequantizeInputByOutput.get(tensorIndex) ?? tensorIndex];
    const data = tensor && buffers[tensor.readInt32(TENSOR.buffer)]?.readBytes(BUFFER.data);
    if (!tensor || !data?.byteLength) {
      throw new Error(`TFLite tensor ${tensorIndex} has no constant data.`);
    }
    const values = decodeValues(data, tensor.readInt8(TENSOR.type));
    return { shape: tensor.readInt32s(TENSOR.shape), values };
  }

  const convolutions: Convolution[] = [];
  for (const operator of subgraph.readTables(SUBGRAPH.operators)) {
    const builtinCode = builtinCodes[operator.readInt32(OPERATOR.opcodeIndex)];
    const isDepthwise = builtinCode === BUILTIN_OPERATOR.depthwiseConvolution;
    const [inputIndex = -1, weightIndex = -1, biasIndex = -1] = operator.readInt32s(
      OPERATOR.inputs,
    );
    if (builtinCode === BUILTIN_OPERATOR.dequantize) {
      const [outputIndex = -1] = operator.readInt32s(OPERATOR.outputs);
      dequantizeInputByOutput.set(outputIndex, inputIndex);
    } else if (builtinCode === BUILTIN_OPERATOR.convolution || isDepthwise) {
      convolutions.push({
        weights: transposeWeights(readConstant(weightIndex), isDepthwise),
        biases: readConstant(biasIndex).values,
      });
    }
  }
  return convolutions;
}
