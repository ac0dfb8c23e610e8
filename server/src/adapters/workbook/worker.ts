import { parentPort, workerData } from 'node:worker_threads';
import { EXAMS, sheetHeaders } from '@exam-results/core/rules';
import type { Start, Task, WorkerMessage } from './messages';
import { readWorkbook } from './read';
import { writeWorkbook } from './write';

const WARM_UP_ROWS = 500;
const WARM_UP_READS = 5;

function send(message: WorkerMessage): void {
  parentPort?.postMessage(message);
}

/** Gets the reader compiled before the first teacher waits for it. */
async function warmUp(): Promise<void> {
  const exam = EXAMS.AYT;
  const rows = Array.from({ length: WARM_UP_ROWS }, (_, row) => [
    row + 1,
    ...exam.subjects.flatMap(({ questionCount }) => [
      row % questionCount,
      1,
      questionCount - 1 - (row % questionCount),
    ]),
  ]);
  const file = await writeWorkbook([sheetHeaders(exam), ...rows]);
  for (let read = 0; read < WARM_UP_READS; read++)
    await readWorkbook(file, exam.type);
}

async function answer({ file, type }: Task): Promise<void> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const outcome = await readWorkbook(bytes, type);
  const { heapTotal, external } = process.memoryUsage();
  send({ outcome, memoryBytes: heapTotal + external });
}

if ((workerData as Start).warmUp) await warmUp();
parentPort?.on('message', (task: Task) => void answer(task));
send('ready');
