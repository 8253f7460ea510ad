import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

export function readCsvRows<Row>(path: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data } = Papa.parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true });
  return z.array(rowSchema).parse(data);
}
