import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { readRevision } from '../catalog/revision';
import type { Context } from '../context';
import { loadCrowd } from './crowd/load';
import { loadContent, loadShelves } from './index/load';
import { startRanker, type RemoteRanker } from './thread/start';

const CHECK_EVERY_MS = 5000;
const RELEARN_EVERY_MS = 15 * 60_000;
/** A catalog this small reloads so fast that a request may as well wait for it, briefly. */
const SMALL_CATALOG = { size: 10_000, patienceMs: 3000 };

/** Keeps this process's ranker up to date in the background. */
export class Learner {
  private readonly thread = startRanker();
  private readonly timer = setInterval(() => void this.catchUp(), CHECK_EVERY_MS).unref();
  private readonly progress = new EventEmitter();
  private readonly largeCatalogShelved = once(this.progress, 'largeCatalogShelved');
  private catalog?: { size: number; revision: number };
  private learntAt = -Infinity;
  private reloading?: Promise<void>;
  private learning?: Promise<void>;

  constructor(private readonly context: Context) {}

  /** As `rankerAt`, but does not wait for the words of a large catalog's first index. */
  soonestRankerAt(revision: number): Promise<RemoteRanker> {
    const whole = this.rankerAt(revision);
    if (this.catalog) return whole;
    return Promise.race([whole, this.largeCatalogShelved.then(() => this.thread.ranker)]);
  }

  /** Waits for a first index. A large catalog's old one serves while the new one is built. */
  async rankerAt(revision: number): Promise<RemoteRanker> {
    if (!this.catalog) await this.reload();
    if (this.catalog && revision !== this.catalog.revision) {
      const reloaded = this.reload().catch(() => undefined);
      if (this.catalog.size <= SMALL_CATALOG.size) {
        await Promise.race([reloaded, setTimeout(SMALL_CATALOG.patienceMs, null, { ref: false })]);
      }
    }
    return this.thread.ranker;
  }

  /** Never fails: what went wrong is logged, and tried again at the next check. */
  async catchUp(): Promise<void> {
    for (const outcome of await Promise.allSettled([this.reload(), this.relearn()])) {
      if (outcome.status === 'fulfilled' || this.thread.ranker.$closed) continue;
      this.context.log.error({ err: outcome.reason }, 'the deck could not catch up');
    }
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.allSettled([this.thread.stop(), this.reloading, this.learning]);
  }

  private reload(): Promise<void> {
    return (this.reloading ??= this.loadUntilCurrent().finally(() => (this.reloading = undefined)));
  }

  private async loadUntilCurrent(): Promise<void> {
    const { db } = this.context;
    for (;;) {
      const revision = await readRevision(db);
      if (revision === this.catalog?.revision) return;
      const size = await loadShelves(db, this.thread.ranker);
      if (size > SMALL_CATALOG.size) this.progress.emit('largeCatalogShelved');
      await loadContent(db, this.thread.ranker, size);
      this.catalog = { size, revision };
    }
  }

  private relearn(): Promise<void> {
    return (this.learning ??= this.learnIfDue().finally(() => (this.learning = undefined)));
  }

  private async learnIfDue(): Promise<void> {
    const now = this.context.now().getTime();
    if (Math.abs(now - this.learntAt) < RELEARN_EVERY_MS) return;
    await loadCrowd(this.context.db, this.thread.ranker);
    this.learntAt = now;
  }
}
