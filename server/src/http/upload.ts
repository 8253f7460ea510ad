import type { FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

const MAX_FIELD_BYTES = 16 * 1024;
const MAX_FIELD_COUNT = 16;
const BYTES_PER_MEGABYTE = 1024 * 1024;

interface UploadOptions {
  fieldName: string;
  maxBytes: number;
}

interface Upload {
  file: Buffer;
  fields: Record<string, string>;
}

async function readParts(
  request: FastifyRequest,
  maxBytes: number,
): Promise<{ files: Map<string, Buffer>; fields: Upload['fields'] }> {
  const files = new Map<string, Buffer>();
  const fields: Upload['fields'] = {};
  const parts = request.parts({
    limits: { fileSize: maxBytes, files: 1, fieldSize: MAX_FIELD_BYTES, fields: MAX_FIELD_COUNT },
  });
  for await (const part of parts) {
    if (part.type === 'file') {
      files.set(part.fieldname, await part.toBuffer());
    } else {
      fields[part.fieldname] = String(part.value);
    }
  }
  return { files, fields };
}

/** Reads a multipart form with one file. Throws a 4xx `HttpError` that names what is wrong with it. */
export async function readUpload(
  request: FastifyRequest,
  { fieldName, maxBytes }: UploadOptions,
): Promise<Upload> {
  const formMessage = `Send multipart/form-data with one file in the field "${fieldName}".`;
  if (!request.isMultipart()) {
    throw new HttpError(415, 'unsupported_media_type', formMessage);
  }
  const { files, fields } = await readParts(request, maxBytes).catch((error: unknown) => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const limit = `${Math.round(maxBytes / BYTES_PER_MEGABYTE)} MB`;
      throw new HttpError(413, 'file_too_large', `The ${fieldName} is too large: over ${limit}.`);
    }
    throw new HttpError(400, 'invalid_form', `The form is malformed. ${formMessage}`);
  });

  const file = files.get(fieldName);
  if (file === undefined) {
    throw new HttpError(400, 'missing_file', `The ${fieldName} is missing. ${formMessage}`);
  }
  if (file.length === 0) {
    throw new HttpError(400, 'empty_file', `The ${fieldName} file is empty.`);
  }
  return { file, fields };
}
