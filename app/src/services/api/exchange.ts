import { ERASURE_HEADER, ERROR_STATUS } from '@exam-results/core/constants';
import { setOffline, useConnection, useSession } from '../../store';
import { serverAddress } from '../device/serverAddress';
import type { RawReply } from '../device/types';
import { clearDevice, sessionSignal } from '../session/clearDevice';
import { ApiError } from './ApiError';
import { failureOf, parseJson } from './readReply';

interface Outgoing {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface ExchangeOptions {
  signal?: AbortSignal;
  /**
   * Rejects an answer that was on its way while data was being deleted. On for reads; set it for a
   * write whose answer goes into the cache.
   */
  dropIfErased?: boolean;
}

type Send = (outgoing: Outgoing) => Promise<RawReply>;

function wentOffline(): ApiError {
  setOffline(true);
  return new ApiError('unreachable');
}

/** Sends until the caller gives up or the session ends. Null means that no answer came. */
async function attempt(
  path: string,
  send: Send,
  token: string | null,
  callerSignal?: AbortSignal,
): Promise<RawReply | null> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const signals = [sessionSignal(), callerSignal];
  if (callerSignal?.aborted) throw new ApiError('discarded');
  signals.forEach(signal => signal?.addEventListener('abort', abort));
  const reply = await send({
    url: serverAddress + path,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    signal: request.signal,
  }).catch(() => null);
  signals.forEach(signal => signal?.removeEventListener('abort', abort));
  if (request.signal.aborted) throw new ApiError('discarded');
  return reply;
}

/**
 * Clears the cached data when the server's mark has moved. Returns false for an answer that
 * another answer, with another mark, overtook: it may be from before the deletion.
 */
async function followErasures(
  mark: string,
  markAtStart: string | null,
): Promise<boolean> {
  const known = useSession.getState().erasureMark;
  if (mark === known) return true;
  if (known !== markAtStart) return false;
  useSession.setState({ erasureMark: mark });
  if (known !== null) await clearDevice('data');
  return true;
}

/**
 * The one way to the server, for axios and the device's file transfers alike. It supplies the
 * address and the bearer header, keeps the offline flag, follows deletions, clears the device on a
 * 401 and throws every failure as an ApiError.
 *
 *     exchange('/uploads/preview', outgoing => sendWorkbook({ ...outgoing, file, fields }))
 */
export async function exchange(
  path: string,
  send: Send,
  { signal, dropIfErased = false }: ExchangeOptions = {},
): Promise<RawReply> {
  const { token, erasureMark } = useSession.getState();
  const { outages } = useConnection.getState();
  const reply = await attempt(path, send, token, signal);
  const failure =
    reply && reply.status >= 400 ? failureOf(reply.status, reply.body) : null;
  const unreachable = reply === null || failure?.code === 'unreachable';
  if (unreachable) throw wentOffline();
  // An answer that was already on its way when the network went does not show that it is back.
  if (useConnection.getState().outages === outages) setOffline(false);

  if (token !== null && reply.status === ERROR_STATUS.unauthenticated) {
    const { deletionUnanswered } = useSession.getState();
    await clearDevice(
      'everything',
      deletionUnanswered ? 'accountDeleted' : 'sessionEnded',
    );
    throw new ApiError('unauthenticated', reply.status);
  }

  const mark = reply.headers[ERASURE_HEADER];
  if (token !== null && mark !== undefined) {
    useSession.setState({ deletionUnanswered: false });
    const current = await followErasures(mark, erasureMark);
    const signedOut = useSession.getState().token !== token;
    if (signedOut || (dropIfErased && !current))
      throw new ApiError('discarded');
  }
  if (failure) throw failure;
  return reply;
}

/** The JSON of a successful answer. Anything else is a page from a hotspot's portal, not the server. */
export function jsonOf<T>(reply: RawReply): T {
  const body = parseJson(reply.body);
  if (body !== undefined) return body as T;
  throw wentOffline();
}
