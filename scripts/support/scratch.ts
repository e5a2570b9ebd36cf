import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type Defer = (undo: () => Promise<unknown>) => void;

/** Runs `work` with an empty folder. What it defers is undone afterwards, last first, however it ends. */
export async function withScratch<Result>(
  work: (folder: string, defer: Defer) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), 'gift-discovery-'));
  const undos: Parameters<Defer>[0][] = [() => rm(folder, { recursive: true, force: true })];
  try {
    return await work(folder, (undo) => undos.unshift(undo));
  } finally {
    for (const undo of undos) await undo();
  }
}
