import { EXAM_TYPES, EXAMS, type ExamType } from '@exam-results/core/constants';
import type { RankedStudent, StudentAtRisk } from '@exam-results/core/contract';
import {
  analyse,
  byUrgency,
  netOf,
  ranked,
  splitMarks,
  trendOf,
  type Marks,
} from '@exam-results/core/rules';
import { alphabetically, groupBy } from '../../collections';
import type { Queries } from '../../db/database';
import { Refusal } from '../../errors';
import {
  sectionsOf,
  studentsTaughtBy,
  type SectionRef,
} from '../accounts/queries';
import { missedExams } from './sectionExams';
import { recentMarks } from './standings';

interface Member {
  key: number;
  studentId: string;
  fullName: string;
  sectionKey: number;
  sectionId: string;
  sectionName: string;
  lastSteps: number | null;
  lastDate: string | null;
  lastExamKey: number | null;
  recent: string | null;
}

/** The sections' active students with their standings, by section name and then by their own. */
async function membersOf(
  db: Queries,
  sections: SectionRef[],
  type: ExamType,
): Promise<Member[]> {
  if (sections.length === 0) return [];
  const members = await db
    .selectFrom('memberships')
    .innerJoin('sections', 'sections.key', 'memberships.section_key')
    .innerJoin('users', 'users.key', 'memberships.user_key')
    .leftJoin('standings', join =>
      join
        .onRef('standings.student_key', '=', 'users.key')
        .on('standings.exam_type', '=', type),
    )
    .leftJoin('uploads', 'uploads.key', 'standings.last_upload_key')
    .select([
      'users.key',
      'users.id as studentId',
      'users.full_name as fullName',
      'sections.key as sectionKey',
      'sections.id as sectionId',
      'sections.name as sectionName',
      'standings.last_steps as lastSteps',
      'uploads.exam_date as lastDate',
      'uploads.exam_key as lastExamKey',
      recentMarks('users.key', type).as('recent'),
    ])
    .where(
      'memberships.section_key',
      'in',
      sections.map(section => section.key),
    )
    .where('memberships.ranked', '=', 1)
    .execute();
  return members.sort(
    (a, b) =>
      (a.sectionKey === b.sectionKey
        ? 0
        : alphabetically(a.sectionName, b.sectionName)) ||
      alphabetically(a.fullName, b.fullName),
  );
}

const lastNetOf = (type: ExamType, { lastSteps }: Member): number | null =>
  lastSteps === null ? null : netOf(EXAMS[type], lastSteps);

const recentOf = (type: ExamType, { recent }: Member): Marks[] =>
  splitMarks(EXAMS[type], recent ?? '');

export async function rankingFor(
  db: Queries,
  teacherKey: number,
  type: ExamType,
  sectionId: string | undefined,
): Promise<RankedStudent[]> {
  const sections = (await sectionsOf(db, teacherKey)).filter(
    ({ id }) => !sectionId || id === sectionId,
  );
  if (sections.length === 0) {
    if (sectionId)
      throw new Refusal('forbidden', 'This is not one of your sections.');
    return [];
  }
  const missed = await missedExams(db, type)
    .where(
      'memberships.section_key',
      'in',
      sections.map(section => section.key),
    )
    .execute();
  const missedBy = groupBy(missed, row => row.studentKey);

  function olderThanLatest({
    key,
    sectionKey,
    lastDate,
    lastExamKey,
  }: Member): boolean {
    const latest = missedBy
      .get(key)
      ?.find(row => row.sectionKey === sectionKey);
    if (!latest || lastDate === null || lastExamKey === null) return false;
    return lastDate === latest.date
      ? lastExamKey < latest.examKey
      : lastDate < latest.date;
  }

  const bySection = groupBy(
    await membersOf(db, sections, type),
    member => member.sectionKey,
  );
  return [...bySection.values()].flatMap(ranked).map(({ student, rank }) => ({
    studentId: student.studentId,
    fullName: student.fullName,
    sectionId: student.sectionId,
    sectionName: student.sectionName,
    rank,
    lastNet: lastNetOf(type, student),
    lastDate: student.lastDate,
    olderThanLatest: olderThanLatest(student),
    status: trendOf(EXAMS[type], recentOf(type, student)).status,
  }));
}

export async function riskListFor(
  db: Queries,
  teacherKey: number,
): Promise<StudentAtRisk[]> {
  const sections = await sectionsOf(db, teacherKey);
  const list: StudentAtRisk[] = [];
  for (const type of EXAM_TYPES) {
    const missed = await missedExams(db, type)
      .where('memberships.user_key', 'in', studentsTaughtBy(db, teacherKey))
      .execute();
    const missedBy = groupBy(missed, row => row.studentKey);
    for (const [key, places] of groupBy(
      await membersOf(db, sections, type),
      member => member.key,
    )) {
      const [student] = places;
      const { reasons } = analyse(
        EXAMS[type],
        recentOf(type, student),
        missedBy.get(key)?.[0] ?? null,
      );
      if (reasons.length === 0) continue;
      list.push({
        studentId: student.studentId,
        fullName: student.fullName,
        sectionIds: places.map(place => place.sectionId),
        sectionNames: places.map(place => place.sectionName),
        examType: type,
        lastNet: lastNetOf(type, student),
        reasons,
      });
    }
  }
  return list.sort(byUrgency);
}
