import wavefile from 'wavefile';

const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 1.6;
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.3;
const PEAK_SAMPLE_VALUE = 0.8 * 32_767;

/** A rising major arpeggio from C5 to C6. */
const NOTES = [
  { frequency: 523.25, startSeconds: 0 },
  { frequency: 659.25, startSeconds: 0.11 },
  { frequency: 783.99, startSeconds: 0.22 },
  { frequency: 1046.5, startSeconds: 0.38 },
];

/** The first three bending modes of a thin ring, which sound like a struck steel bowl. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.42 },
  { frequencyRatio: 2.83, amplitude: 0.28, decaySeconds: 0.16 },
  { frequencyRatio: 5.42, amplitude: 0.08, decaySeconds: 0.07 },
];

function getNoteAmplitude(frequency: number, seconds: number): number {
  if (seconds < 0) {
    return 0;
  }
  let amplitude = 0;
  for (const partial of PARTIALS) {
    const phase = 2 * Math.PI * frequency * partial.frequencyRatio * seconds;
    amplitude += partial.amplitude * Math.exp(-seconds / partial.decaySeconds) * Math.sin(phase);
  }
  return amplitude * Math.min(1, seconds / ATTACK_SECONDS);
}

/** Returns a 16-bit mono WAV file. */
export function synthesizeStreakSound(): Uint8Array {
  const amplitudes = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const amplitude = NOTES.reduce(
      (sum, note) => sum + getNoteAmplitude(note.frequency, seconds - note.startSeconds),
      0,
    );
    return amplitude * Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
  });
  const gain = PEAK_SAMPLE_VALUE / Math.max(...amplitudes.map(Math.abs));
  const samples = amplitudes.map(amplitude => Math.round(amplitude * gain));

  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  return file.toBuffer();
}
