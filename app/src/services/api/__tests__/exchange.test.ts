import { exchange } from '..';
import { setOffline, useConnection } from '../../../store';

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
