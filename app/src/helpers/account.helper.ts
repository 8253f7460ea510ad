import type { Account } from '@katori/core/schemas/account.schemas';

export const UNVERIFIED_ADDRESS_WARNING =
  'If you never verified this address, the code starts a new, empty diary.';
export const NEW_ACCOUNT_MESSAGE =
  'No account had verified this address, so we started a new one for you.';

interface EmailTask {
  title: string;
  introduction: string;
}

/** Words what the user can do next with the e-mail address of `account`. */
export function getEmailTask(account: Account | null): EmailTask {
  if (!account?.email) {
    return {
      title: 'Add e-mail',
      introduction:
        "Add an address to sign in with. We'll send it a code to check that it's yours.",
    };
  }
  if (account.isEmailVerified) {
    return {
      title: 'Change e-mail',
      introduction: `Enter your new address. You keep ${account.email} until you enter the code we send.`,
    };
  }
  return {
    title: 'Verify e-mail',
    introduction:
      'Only a verified address gets you back to your diary if you forget your password. If it has a typo, correct it here.',
  };
}
