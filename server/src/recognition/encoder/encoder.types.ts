export interface FloatTensor {
  shape: number[];
  values: Float32Array;
}

/** A convolution's parameters, with batch normalisation folded in. */
export interface Convolution {
  /** Shape [output channels, input channels per group, height, width]. */
  weights: FloatTensor;
  biases: Float32Array;
}
