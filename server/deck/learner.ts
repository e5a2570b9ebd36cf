import { setTimeout } from 'node:timers/promises';

import { readRevision } from '../catalog/revision';
import type { Context } from '../context';
import { loadCrowd } from './crowd/load';
import { loadIndex } from './index/load';
import { startRanker, type RemoteRanker } from './thread/start';

const CHECK_EVERY_MS = 5000;
const RELEARN_EVERY_MS = 15 * 60_000;
/** A catalog this small reloads so fast that a request may as well wait for it, briefly. */
const SMALL_CATALOG = { size: 10_000, patienceMs: 3000 };

/** Keeps this process's ranker up to date in the background. */
export class Learner {
  private readonly thread = startRanker();
  private readonly timer = setInterval(() => void this.catchUp(), CHECK_EVERY_MS).unref();
  private catalog?: { size: number; revision: number };
  private learntAt = -Infinity;
  private reloading?: Promise<void>;
  private learning?: Promise<void>;

  constructor(private readonly context: Context) {}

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
    for (;;) {
      const revision = await readRevision(this.context.db);
      if (revision === this.catalog?.revision) return;
      this.catalog = { size: await loadIndex(this.context.db, this.thread.ranker), revision };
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
