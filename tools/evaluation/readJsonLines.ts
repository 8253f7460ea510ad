import { readFileSync } from 'node:fs';
import type { z } from 'zod';

export function readLines(filePath: string | URL): string[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '');
}

export function readJsonLines<Row>(filePath: string | URL, schema: z.ZodType<Row>): Row[] {
  return readLines(filePath).map(line => schema.parse(JSON.parse(line)));
}
