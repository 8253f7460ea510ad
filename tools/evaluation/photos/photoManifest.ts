import { join } from 'node:path';
import { z } from 'zod';
import { readJsonLines } from '../readJsonLines';

const manifestRowSchema = z.object({
  file: z.string(),
  kind: z.enum(['dish', 'plate', 'weighed', 'nonfood']),
  source: z.string(),
  split: z.enum(['train', 'test']),
  labels: z.array(z.string()),
  kcal: z.number().optional(),
});

export type LabelledPhoto = z.infer<typeof manifestRowSchema> & { path: string };

/** Reads the `split: test` rows of `manifest.jsonl` in `photoDirectory`. */
export function readTestPhotos(photoDirectory: string): LabelledPhoto[] {
  return readJsonLines(join(photoDirectory, 'manifest.jsonl'), manifestRowSchema)
    .filter(row => row.split === 'test')
    .map(row => ({ ...row, path: join(photoDirectory, row.file) }));
}
