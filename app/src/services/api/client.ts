import axios from 'axios';
import { exchange, jsonOf, type ExchangeOptions } from './exchange';

const TIMEOUT_MS = 15_000;

export interface RequestOptions extends ExchangeOptions {
  /** The query string; undefined values are left out. */
  params?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  timeoutMs?: number;
}

type Call = <T>(path: string, options?: RequestOptions) => Promise<T>;

function call(method: string): Call {
  return async (path, options = {}) => {
    const { params, body, timeoutMs = TIMEOUT_MS, ...rest } = options;
    const reply = await exchange(
      path,
      async outgoing => {
        const answer = await axios.request<string>({
          ...outgoing,
          method,
          params,
          data: body,
          timeout: timeoutMs,
          responseType: 'text',
          validateStatus: null,
        });
        return {
          status: answer.status,
          headers: answer.headers as Record<string, string>,
          body: answer.data,
        };
      },
      { dropIfErased: method === 'GET', ...rest },
    );
    return jsonOf(reply);
  };
}

/** JSON calls: `api.get<Me>('/me', { signal })`, `api.post<Section>('/sections', { body })`. */
export const api = {
  get: call('GET'),
  post: call('POST'),
  put: call('PUT'),
  patch: call('PATCH'),
  delete: call('DELETE'),
};
