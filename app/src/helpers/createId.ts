import { v4 as createUuid } from 'uuid';

/** Returns a random UUID. On Hermes, the entry point installs `crypto.getRandomValues`. */
export function createId(): string {
  return createUuid();
}
