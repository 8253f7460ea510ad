import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildEncoderModel, getEncoderFileName } from '../recognition/encoder/buildEncoderModel';
import { readTfliteConvolutions } from '../recognition/encoder/readTfliteConvolutions';
import { writeFileAtomically } from '../writeFileAtomically';
import { downloadModelFile, type DownloadOptions } from './downloadModelFile';
import { PHOTO_MODEL_FILE, SPEECH_MODEL_FILES, SPEECH_MODEL_SUBDIRECTORY } from './modelFiles';

/** Returns the path of the photo encoder, converting Google's file to ONNX on first use. */
export async function resolvePhotoModel(options: DownloadOptions): Promise<string> {
  const encoderPath = join(options.modelDirectory, getEncoderFileName(PHOTO_MODEL_FILE.sha256));
  if (!existsSync(encoderPath)) {
    const tflitePath = await downloadModelFile(PHOTO_MODEL_FILE, options);
    const convolutions = readTfliteConvolutions(await readFile(tflitePath));
    await writeFileAtomically(encoderPath, buildEncoderModel(convolutions));
  }
  return encoderPath;
}

/** Returns the directory that holds Moonshine's three files, downloading missing ones. */
export async function resolveSpeechModel(options: DownloadOptions): Promise<string> {
  for (const file of SPEECH_MODEL_FILES) {
    await downloadModelFile(file, options);
  }
  return join(options.modelDirectory, SPEECH_MODEL_SUBDIRECTORY);
}
