import { parseMeal } from '@katori/core/parser/parseMeal';
import { searchBeams } from './beamSearch';
import { correctTranscript } from './correctTranscript';
import { decodeAudio, SAMPLE_RATE } from './decodeAudio';
import { createLexicon } from './lexicon';
import { MoonshineModel } from './MoonshineModel';
import { createPhraseTries } from './phraseTries';
import type { SpeechResult, Transcript } from './speech.types';
import { findSpeechSegments } from './speechSegments';
import { listSpokenPhrases } from './spokenPhrases';

const BEAM_WIDTH = 8;
/** Long speech gets a narrower beam, so that a full minute is answered within seconds. */
const LONG_SPEECH_BEAM_WIDTH = 4;
const LONG_SPEECH_SECONDS = 30;

export async function createTaskHandler(options: {
  modelDirectory: string;
}): Promise<(audio: Uint8Array) => Promise<SpeechResult>> {
  const model = await MoonshineModel.load(options.modelDirectory);
  const phrases = listSpokenPhrases();
  const lexicon = createLexicon(phrases);
  const tries = createPhraseTries(phrases);

  // The first run of the model and of the parser is slow, so no request should wait for it.
  await searchBeams(new Float32Array(SAMPLE_RATE), { model, lexicon, beamWidth: BEAM_WIDTH });
  parseMeal('two rotis and a bowl of dal');

  return async audio => {
    const decoded = await decodeAudio(audio);
    if ('problem' in decoded) {
      return decoded;
    }
    const segments = findSpeechSegments(decoded.samples);
    const speechSeconds = segments.reduce((total, { length }) => total + length, 0) / SAMPLE_RATE;
    const beamWidth = speechSeconds > LONG_SPEECH_SECONDS ? LONG_SPEECH_BEAM_WIDTH : BEAM_WIDTH;
    const candidatesBySegment: Transcript[][] = [];
    for (const segment of segments) {
      candidatesBySegment.push(await searchBeams(segment, { model, lexicon, beamWidth }));
    }
    const unbiasedCandidates = candidatesBySegment.flat().filter(({ isUnbiased }) => isUnbiased);
    return {
      transcript: candidatesBySegment
        .map(candidates => correctTranscript(candidates, tries))
        .join(' ')
        .trim(),
      unbiasedTranscript: unbiasedCandidates.map(({ text }) => text).join(' '),
    };
  };
}
