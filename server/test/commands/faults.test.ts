import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { tytRow, workbookOf } from '../support/client';
import { install } from '../support/installation';

async function enrolled(size: number) {
  const installation = await install();
  const { admin, server } = installation;
  const section = await admin.addSection('12-A');
  const numbers = Array.from({ length: size }, (_, at) => at + 1);
  const accounts = [];
  for (const no of numbers)
    accounts.push(await admin.addStudent(no, [section]));
  const teacher = await server.as(
    await admin.addStaff('teacher', 'Teacher', [section]),
  );
  const fileOf = net =>
    workbookOf(
      'TYT',
      numbers.map(no => tytRow(no, net)),
    );
  return { ...installation, accounts, teacher, fileOf };
}

/** Kills the server at each of many moments across a call, and restarts it for the check. */
async function killDuring(school, prepare, check) {
  let { server } = school;
  const moments = 10;
  let duration = 0;
  for (let round = 0; round <= moments; round++) {
    const call = await prepare(server, round);
    const started = performance.now();
    const answer = call().catch(() => 'lost');
    // The first call runs to its end, to learn how long one takes.
    await (round === 0
      ? answer
      : sleep((duration * 1.5 * (round - 1)) / moments));
    duration ||= performance.now() - started;
    await server.stop('SIGKILL');
    const acknowledged = (await answer) === '200';
    server = await school.serve();
    await check(server, round, acknowledged);
  }
}

test(
  'a confirm that is killed is whole or absent, and there if it was acknowledged',
  { timeout: 240_000 },
  async () => {
    const school = await enrolled(400);
    let inForce = { net: 1, version: 1 };
    await school.admin.upload(await school.fileOf(1));
    await killDuring(
      school,
      async (server, round) => {
        const admin = server.carry(school.admin);
        const { id } = await admin.preview(await school.fileOf(10 + round));
        return () => admin.outcome('POST', `/uploads/${id}/confirm`);
      },
      async (server, round, acknowledged) => {
        const admin = server.carry(school.admin);
        const [{ version }] = await admin.items('/exams');
        if (acknowledged || version > inForce.version)
          inForce = { net: 10 + round, version: inForce.version + 1 };
        const ranking = await server
          .carry(school.teacher)
          .items('/teacher/students?type=TYT');
        const { nets } = await admin.get(
          `/students/${school.accounts[round].id}/stats?type=TYT`,
        );
        expect([
          version,
          ...new Set([
            ...ranking.map(row => row.lastNet),
            ...nets.map(point => point.net),
          ]),
        ]).toEqual([inForce.version, inForce.net]);
      },
    );
  },
);

test(
  'a deletion that is killed is whole or absent, and there if it was acknowledged',
  { timeout: 240_000 },
  async () => {
    const school = await enrolled(12);
    for (const name of ['A', 'B', 'C'])
      await school.admin.upload(await school.fileOf(50), { name });
    let remaining = 12;
    await killDuring(
      school,
      async (server, round) => {
        const student = await server.as(school.accounts[round]);
        return () => student.outcome('DELETE', '/me');
      },
      async (server, round, acknowledged) => {
        const admin = server.carry(school.admin);
        const { status, body } = await admin.send(
          'GET',
          `/students/${school.accounts[round].id}/stats?type=TYT`,
        );
        if (acknowledged) expect(status).toBe(404);
        if (status === 404) remaining--;
        else expect(body.nets).toHaveLength(3);
        const ranking = await server
          .carry(school.teacher)
          .items('/teacher/students?type=TYT');
        expect(ranking.map(row => row.lastNet)).toEqual(
          Array(remaining).fill(50),
        );
        expect(
          (await admin.items('/exams')).map(exam => exam.studentCount),
        ).toEqual(Array(3).fill(remaining));
      },
    );
  },
);

test(
  'two processes confirming, undoing and deleting at once leave no stale statistic',
  { timeout: 240_000 },
  async () => {
    const school = await enrolled(30);
    const servers = [school.server, await school.serve()];
    const [one, two] = servers.map(server => server.carry(school.admin));
    const confirm = (admin, { id }) =>
      admin.outcome('POST', `/uploads/${id}/confirm`, { acceptLoss: true });
    const deleted = new Set();
    let undoable = await one.upload(await school.fileOf(1), { name: 'First' });

    for (let round = 0; round < 6; round++) {
      const preview = async (net, name) =>
        one.preview(await school.fileOf(net + round), { name });
      const rivals = [
        await preview(10, 'Contested'),
        await preview(20, 'Contested'),
      ];
      const fresh = [
        await preview(30, `Left ${round}`),
        await preview(40, `Right ${round}`),
      ];
      const leaver = school.accounts[round];
      const student = await servers[round % 2].as(leaver);
      const outcomes = await Promise.all([
        confirm(one, rivals[0]),
        confirm(two, rivals[1]),
        confirm(one, fresh[0]),
        confirm(two, fresh[1]),
        two.outcome('POST', `/uploads/${undoable.uploadId}/undo`),
        student.outcome('DELETE', '/me'),
      ]);
      deleted.add(leaver.id);
      undoable = { uploadId: fresh[round % 2].id };
      expect([...outcomes.slice(0, 2).sort(), ...outcomes.slice(2)]).toEqual([
        '200',
        '409 preview_outdated',
        ...Array(4).fill('200'),
      ]);

      const active = (await two.items('/exams')).filter(
        exam => exam.status === 'active',
      );
      const ranking = await school.teacher.items('/teacher/students?type=TYT');
      expect(ranking).toHaveLength(30 - deleted.size);
      for (const { studentId, lastNet, status } of ranking) {
        const stats = await two.get(`/students/${studentId}/stats?type=TYT`);
        expect(stats.nets.map(point => point.examId).reverse()).toEqual(
          active.map(exam => exam.id),
        );
        expect([lastNet, status]).toEqual([
          stats.nets.at(-1).net,
          stats.status,
        ]);
      }
    }
  },
);
