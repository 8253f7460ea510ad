export interface ModelFile {
  /** Path relative to the model directory. */
  path: string;
  /** The publisher's download address. */
  url: string;
  sha256: string;
}

/** EfficientNet-Lite2 by Google, Apache-2.0. */
export const PHOTO_MODEL_FILE: ModelFile = {
  path: 'efficientnet_lite2.tflite',
  url: 'https://storage.googleapis.com/mediapipe-models/image_classifier/efficientnet_lite2/float32/1/efficientnet_lite2.tflite',
  sha256: '94b6c84a5d6de20f932558de213b50e0338dcc06ab83d8d64b12128a476b4b83',
};

export const SPEECH_MODEL_SUBDIRECTORY = 'moonshine-tiny-en';

/** Moonshine tiny-en by Moonshine AI, MIT. */
export const SPEECH_MODEL_FILES: ModelFile[] = Object.entries({
  'encoder_model.ort': '94e90a4654fc45cdfedb77c4c08e1739f48862998e58fada384b25118134f221',
  'decoder_model_merged.ort': 'cf524c4862d36e9e5ab032eddc73637efd822d70e868ac575cf1a46e1e4708a0',
  'tokenizer.bin': '6884b35fd6377d4c4d32336a0bc152f36b64d1e45b6503683cdc238250a8472d',
}).map(([fileName, sha256]) => ({
  path: `${SPEECH_MODEL_SUBDIRECTORY}/${fileName}`,
  url: `https://download.moonshine.ai/model/tiny-en/quantized/tiny-en/${fileName}`,
  sha256,
}));
