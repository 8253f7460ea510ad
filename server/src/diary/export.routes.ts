import { Readable } from 'node:stream';
import { diaryExportSchema } from '@katori/core/schemas/export.schemas';
import type { FastifyReply } from 'fastify';
import type { AccountRepository } from '../accounts/AccountRepository';
import type { App } from '../http/http.types';
import type { DiaryRepository } from './DiaryRepository';
import { generateExport } from './generateExport';

interface ExportDependencies {
  accounts: AccountRepository;
  diary: DiaryRepository;
}

export function registerExportRoutes(app: App, { accounts, diary }: ExportDependencies): void {
  app.get(
    '/export',
    {
      config: { rateLimit: { max: 30, timeWindow: '10 minutes' } },
      schema: { summary: "Export all of the account's data", response: { 200: diaryExportSchema } },
    },
    async (request, reply: FastifyReply) => {
      const account = await accounts.getAccount(request.accountId);
      const body = Readable.from(generateExport(diary, account), { objectMode: false });
      return reply.type('application/json; charset=utf-8').send(body);
    },
  );
}
