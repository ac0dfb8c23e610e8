import { Worker } from 'node:worker_threads';
import { refusal, type SheetOutcome } from '@exam-results/core/sheet';
import type { Answer, Start, Task, WorkerMessage } from './messages';

export const POOL_LIMITS = {
  threads: 2,
  heapMb: 256,
  timeoutMs: 8000,
  /** A file that has waited this long gets a thread of its own. */
  patienceMs: 150,
  /** An idle thread that holds more is replaced, which gives the memory back at once. */
  idleMb: 76,
};
export type PoolLimits = typeof POOL_LIMITS;

interface Job {
  task: Task;
  resolve(outcome: SheetOutcome): void;
  reject(error: Error): void;
}

interface Thread {
  worker: Worker;
  ready: boolean;
  job?: Job;
  deadline?: NodeJS.Timeout;
}

/** Keeps one thread warm, adds more while files wait, and replaces any that dies or overruns. */
export class ReaderPool {
  private readonly threads = new Set<Thread>();
  private readonly waiting: Job[] = [];
  private patience: NodeJS.Timeout | undefined;
  private closed = false;

  constructor(
    private readonly workerFile: URL | string,
    private readonly limits: PoolLimits = POOL_LIMITS,
  ) {
    this.start();
  }

  /** Rejects only for the server's own faults: a worker that cannot start, or a closed pool. */
  run(task: Task): Promise<SheetOutcome> {
    if (this.closed) return Promise.reject(closedError());
    return new Promise((resolve, reject) => {
      this.waiting.push({ task, resolve, reject });
      this.dispatch();
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.patience);
    const threads = [...this.threads];
    for (const job of this.waiting.splice(0)) job.reject(closedError());
    for (const { job } of threads) job?.reject(closedError());
    await Promise.all(threads.map(thread => this.stop(thread)));
  }

  private start(): void {
    const workerData: Start = { warmUp: this.waiting.length === 0 };
    const worker = new Worker(this.workerFile, {
      workerData,
      resourceLimits: {
        maxOldGenerationSizeMb: this.limits.heapMb,
      },
    });
    const thread: Thread = { worker, ready: false };
    this.threads.add(thread);
    worker.on('message', (message: WorkerMessage) => {
      if (!this.threads.has(thread)) return;
      if (message === 'ready') thread.ready = true;
      else this.finish(thread, message);
      this.dispatch();
    });
    worker.on('error', error => this.lose(thread, error));
    worker.on('exit', () => this.lose(thread));
  }

  private async stop(thread: Thread): Promise<void> {
    clearTimeout(thread.deadline);
    this.threads.delete(thread);
    await thread.worker.terminate();
  }

  private finish(thread: Thread, { outcome, memoryBytes }: Answer): void {
    clearTimeout(thread.deadline);
    thread.job?.resolve(outcome);
    thread.job = undefined;
    if (this.waiting.length === 0 && memoryBytes > this.limits.idleMb * 2 ** 20)
      void this.stop(thread);
  }

  private lose(thread: Thread, cause?: Error): void {
    if (!this.threads.has(thread)) return;
    void this.stop(thread);
    if (thread.ready) {
      thread.job?.resolve(refusal('workbook_too_complex'));
      this.dispatch();
    } else if (this.threads.size === 0) {
      // Starting another now would fail in a loop; the next file tries again.
      const error = new Error('The workbook reader did not start', { cause });
      for (const job of this.waiting.splice(0)) job.reject(error);
    }
  }

  private dispatch(): void {
    if (this.threads.size === 0) this.start();
    let hasSpare = false;
    for (const thread of this.threads) {
      if (!thread.ready || thread.job) continue;
      const job = this.waiting.shift();
      if (job) this.assign(thread, job);
      else if (hasSpare) void this.stop(thread);
      else hasSpare = true;
    }
    if (this.waiting.length > 0) {
      this.patience ??= setTimeout(() => this.grow(), this.limits.patienceMs);
    } else {
      clearTimeout(this.patience);
      this.patience = undefined;
    }
  }

  private assign(thread: Thread, job: Job): void {
    thread.job = job;
    thread.deadline = setTimeout(
      () => this.lose(thread),
      this.limits.timeoutMs,
    );
    // The copy is only the file: a view would take its whole buffer along.
    const file = new Uint8Array(job.task.file);
    thread.worker.postMessage({ ...job.task, file }, [file.buffer]);
  }

  private grow(): void {
    this.patience = undefined;
    const allBusy = [...this.threads].every(thread => thread.job);
    if (
      this.waiting.length > 0 &&
      allBusy &&
      this.threads.size < this.limits.threads
    )
      this.start();
  }
}

function closedError(): Error {
  return new Error('The workbook reader is closed');
}
