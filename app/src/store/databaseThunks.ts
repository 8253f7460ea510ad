import { ZodError } from 'zod';
import type { AccountDatabase } from '../storage/AccountDatabase';
import type { TableDefinition } from '../storage/tableDefinitions';
import type { Transaction } from '../storage/Transaction';
import type { AppThunk, ThunkContext } from './store.types';

const WRITE_ERROR_MESSAGE =
  "Couldn't save that on this phone. Check that it has free storage, then try again.";
const INVALID_DATA_MESSAGE = "Couldn't save that, because one of its values is out of range.";

type Operation<Result> = (transaction: Transaction, now: Date) => Promise<Result>;

function getDatabase({ session }: ThunkContext): AccountDatabase {
  if (!session) {
    throw new Error('The database is unavailable: no session is active.');
  }
  return session.database;
}

export function observeTables(definitions: TableDefinition<unknown>[]): AppThunk {
  return async (_dispatch, _getState, context) => getDatabase(context).observeTables(definitions);
}

export function runTransaction<Result>(operation: Operation<Result>): AppThunk<Result> {
  return async (_dispatch, _getState, context) =>
    getDatabase(context).runTransaction(transaction => operation(transaction, context.getNow()));
}

/** Resolves to true once `operation` is committed, or to false after showing an error banner. */
export function runWrite(operation: Operation<void>): AppThunk<boolean> {
  return async (dispatch, _getState, context) => {
    try {
      await dispatch(runTransaction(operation));
      return true;
    } catch (error) {
      if (context.session) {
        context.showError(error instanceof ZodError ? INVALID_DATA_MESSAGE : WRITE_ERROR_MESSAGE);
      }
      return false;
    }
  };
}
