import { setImmediate as afterPendingWrites } from 'node:timers/promises';
import fastq from 'fastq';
import { logFailure } from '../log';
import { Refusal } from '../refusal';
import type { Send } from './transport';

const AT_ONCE = 8;
const MAX_WAITING = 10_000;

type Job = (send: Send) => Promise<void>;

/** Prepares and sends mail after the answer has gone. A failure is only logged. */
export class Outbox {
  private readonly queue: fastq.queueAsPromised<Job>;

  constructor(send: Send) {
    this.queue = fastq.promise(async (job: Job) => {
      await afterPendingWrites();
      await job(send);
    }, AT_ONCE);
  }

  later(job: Job): void {
    if (this.queue.length() >= MAX_WAITING) {
      logFailure('mail', new Refusal('unavailable'));
      return;
    }
    this.queue.push(job).catch(error => logFailure('mail', error));
  }

  drained(): Promise<void> {
    return this.queue.drained();
  }
}
