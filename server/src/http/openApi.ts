import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import packageJson from '../../package.json';
import type { App } from './http.types';

const errorSchema = z.object({ code: z.string(), message: z.string() }).describe('An error');

export const noContentSchema = z.undefined().describe('No content');

/** Serves `/openapi.json`, generated from the schemas of the routes registered after this call. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Katori API', version: packageJson.version },
      components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
    },
    transform: document => {
      const { isPublic, formSchema, documentedBodySchema } = document.route.config ?? {};
      const schema = {
        ...document.schema,
        ...(formSchema && { consumes: ['multipart/form-data'], body: formSchema }),
        ...(documentedBodySchema && { body: documentedBodySchema }),
        security: isPublic ? [] : [{ bearerAuth: [] }],
        response: { ...(document.schema.response as object), default: errorSchema },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });

  app.get(
    '/openapi.json',
    {
      config: { isPublic: true },
      schema: { summary: 'Get this document', response: { 200: z.unknown() } },
    },
    () => app.swagger(),
  );
}
