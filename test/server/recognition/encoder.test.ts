import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { resolveDevelopmentPhotoModel } from '../../../dev/models/resolveDevelopmentModels';
import { InferenceSession, Tensor } from '../../../server/src/models/onnxRuntime';
import { createCheckImage } from '../../../server/src/recognition/inference/PhotoModel';
import { startPhotoRecognizer } from '../../../server/src/recognition/photoRecognizer';

let encoderPath: string;

beforeAll(async () => {
  encoderPath = await resolveDevelopmentPhotoModel();
});

it('gives the same last layer as the efficientnet_lite_pytorch package', async () => {
  const session = await InferenceSession.create(encoderPath, { intraOpNumThreads: 1 });
  const pixels = new Tensor(new Float32Array(createCheckImage().pixels), [1, 256, 256, 3]);
  const { features } = await session.run({ pixels });
  const lastLayer = (features!.data as Float32Array).subarray(-1280 * 64);
  const channelMeans = [966, 314, 467, 1064].map(
    channel =>
      lastLayer.subarray(channel * 64, (channel + 1) * 64).reduce((sum, value) => sum + value) / 64,
  );
  expect(channelMeans).toEqual([5.069, 4.846, 4.811, 3.631].map(mean => expect.closeTo(mean, 2)));
});

it('refuses to start with an encoder that the classifier was not trained on', async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'katori-encoder-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const alteredPath = join(outputDirectory, 'altered.onnx');
  const content = await readFile(encoderPath);
  // The last convolution's weights are the last 1.8 MB of the file.
  await writeFile(
    alteredPath,
    content.fill(0, content.length - 1_500_000, content.length - 100_000),
  );
  await expect(startPhotoRecognizer(alteredPath, 1)).rejects.toThrow(
    'does not match the classifier',
  );
});
