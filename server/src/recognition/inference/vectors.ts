export function computeDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

export function averageVectors(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((value, index) => (value + (second[index] ?? 0)) / 2);
}

export function normalizeVector(vector: Float32Array): Float32Array {
  const norm = Math.sqrt(computeDotProduct(vector, vector));
  return vector.map(value => value / norm);
}
