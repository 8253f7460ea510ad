import { z } from 'zod';
import type { App } from '../http/http.types';
import { HttpError } from '../http/HttpError';
import type { PhotoService } from './PhotoService';

const jpegResponse = {
  description: 'The photo, without metadata',
  content: { 'image/jpeg': { schema: z.unknown().meta({ type: 'string', format: 'binary' }) } },
};

export function registerPhotoRoutes(app: App, { photos }: { photos: PhotoService }): void {
  app.get(
    '/photos/:photoKey',
    {
      schema: {
        summary: "Get one of the account's photos",
        params: z.object({ photoKey: z.uuid() }),
        response: { 200: jpegResponse },
      },
    },
    async (request, reply) => {
      const jpeg = await photos.readPhoto(request.accountId, request.params.photoKey);
      if (jpeg === undefined) {
        throw new HttpError(404, 'photo_not_found', 'This photo is no longer available.');
      }
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
