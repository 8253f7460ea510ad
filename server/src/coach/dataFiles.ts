import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';
import type { z } from 'zod';

/** Reads every YAML file in `directoryUrl`, in name order, and validates each with `schema`. */
export function readDataFiles<Data>(directoryUrl: URL, schema: z.ZodType<Data>): Data[] {
  return readdirSync(directoryUrl)
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort()
    .map(fileName => schema.parse(parse(readFileSync(new URL(fileName, directoryUrl), 'utf8'))));
}
