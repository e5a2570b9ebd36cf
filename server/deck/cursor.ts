import { limits } from '@gift-discovery/domain/limits';

import { Refusal } from '../http/refusal';
import { packSlots, SLOT_BYTES, unpackSlots, type Slot } from './slots';

/**
 * The order changes with every swipe, so a cursor cannot be a position in it. It lists the cards
 * dealt so far instead, which any server process can leave out.
 */
export interface Cursor {
  dealt: Slot[];
  /**
   * Set once the caller holds more unanswered cards than a cursor can list. From then on the rest
   * comes in catalog order, starting at this slot.
   */
  sweepFrom?: Slot;
}

const CURSOR = /^(?:r|s(?<sweepFrom>\d{1,9}))\.(?<dealt>[\w-]*)$/;
/** As many as fit the query's longest cursor. */
const MOST_LISTED = 740;

export function encodeCursor({ dealt, sweepFrom }: Cursor): string {
  return `${sweepFrom === undefined ? 'r' : `s${sweepFrom}`}.${packSlots(dealt).toString('base64url')}`;
}

export function decodeCursor(text: string): Cursor {
  const parts = CURSOR.exec(text)?.groups;
  const bytes = Buffer.from(parts?.dealt ?? '', 'base64url');
  if (!parts || bytes.length % SLOT_BYTES !== 0) {
    throw new Refusal('invalid_input', 'cursor: must be a nextCursor of this list');
  }
  return {
    dealt: [...unpackSlots(bytes)],
    sweepFrom: parts.sweepFrom === undefined ? undefined : Number(parts.sweepFrom),
  };
}

/** Adds the cards that the caller says it holds. */
export function withHeld(cursor: Cursor, held: Slot[]): Cursor {
  const dealt = [...new Set([...cursor.dealt, ...held])];
  if (dealt.length + limits.largestDeckPage > MOST_LISTED) {
    throw new Refusal('invalid_input', 'exclude: names too many cards for this cursor');
  }
  return { ...cursor, dealt };
}

export function afterRankedPage(cursor: Cursor, page: Slot[], answered: Int32Array): Cursor {
  const dealt = [...cursor.dealt, ...page];
  // Answered cards stay listed while there is room, so that an undo does not deal one again.
  if (dealt.length <= limits.unansweredCards) return { dealt };
  const isAnswered = new Set(answered);
  const unanswered = dealt.filter((slot) => !isAnswered.has(slot));
  const isOverfull = unanswered.length > limits.unansweredCards;
  return { dealt: unanswered, sweepFrom: isOverfull ? 0 : undefined };
}
