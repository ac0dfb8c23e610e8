import { exchange, jsonOf } from '..';
import { setOffline, useConnection } from '../../../store';
import { queryClient } from '../../queryClient';

const answered = () =>
  exchange('/any', async () => ({ status: 200, headers: {}, body: '{}' }));

test('only a request sent after the network went can end the offline state', async () => {
  const earlier = answered();
  setOffline(true);
  await earlier;
  expect(useConnection.getState().offline).toBe(true);
  await answered();
  expect(useConnection.getState().offline).toBe(false);
});

test.each([
  ['no answer', null, '', 'unreachable'],
  ["a proxy's 502", 502, '<html>', 'unreachable'],
  ["a proxy's 503", 503, '{"message":"no upstream"}', 'unreachable'],
  ["a proxy's 504", 504, '', 'unreachable'],
  ["a hotspot's page", 200, '<html>', 'unreachable'],
  ['a mail relay that is down', 502, '{"code":"mail_failed"}', 'mail_failed'],
  ['a model that failed', 502, '{"code":"model_failed"}', 'model_failed'],
  ['no model', 503, '{"code":"model_not_configured"}', 'model_not_configured'],
])(
  '%s clears nothing, and is offline unless it came from the server',
  async (_, status, body, code) => {
    setOffline(false);
    queryClient.setQueryData(['stats'], 'net 72');
    const send = async () => {
      if (status === null) throw new Error('timeout');
      return { status, headers: {}, body };
    };
    await expect(exchange('/any', send).then(jsonOf)).rejects.toThrow(code);
    expect(useConnection.getState().offline).toBe(code === 'unreachable');
    expect(queryClient.getQueryData(['stats'])).toBe('net 72');
  },
);
