import type { Keyword } from '../term.types';

/** Pairs of a keyword and the comma-separated words and phrases that express it, in any script. */
export type KeywordEntries = [Keyword, string][];
