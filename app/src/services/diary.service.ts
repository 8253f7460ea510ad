import { EXPORT_FORMAT } from '@katori/core/schemas/export.schemas';
import { syncResponseSchema } from '@katori/core/schemas/sync.schemas';
import { z } from 'zod';
import type { HttpClient } from '../config/HttpClient';
import type { DiaryApi } from '../types/api.types';

const SYNC_TIMEOUT_MS = 90_000;
const EXPORT_TIMEOUT_MS = 300_000;

// Loose, so that the file keeps fields that only a newer server knows.
const exportBodySchema = z.looseObject({ format: z.literal(EXPORT_FORMAT) });

export function createDiaryService(client: HttpClient): DiaryApi {
  return {
    syncRows: data =>
      client.sendRequest(syncResponseSchema, {
        method: 'POST',
        url: '/sync',
        data,
        timeout: SYNC_TIMEOUT_MS,
      }),

    async exportDiary() {
      const config = { url: '/export', timeout: EXPORT_TIMEOUT_MS };
      return JSON.stringify(await client.sendRequest(exportBodySchema, config));
    },
  };
}
