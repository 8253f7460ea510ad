// ONNX Runtime has a telemetry endpoint. It reads this variable when it loads, so it is imported
// dynamically, after the assignment. For a worker thread, `startWorkerPool` sets it.
process.env.ORT_DISABLE_TELEMETRY = '1';

export const { InferenceSession, Tensor } = await import('onnxruntime-node');
