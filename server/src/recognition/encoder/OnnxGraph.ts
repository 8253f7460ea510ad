import Pbf from 'pbf';
import type { FloatTensor } from './encoder.types';

// Field numbers and enumerations from https://github.com/onnx/onnx/blob/main/onnx/onnx.proto
const MODEL = { irVersion: 1, graph: 7, opsetImport: 8 };
const OPSET = { version: 2 };
const GRAPH = { node: 1, name: 2, initializer: 5, input: 11, output: 12 };
const NODE = { input: 1, output: 2, opType: 4, attribute: 5 };
const ATTRIBUTE = { name: 1, int: 3, string: 4, ints: 8, type: 20 };
const ATTRIBUTE_TYPE = { int: 2, string: 3, ints: 7 };
const TENSOR = { dims: 1, dataType: 2, name: 8, rawData: 9 };
const VALUE_INFO = { name: 1, type: 2 };
const TYPE = { tensorType: 1 };
const TENSOR_TYPE = { elementType: 1, shape: 2 };
const SHAPE = { dimension: 1 };
const DIMENSION = { value: 1, parameter: 2 };
const FLOAT_DATA_TYPE = 1;
const IR_VERSION = 8;
const OPSET_VERSION = 17;

type AttributeValue = number | string | number[];
/** A string names a dimension whose size is chosen at run time. */
type Shape = (number | string)[];
/** A protocol buffer field: its number, and an integer, string, byte array or nested message. */
type Field = [number, number | string | Uint8Array | Field[]];

function writeFields(fields: Field[], writer: Pbf): void {
  for (const [fieldNumber, value] of fields) {
    if (typeof value === 'number') {
      writer.writeVarintField(fieldNumber, value);
    } else if (typeof value === 'string') {
      writer.writeStringField(fieldNumber, value);
    } else if (value instanceof Uint8Array) {
      writer.writeBytesField(fieldNumber, value);
    } else {
      writer.writeMessage(fieldNumber, writeFields, value);
    }
  }
}

function createRepeatedField(fieldNumber: number, values: Field[1][]): Field[] {
  return values.map(value => [fieldNumber, value]);
}

function createAttribute([name, value]: [string, AttributeValue]): Field[] {
  const scalarType = typeof value === 'string' ? 'string' : 'int';
  const type = Array.isArray(value) ? 'ints' : scalarType;
  return [
    [ATTRIBUTE.name, name],
    [ATTRIBUTE.type, ATTRIBUTE_TYPE[type]],
    ...createRepeatedField(ATTRIBUTE[type], [value].flat()),
  ];
}

function createValueInfo(name: string, shape: Shape): Field[] {
  const dimensions = shape.map((size): Field[] => [
    [typeof size === 'number' ? DIMENSION.value : DIMENSION.parameter, size],
  ]);
  const tensorType: Field[] = [
    [TENSOR_TYPE.elementType, FLOAT_DATA_TYPE],
    [TENSOR_TYPE.shape, createRepeatedField(SHAPE.dimension, dimensions)],
  ];
  return [
    [VALUE_INFO.name, name],
    [VALUE_INFO.type, [[TYPE.tensorType, tensorType]]],
  ];
}

/** Builds a float32 ONNX model. Each `add` method returns the name of the value that it defines. */
export class OnnxGraph {
  private readonly fields: Field[];

  constructor(name: string) {
    this.fields = [[GRAPH.name, name]];
  }

  addInput(name: string, shape: Shape): string {
    this.fields.push([GRAPH.input, createValueInfo(name, shape)]);
    return name;
  }

  addConstant({ shape, values }: FloatTensor): string {
    const name = `constant_${this.fields.length}`;
    const tensor: Field[] = [
      ...createRepeatedField(TENSOR.dims, shape),
      [TENSOR.dataType, FLOAT_DATA_TYPE],
      [TENSOR.name, name],
      [TENSOR.rawData, new Uint8Array(values.buffer, values.byteOffset, values.byteLength)],
    ];
    this.fields.push([GRAPH.initializer, tensor]);
    return name;
  }

  addNode(
    operator: string,
    inputs: string[],
    attributes: Record<string, AttributeValue> = {},
    outputName = `${operator}_${this.fields.length}`,
  ): string {
    const node: Field[] = [
      ...createRepeatedField(NODE.input, inputs),
      [NODE.output, outputName],
      [NODE.opType, operator],
      ...createRepeatedField(NODE.attribute, Object.entries(attributes).map(createAttribute)),
    ];
    this.fields.push([GRAPH.node, node]);
    return outputName;
  }

  serializeModel(outputName: string, outputShape: Shape): Uint8Array {
    const model: Field[] = [
      [MODEL.irVersion, IR_VERSION],
      [MODEL.opsetImport, [[OPSET.version, OPSET_VERSION]]],
      [MODEL.graph, [...this.fields, [GRAPH.output, createValueInfo(outputName, outputShape)]]],
    ];
    const writer = new Pbf();
    writeFields(model, writer);
    return writer.finish();
  }
}
