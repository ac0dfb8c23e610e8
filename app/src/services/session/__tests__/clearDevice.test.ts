import { ERASURE_HEADER } from '@exam-results/core/constants';
import { QueryObserver } from '@tanstack/react-query';
import { beginSession, clearDevice, recheckSession, resumeSession } from '..';
import { SIGNED_OUT, useSession } from '../../../store';
import { exchange, jsonOf } from '../../api';
import { clearFiles } from '../../device/files';
import { storage } from '../../device/storage';
import { forgetToken, readToken, saveToken } from '../../device/tokenVault';
import { ME_KEY, queryClient } from '../../queryClient';

jest.mock('../../device/files', () => ({
  clearFiles: jest.fn(async () => {}),
}));

const DAY = 24 * 60 * 60 * 1000;
const STATS = ['stats'];
const USER = { id: 'u1', fullName: 'Deniz Yalçın' };

const settle = () => jest.advanceTimersByTimeAsync(2000);
const onDisk = async () => (await storage.getItem('cache')) ?? '';
const clearedFiles = () => clearFiles.mock.calls.flat();
const reply = (status, body, mark = 'm1') => ({
  status,
  headers: { [ERASURE_HEADER]: mark },
  body: JSON.stringify(body),
});
const answered = (...answer) => exchange('/any', async () => reply(...answer));

/** A request that the test answers when it chooses, and that cannot be aborted. */
function slowRequest(options) {
  const { promise, resolve } = deferred();
  return {
    answer: resolve,
    outcome: exchange('/slow', () => promise, options),
  };
}

function deferred() {
  let resolve;
  const promise = new Promise(settled => (resolve = settled));
  return { promise, resolve };
}

/** Memory is lost and the disk stays. */
async function restartAfter(elapsed) {
  const saved = await onDisk();
  queryClient.clear();
  await settle();
  await storage.setItem('cache', saved);
  useSession.setState({ ready: false, ...SIGNED_OUT });
  jest.setSystemTime(Date.now() + elapsed);
  await resumeSession();
  await settle();
}

async function expectNothingLeft() {
  await settle();
  expect(await onDisk()).toBe('');
  expect(await readToken()).toBeNull();
  expect(useSession.getState().token).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await beginSession({ token: 'token-1', user: USER });
  await answered(200, {});
  queryClient.setQueryData(STATS, 'net 72');
  await settle();
  expect(await onDisk()).toContain('net 72');
  clearFiles.mockClear();
});

describe('clearing everything', () => {
  test('takes the cache in memory and on disk, the files and the token', async () => {
    await clearDevice('everything');
    await expectNothingLeft();
    expect(clearedFiles()).toEqual(['picked', 'made']);
  });

  test('follows any 401', async () => {
    await expect(answered(401, { code: 'unauthenticated' })).rejects.toThrow(
      'unauthenticated',
    );
    await expectNothingLeft();
    expect(clearedFiles()).toEqual(['picked', 'made']);
    expect(useSession.getState().farewell).toBe('sessionEnded');
  });

  test('goes on when the files cannot be removed', async () => {
    clearFiles.mockRejectedValueOnce(new Error('busy'));
    await clearDevice('everything');
    await expectNothingLeft();
  });

  test('is finished at the next launch if only the token went', async () => {
    await forgetToken();
    await restartAfter(0);
    await expectNothingLeft();
  });

  test('follows a sign-out in another tab, whose cleared disk is not written again', async () => {
    await forgetToken();
    await storage.removeItem('cache');
    queryClient.setQueryData(STATS, 'net 73');
    await settle();
    expect(await onDisk()).toBe('');
    await recheckSession();
    await expectNothingLeft();
  });

  test("leaves the token of another tab's later sign-in", async () => {
    await saveToken('token-2');
    await expect(answered(401, { code: 'unauthenticated' })).rejects.toThrow(
      'unauthenticated',
    );
    expect(useSession.getState().token).toBeNull();
    expect(await onDisk()).toBe('');
    expect(await readToken()).toBe('token-2');
  });

  test('takes a token that cannot be read just then', async () => {
    const read = jest
      .spyOn(jest.requireMock('react-native-keychain'), 'getGenericPassword')
      .mockRejectedValue(new Error('locked'));
    await clearDevice('everything');
    expect(read).toHaveBeenCalled();
    read.mockRestore();
    await expectNothingLeft();
  });

  test.each([200, 401])(
    "keeps the last user's late %d from the next user",
    async status => {
      const request = slowRequest();
      await clearDevice('everything');
      await beginSession({ token: 'token-2', user: { id: 'u2' } });
      request.answer(reply(status, 'net 73'));
      await expect(request.outcome).rejects.toThrow('discarded');
      expect(await readToken()).toBe('token-2');
    },
  );
});

describe.each(['everything', 'data'])(
  'after clearing %s, nothing is put back by',
  scope => {
    async function expectNoNets() {
      await settle();
      expect(await onDisk()).not.toContain('net 7');
      expect(queryClient.getQueryData(STATS)).toBeUndefined();
    }

    test('a read in flight', async () => {
      const request = slowRequest();
      void queryClient.prefetchQuery({
        queryKey: STATS,
        queryFn: () => request.outcome.then(jsonOf),
      });
      await clearDevice(scope);
      request.answer(reply(200, 'net 73'));
      await expectNoNets();
    });

    test('a save that is waiting its turn', async () => {
      queryClient.setQueryData(STATS, 'net 73');
      await jest.advanceTimersByTimeAsync(1);
      queryClient.setQueryData(STATS, 'net 74');
      const writes = jest.spyOn(storage, 'setItem');
      await clearDevice(scope);
      await expectNoNets();
      expect(JSON.stringify(writes.mock.calls)).not.toContain('net 7');
      writes.mockRestore();
    });

    test('a save that the disk is still writing', async () => {
      const disk = deferred();
      const { setItem } = storage;
      const slow = jest
        .spyOn(storage, 'setItem')
        .mockImplementationOnce((...entry) =>
          disk.promise.then(() => setItem(...entry)),
        );
      queryClient.setQueryData(STATS, 'net 73');
      await settle();
      expect(slow).toHaveBeenCalledTimes(1);
      const cleared = clearDevice(scope);
      await settle();
      disk.resolve();
      await cleared;
      expect(await onDisk()).not.toContain('net 7');
      await expectNoNets();
      slow.mockRestore();
    });
  },
);

describe('a new erasure mark', () => {
  test('drops the data and the files made from it, keeps the session and a picked workbook, and refetches', async () => {
    await restartAfter(0);
    clearFiles.mockClear();
    queryClient.setQueryData(['report'], 'assessment');
    const shown = [];
    const leave = new QueryObserver(queryClient, {
      queryKey: STATS,
      queryFn: async () => 'no nets',
      refetchOnMount: false,
    }).subscribe(result => shown.push(result.data));
    await answered(200, {}, 'm2');
    await settle();
    leave();
    expect([...new Set(shown)]).toEqual([undefined, 'no nets']);
    expect(await onDisk()).not.toMatch(/net 72|assessment/);
    expect(await onDisk()).toContain(USER.fullName);
    expect(clearedFiles()).toEqual(['made']);
    expect(await readToken()).toBe('token-1');
  });

  test('is not undone by an answer from before the deletion', async () => {
    const request = slowRequest({ dropIfErased: true });
    await answered(200, {}, 'm2');
    request.answer(reply(200, 'net 72', 'm1'));
    await expect(request.outcome).rejects.toThrow('discarded');
    expect(useSession.getState().erasureMark).toBe('m2');
  });
});

test('a launch removes the workbook of an upload that was cut short', async () => {
  await restartAfter(0);
  expect(clearedFiles()).toEqual(['picked']);
});

describe('the saved cache', () => {
  test('lasts 30 days from its last refresh, however often the app starts offline', async () => {
    await restartAfter(29 * DAY);
    expect(queryClient.getQueryData(STATS)).toBe('net 72');
    expect(clearedFiles()).not.toContain('made');
    await restartAfter(2 * DAY);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(await onDisk()).not.toMatch(/net 72|Deniz/);
    expect(clearedFiles()).toContain('made');
    expect(await readToken()).toBe('token-1');
  });

  test('expires answer by answer, also while the app stays open', async () => {
    jest.setSystemTime(Date.now() + 31 * DAY);
    queryClient.setQueryData(ME_KEY, { ...USER, refreshed: true });
    await recheckSession();
    await settle();
    expect(await onDisk()).not.toContain('net 72');
    expect(await onDisk()).toContain(USER.fullName);
  });

  test.each([
    [500, 'server_error', 'net 72'],
    [403, 'forbidden', undefined],
    [404, 'not_found', undefined],
  ])(
    'after a refresh fails with %d %s holds %s',
    async (status, code, kept) => {
      void queryClient.prefetchQuery({
        queryKey: STATS,
        queryFn: () => answered(status, { code }),
      });
      await settle();
      await restartAfter(0);
      expect(queryClient.getQueryData(STATS)).toBe(kept);
    },
  );

  test('keeps the account and the newest answers when not all fit', async () => {
    for (const name of ['older', 'newer']) {
      jest.setSystemTime(Date.now() + 1000);
      queryClient.setQueryData([name], 'x'.repeat(900_000));
    }
    await settle();
    await restartAfter(0);
    expect(
      [ME_KEY, ['newer'], ['older']].map(
        key => queryClient.getQueryData(key) !== undefined,
      ),
    ).toEqual([true, true, false]);
  });

  test('that is damaged is dropped, and the session goes on', async () => {
    await storage.setItem('cache', '{"buster":');
    await restartAfter(0);
    expect(await onDisk()).toBe('');
    expect(useSession.getState()).toMatchObject({
      ready: true,
      token: 'token-1',
    });
  });
});
