import { hasStoredAccount } from '../storage/storedAccount';
import type { AppThunk, ThunkContext } from './store.types';

/**
 * Returns the keychain's token if no account is stored. A sign-out leaves such a token until the
 * server has revoked it, and so does an uninstall on iOS. It never opens a session.
 */
export async function findSignedOutToken({
  device,
  storage,
}: ThunkContext): Promise<string | undefined> {
  if (await hasStoredAccount(storage)) {
    return undefined;
  }
  // An unreadable token cannot be revoked.
  return device.tokenStore.loadToken().catch(() => undefined);
}

export function revokeSignedOutToken(): AppThunk {
  return async (_dispatch, _getState, context) => {
    const { api, device, sessionMutex } = context;
    try {
      const token = await sessionMutex.runExclusive(() => findSignedOutToken(context));
      if (token === undefined) {
        return;
      }
      await api.signOut(token);
      await sessionMutex.runExclusive(async () => {
        // A sign-in during the request replaces the token.
        if ((await findSignedOutToken(context)) === token) {
          await device.tokenStore.deleteToken();
        }
      });
    } catch {
      // The token stays, so the next start-up, resume or reconnect tries again.
    }
  };
}
