import { setTimeout } from 'node:timers/promises';

import { readRevision } from '../catalog/revision';
import type { Context } from '../context';
import { emptyCrowd } from './crowd/crowd';
import { loadCrowd } from './crowd/load';
import type { CatalogIndex } from './index/catalog-index';
import { loadIndex } from './index/load';
import { createPace } from './pace';
import type { Knowledge } from './ranking/taste';

const CHECK_EVERY_MS = 5000;
const RELEARN_EVERY_MS = 15 * 60_000;
/** A catalog this small reloads so fast that a request may as well wait for it, briefly. */
const SMALL_CATALOG = { size: 10_000, patienceMs: 3000 };

/** Keeps this process's index and crowd up to date in the background. */
export class Learner {
  private readonly stopping = new AbortController();
  private readonly pace = createPace(this.stopping.signal);
  private readonly timer = setInterval(() => void this.catchUp(), CHECK_EVERY_MS).unref();
  private catalog?: { index: CatalogIndex; revision: number };
  private crowd = emptyCrowd();
  private learntAt = -Infinity;
  private reloading?: Promise<CatalogIndex>;
  private learning?: Promise<void>;

  constructor(private readonly context: Context) {}

  /** A large catalog's old index serves while the new one is built. */
  async knowledgeAt(revision: number): Promise<Knowledge> {
    let index = this.catalog?.index ?? (await this.reload());
    if (revision !== this.catalog?.revision) {
      const reloaded = this.reload().catch(() => index);
      if (index.size <= SMALL_CATALOG.size) {
        const patience = setTimeout(SMALL_CATALOG.patienceMs, index, { ref: false });
        index = await Promise.race([reloaded, patience]);
      }
    }
    return { index, crowd: this.crowd };
  }

  /** Never fails: what went wrong is logged, and tried again at the next check. */
  async catchUp(): Promise<void> {
    for (const outcome of await Promise.allSettled([this.reload(), this.relearn()])) {
      if (outcome.status === 'fulfilled' || this.stopping.signal.aborted) continue;
      this.context.log.error({ err: outcome.reason }, 'the deck could not catch up');
    }
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await Promise.allSettled([this.reloading, this.learning]);
  }

  private reload(): Promise<CatalogIndex> {
    return (this.reloading ??= this.loadUntilCurrent().finally(() => (this.reloading = undefined)));
  }

  private async loadUntilCurrent(): Promise<CatalogIndex> {
    for (;;) {
      const revision = await readRevision(this.context.db);
      if (revision === this.catalog?.revision) return this.catalog.index;
      this.catalog = { index: await loadIndex(this.context.db, this.pace), revision };
    }
  }

  private relearn(): Promise<void> {
    return (this.learning ??= this.learnIfDue().finally(() => (this.learning = undefined)));
  }

  private async learnIfDue(): Promise<void> {
    const now = this.context.now().getTime();
    if (Math.abs(now - this.learntAt) < RELEARN_EVERY_MS) return;
    this.crowd = await loadCrowd(this.context.db, this.pace);
    this.learntAt = now;
  }
}
