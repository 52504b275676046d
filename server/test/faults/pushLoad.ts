import { setTimeout as sleep } from 'node:timers/promises';

import { onTestFinished, vi } from 'vitest';

import { buildRecords, listIds } from '../support/recordBuilders.js';
import type { TestAccount } from '../support/testAccount.js';

export const BATCH_SIZE = 50;

const WRITERS_PER_CLIENT = 4;
const RETRY_DELAY_MS = 50;
const PROGRESS_TIMEOUT_MS = 30_000;

/** Concurrent writers that push new catches through each of `clients` until stopped. */
export class PushLoad {
  readonly acknowledgedIds: string[] = [];
  /** The distinct API error codes received, and `connection_failed` for a missing response. */
  readonly failureCodes = new Set<string>();
  private readonly writers: Promise<void>[];
  private isRunning = true;

  constructor(clients: TestAccount[]) {
    this.writers = clients.flatMap((client) =>
      Array.from({ length: WRITERS_PER_CLIENT }, () => this.runWriter(client)),
    );
    onTestFinished(() => this.stop());
  }

  /** Waits until 20 more batches have been acknowledged. */
  async waitForProgress(): Promise<void> {
    const targetCount = this.acknowledgedIds.length + 20 * BATCH_SIZE;
    await vi.waitUntil(() => this.acknowledgedIds.length >= targetCount, PROGRESS_TIMEOUT_MS);
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    await Promise.all(this.writers);
  }

  private async runWriter(client: TestAccount): Promise<void> {
    while (this.isRunning) {
      const records = buildRecords(BATCH_SIZE, 'catch');
      const failureCode = await client.api
        .post('/sync/push')
        .send({ records })
        .then(
          (response) => (response.ok ? null : response.body.error.code),
          () => 'connection_failed',
        );
      if (failureCode === null) {
        this.acknowledgedIds.push(...listIds(records));
      } else {
        this.failureCodes.add(failureCode);
        await sleep(RETRY_DELAY_MS);
      }
    }
  }
}
