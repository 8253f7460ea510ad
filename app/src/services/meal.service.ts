import {
  analysePointResponseSchema,
  analyseResponseSchema,
  parseTextResponseSchema,
  parseVoiceResponseSchema,
} from '@katori/core/schemas/analysis.schemas';
import type { HttpClient } from '../config/HttpClient';
import type { MealApi } from '../types/api.types';
import type { Device } from '../types/device.types';
import { ApiError } from './ApiError';

export type FileAccess = Pick<Device, 'files' | 'photoFiles'>;

export function createMealService(client: HttpClient, { files, photoFiles }: FileAccess): MealApi {
  return {
    async analysePhoto({ photo, ...fields }, signal) {
      const formData = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        if (value) {
          formData.append(name, value);
        }
      }
      await files.appendToFormData(formData, 'photo', photo);
      return client.postData(analyseResponseSchema, '/meals/analyse', formData, signal);
    },

    analysePoint: (request, signal) =>
      client.postData(analysePointResponseSchema, '/meals/analyse-point', request, signal),

    parseText: (text, signal) =>
      client.postData(parseTextResponseSchema, '/meals/parse-text', { text }, signal),

    async parseVoice(audio, signal) {
      const formData = new FormData();
      await files.appendToFormData(formData, 'audio', audio);
      return client.postData(parseVoiceResponseSchema, '/meals/parse-voice', formData, signal);
    },

    async loadPhoto(photoKey) {
      if (!client.authorisation) {
        throw new ApiError('unauthorised');
      }
      const url = client.getUrl(`/photos/${photoKey}`);
      return photoFiles.loadServerPhoto({ photoKey, url, token: client.authorisation.token });
    },
  };
}
