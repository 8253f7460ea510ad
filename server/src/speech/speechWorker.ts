import { searchBeams } from './beamSearch';
import { decodeAudio } from './decodeAudio';
import { createLexicon } from './lexicon';
import { MoonshineModel } from './MoonshineModel';
import type { SpeechResult } from './speech.types';
import { findSpeechSegments } from './speechSegments';

export async function createTaskHandler(options: {
  modelDirectory: string;
}): Promise<(audio: Uint8Array) => Promise<SpeechResult>> {
  const model = await MoonshineModel.load(options.modelDirectory);
  const lexicon = createLexicon();
  return async audio => {
    const decoded = await decodeAudio(audio);
    if ('problem' in decoded) {
      return decoded;
    }
    const texts: string[] = [];
    for (const segment of findSpeechSegments(decoded.samples)) {
      const [best] = await searchBeams(model, segment, lexicon);
      texts.push(best?.text.trim() ?? '');
    }
    return { transcript: texts.join(' ') };
  };
}
