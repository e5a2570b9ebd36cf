import type { FeedRow } from './columns';

/** Why a whole file cannot be read. The message goes on from the file's name. */
export class UnreadableFeed extends Error {}

/** Takes a file's text piece by piece, from its start, and gives the rows that each piece ends. */
export interface FeedParser {
  write: (text: string) => FeedRow[];
  end: () => FeedRow[];
}
