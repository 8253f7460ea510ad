import libsamplerate from '@alexanderolsen/libsamplerate-js';
import { MAX_RECORDING_SECONDS } from '@katori/core/schemas/limits';
import decode from 'audio-decode';
import {
  ADTS,
  BufferSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';
import type { AudioProblem } from './speech.types';

export const SAMPLE_RATE = 16_000;

const FORMATS = [MP4, QTFF, WAVE, WEBM, MATROSKA, OGG, FLAC, MP3, ADTS];
/** A recorder that is stopped at the limit still writes its last buffers. */
const MAX_SECONDS = MAX_RECORDING_SECONDS + 0.9;
/** The shortest packets in use last 10 ms. This bounds the work for a file with false timestamps. */
const MAX_PACKET_COUNT = Math.ceil(MAX_SECONDS * 100);
const MIN_SOURCE_SAMPLE_RATE = 8000;
const MAX_SOURCE_SAMPLE_RATE = 192_000;

type DecodeResult = { samples: Float32Array } | { problem: AudioProblem };

/** Reads only the container, so an hour of audio is refused without being decoded. */
async function findContainerProblem(audio: Uint8Array): Promise<AudioProblem | undefined> {
  const input = new Input({ source: new BufferSource(audio), formats: FORMATS });
  if (!(await input.canRead())) {
    return 'unsupported_audio';
  }
  const track = await input.getPrimaryAudioTrack();
  if (!track) {
    return 'corrupt_audio';
  }
  const sampleRate = await track.getSampleRate();
  if (sampleRate < MIN_SOURCE_SAMPLE_RATE || sampleRate > MAX_SOURCE_SAMPLE_RATE) {
    return 'unsupported_audio';
  }
  const { packetCount, averagePacketRate } = await track.computePacketStats(MAX_PACKET_COUNT + 1);
  if (packetCount === 0) {
    return 'empty_audio';
  }
  const isTooLong = packetCount > MAX_PACKET_COUNT || packetCount / averagePacketRate > MAX_SECONDS;
  return isTooLong ? 'audio_too_long' : undefined;
}

function mixChannels(channels: Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0]?.length ?? 0);
  for (const channel of channels) {
    for (let index = 0; index < mono.length; index++) {
      mono[index] = (mono[index] ?? 0) + (channel[index] ?? 0) / channels.length;
    }
  }
  return mono;
}

async function resampleAudio(samples: Float32Array, sampleRate: number): Promise<Float32Array> {
  // The app records at SAMPLE_RATE, and creating a resampler compiles a WebAssembly module.
  if (sampleRate === SAMPLE_RATE) {
    return samples;
  }
  const resampler = await libsamplerate.create(1, sampleRate, SAMPLE_RATE, {
    converterType: libsamplerate.ConverterType.SRC_SINC_FASTEST,
  });
  try {
    return resampler.simple(samples);
  } finally {
    resampler.destroy();
  }
}

/** Decodes an `audio` file to mono samples at SAMPLE_RATE. */
export async function decodeAudio(audio: Uint8Array): Promise<DecodeResult> {
  const problem = await findContainerProblem(audio).catch((): AudioProblem => 'corrupt_audio');
  if (problem) {
    return { problem };
  }
  const decoded = await decode(audio).catch(() => undefined);
  const samples = mixChannels(decoded?.channelData ?? []);
  if (!decoded || samples.length === 0 || !samples.every(Number.isFinite)) {
    return { problem: 'corrupt_audio' };
  }
  if (samples.length / decoded.sampleRate > MAX_SECONDS) {
    return { problem: 'audio_too_long' };
  }
  return { samples: await resampleAudio(samples, decoded.sampleRate) };
}
