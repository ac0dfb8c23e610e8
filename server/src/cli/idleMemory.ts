import { Session } from 'node:inspector/promises';
import { performance } from 'node:perf_hooks';
import { getHeapStatistics } from 'node:v8';

const PAUSE_MS = 10_000;
/** The share of a pause that the event loop may have worked, and still count as idle. */
const IDLE_SHARE = 0.02;
const WORTH_BYTES = 16 * 2 ** 20;

function heldBytes(): number {
  const { total_physical_size, external_memory } = getHeapStatistics();
  return total_physical_size + external_memory;
}

/** The session is inside this process: it opens no port. */
async function shrinkHeap(): Promise<void> {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  session.disconnect();
}

/** V8 can keep a rush's heap for good when no more work comes. This gives it back once the server is idle. */
export function releaseMemoryWhenIdle(): void {
  let held = heldBytes();
  let mark = performance.eventLoopUtilization();
  setInterval(() => {
    const { utilization } = performance.eventLoopUtilization(mark);
    mark = performance.eventLoopUtilization();
    if (utilization < IDLE_SHARE && heldBytes() > held + WORTH_BYTES)
      void shrinkHeap().then(() => (held = heldBytes()));
  }, PAUSE_MS).unref();
}
