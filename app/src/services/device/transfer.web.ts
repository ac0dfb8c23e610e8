import { watchForClearing } from './clearings';
import { safeFileName } from './fileNames';
import { held, hold } from './heldFiles.web';
import { TRANSFER_TIMEOUT_MS } from './transferSettings';
import type {
  FileDownload,
  HeaderMap,
  RawReply,
  ServerCall,
  WorkbookUpload,
} from './types';

interface BlobReply extends Omit<RawReply, 'body'> {
  body: Blob;
}

function responseHeaders(request: XMLHttpRequest): HeaderMap {
  const lines = request.getAllResponseHeaders().matchAll(/^([^:]+): (.*)$/gm);
  return Object.fromEntries(
    Array.from(lines, ([, name = '', value = '']) => [
      name.trim().toLowerCase(),
      value,
    ]),
  );
}

/** XMLHttpRequest, because `fetch` does not report an upload's progress. */
function exchange(
  { url, headers, signal }: ServerCall,
  form?: FormData,
  onProgress?: (fraction: number) => void,
): Promise<BlobReply> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    const abort = (): void => request.abort();
    request.open(form ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    request.timeout = TRANSFER_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    request.onload = () =>
      resolve({
        status: request.status,
        headers: responseHeaders(request),
        body: request.response as Blob,
      });
    request.onerror = () => reject(new Error('The server is unreachable.'));
    request.ontimeout = () => reject(new Error('The request timed out.'));
    request.onabort = () => reject(new Error('The request was aborted.'));
    request.onloadend = () => signal?.removeEventListener('abort', abort);
    signal?.addEventListener('abort', abort);
    request.send(form);
  });
}

export async function sendWorkbook(upload: WorkbookUpload): Promise<RawReply> {
  const form = new FormData();
  for (const [name, value] of Object.entries(upload.fields)) {
    form.append(name, value);
  }
  form.append('file', held(upload.file.source), upload.file.name);
  const reply = await exchange(upload, form, upload.onProgress);
  return { ...reply, body: await reply.body.text() };
}

export async function saveDownload(download: FileDownload): Promise<RawReply> {
  const wasCleared = watchForClearing('made');
  const reply = await exchange(download);
  if (reply.status !== 200) {
    return { ...reply, body: await reply.body.text() };
  }
  if (!wasCleared()) {
    const link = document.createElement('a');
    link.href = hold(reply.body, 'made');
    link.download = safeFileName(download.fileName);
    link.click();
  }
  return { ...reply, body: '' };
}
