import type { Convolution } from './encoder.types';
import { OnnxGraph } from './OnnxGraph';

/** Part of the cached file's name. Increment it whenever the graph changes. */
const GRAPH_VERSION = 1;
const CONVOLUTION_COUNT = 64;
const OUTPUT_STRIDE = 32;

/** EfficientNet-Lite2's stages of inverted residual blocks (Tan and Le, 2019). */
const STAGES = [
  { blockCount: 1, stride: 1 },
  { blockCount: 3, stride: 2 },
  { blockCount: 3, stride: 2 },
  { blockCount: 4, stride: 2 },
  { blockCount: 4, stride: 1 },
  { blockCount: 5, stride: 2 },
  { blockCount: 1, stride: 1 },
];

const BLOCKS = STAGES.flatMap(({ blockCount, stride }) =>
  Array.from({ length: blockCount }, (_, index) => ({
    stride: index === 0 ? stride : 1,
    hasResidual: index > 0,
  })),
);

/**
 * Blocks whose depthwise activations are output beside the last layer. They keep colour and
 * texture that the last layer, which was trained to separate ImageNet's classes, has discarded.
 */
const OUTPUT_BLOCK_INDEXES = [11, 15];

/** The name under which the encoder built from the weights file with `sourceSha256` is cached. */
export function getEncoderFileName(sourceSha256: string): string {
  return `efficientnet-lite2-${sourceSha256.slice(0, 8)}-v${GRAPH_VERSION}.onnx`;
}

/**
 * Builds EfficientNet-Lite2 without its ImageNet classifier, from its convolutions in execution
 * order. Input `pixels` is [1, height, width, 3]: RGB from 0 to 255, in multiples of 32 pixels.
 * Output `features` is [1, channels, height / 32, width / 32].
 */
export function buildEncoderModel(convolutions: Convolution[]): Uint8Array {
  const graph = new OnnxGraph('efficientnet-lite2');
  const remainingConvolutions = [...convolutions];

  function addScalar(value: number): string {
    return graph.addConstant({ shape: [], values: Float32Array.of(value) });
  }

  function addRelu6(input: string): string {
    return graph.addNode('Clip', [input, addScalar(0), addScalar(6)]);
  }

  function addNextConvolution(input: string, stride = 1): string {
    const convolution = remainingConvolutions.shift();
    if (!convolution) {
      throw new Error(`Expected ${CONVOLUTION_COUNT} convolutions, got ${convolutions.length}.`);
    }
    const { weights, biases } = convolution;
    const isDepthwise = weights.shape[1] === 1;
    const biasTensor = { shape: [biases.length], values: biases };
    return graph.addNode(
      'Conv',
      [input, graph.addConstant(weights), graph.addConstant(biasTensor)],
      {
        auto_pad: 'SAME_UPPER',
        kernel_shape: weights.shape.slice(2),
        strides: [stride, stride],
        group: isDepthwise ? biases.length : 1,
      },
    );
  }

  function addAveragePool(input: string, size: number): string {
    const attributes = { kernel_shape: [size, size], strides: [size, size] };
    return size === 1 ? input : graph.addNode('AveragePool', [input], attributes);
  }

  const pixels = graph.addInput('pixels', [1, 'height', 'width', 3]);
  const centred = graph.addNode('Sub', [pixels, addScalar(127)]);
  const scaled = graph.addNode('Div', [centred, addScalar(128)]);
  const planar = graph.addNode('Transpose', [scaled], { perm: [0, 3, 1, 2] });

  let totalStride = 2;
  let blockInput = addRelu6(addNextConvolution(planar, totalStride));
  const outputs: string[] = [];
  for (const [blockIndex, { stride, hasResidual }] of BLOCKS.entries()) {
    const expanded = blockIndex === 0 ? blockInput : addRelu6(addNextConvolution(blockInput));
    const filtered = addRelu6(addNextConvolution(expanded, stride));
    const projected = addNextConvolution(filtered);
    blockInput = hasResidual ? graph.addNode('Add', [projected, blockInput]) : projected;
    totalStride *= stride;
    if (OUTPUT_BLOCK_INDEXES.includes(blockIndex)) {
      outputs.push(addAveragePool(filtered, OUTPUT_STRIDE / totalStride));
    }
  }
  outputs.push(addRelu6(addNextConvolution(blockInput)));

  const features = graph.addNode('Concat', outputs, { axis: 1 }, 'features');
  return graph.serializeModel(features, [1, 'channels', 'rows', 'columns']);
}
