import type { App } from './http.types';
import { HttpError } from './HttpError';

/** Above the largest valid push. Millions of tiny values would block the event loop for seconds. */
const MAX_VALUE_COUNT = 300_000;

/** Counts the commas and opening brackets outside strings, which approximates the number of values. */
function countValues(json: string): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') {
      index++;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === ',' || character === '[' || character === '{')) {
      valueCount++;
    }
  }
  return valueCount;
}

/** Wraps Fastify's JSON parser to limit the number of values and to accept an empty body. */
export function registerJsonParser(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      if (json === '') {
        done(null, undefined);
      } else if (countValues(json) > MAX_VALUE_COUNT) {
        done(new HttpError(413, 'invalid_request', `The body has over ${MAX_VALUE_COUNT} values.`));
      } else {
        parseJson(request, json, done);
      }
    },
  );
}
