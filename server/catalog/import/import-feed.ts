import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { OperatorError } from '../../operator-error';
import { readOffer, type Scope } from '../feed/offer';
import { readFeed, type FeedFormat } from '../feed/read-feed';
import { Skip } from '../feed/skip';
import { readRules } from '../tagging/rules';
import { createTagger } from '../tagging/tagger';
import { applyChanges } from './apply';
import { planChanges, type Changes } from './plan';
import { SkippedRows } from './skipped';
import { createStaging, dropRepeats, stage, type PlacedOffer } from './staging';

export interface ImportOrder extends Scope, FeedFormat {
  files: string[];
  /** Decides which sale prices apply. */
  now: Date;
  rulesFile?: string;
  dryRun?: boolean;
  /** Allows withdrawing most of a catalog. */
  confirmed?: boolean;
  signal?: AbortSignal;
  /** Hears how many stored bytes of the file at that index are done. */
  onRead?: (file: number, bytes: number) => void;
}

export interface ImportSummary extends Changes {
  rows: number;
  skipped: SkippedRows;
}

const SMALLEST_GUARDED_CATALOG = 100;

/** Gives the number of rows read. The database stores one batch while the next is parsed. */
async function stageFiles(tx: Db, order: ImportOrder, skipped: SkippedRows): Promise<number> {
  const tag = createTagger(await readRules(order.rulesFile));
  let position = 0;
  let storing = Promise.resolve();
  for (const [file, name] of order.files.entries()) {
    for await (const rows of readFeed(name, order, (bytes) => order.onRead?.(file, bytes))) {
      order.signal?.throwIfAborted();
      const offers: PlacedOffer[] = [];
      for (const row of rows) {
        const place = { position: ++position, file, line: row.line };
        try {
          offers.push(Object.assign(readOffer(row, order, tag, order.now), place));
        } catch (error) {
          if (!(error instanceof Skip)) throw error;
          skipped.add(error.reason, { file, line: row.line }, error.detail);
        }
      }
      await storing;
      storing = stage(tx, offers);
      // A failure is thrown by the next await, and must not count as unhandled until then.
      storing.catch(() => undefined);
    }
  }
  await storing;
  return position;
}

function refusalOf(order: ImportOrder, summary: ImportSummary): string | undefined {
  const { rows, skipped, withdrawn, offeredBefore } = summary;
  if (skipped.count === rows) return 'No row of this feed can be used.';
  const isMassWithdrawal =
    offeredBefore >= SMALLEST_GUARDED_CATALOG && withdrawn > offeredBefore / 2;
  if (isMassWithdrawal && order.source !== 'demo' && !order.confirmed) {
    return `This feed would withdraw ${withdrawn} of the ${offeredBefore} products on offer. If it is complete, run the command again with --confirm.`;
  }
  return undefined;
}

/** Makes the scope's products those of the feed, in one transaction: all of it, or nothing. */
export async function importFeed(db: Db, order: ImportOrder): Promise<ImportSummary> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`set local work_mem = '64MB'`);
    await tx.execute(sql`set local jit = off`);
    await tx.execute(sql`set local default_statistics_target = 10`);
    await createStaging(tx);
    const skipped = new SkippedRows(order.files);
    const rows = await stageFiles(tx, order, skipped);
    await dropRepeats(tx, skipped);

    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('catalog'))`);
    const summary = { ...(await planChanges(tx, order)), rows, skipped };
    const refusal = refusalOf(order, summary);
    if (refusal) {
      throw new OperatorError([...skipped.describe(), refusal].join('\n'));
    }
    if (!order.dryRun) await applyChanges(tx, order, summary);
    order.signal?.throwIfAborted();
    return summary;
  });
}
