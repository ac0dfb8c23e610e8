export const EXAM_TYPES = ['TYT', 'AYT', 'LGS'] as const;
export type ExamType = (typeof EXAM_TYPES)[number];

export const SUBJECT_KEYS = [
  'turkce',
  'sosyal',
  'matematik',
  'fen',
  'fizik',
  'kimya',
  'biyoloji',
  'edebiyat',
  'tarih1',
  'cografya1',
  'inkilap',
  'din',
  'ingilizce',
] as const;
export type SubjectKey = (typeof SUBJECT_KEYS)[number];

/** The two parts of AYT of which a student usually sits one. */
export type Block = 'science' | 'literature';

export interface SubjectDef {
  readonly key: SubjectKey;
  readonly label: string;
  readonly questionCount: number;
  readonly block?: Block;
}

export interface ExamDef {
  readonly type: ExamType;
  /** This many wrong answers cancel one correct answer. */
  readonly penaltyDivisor: number;
  readonly subjects: readonly SubjectDef[];
}

/** Stored marks follow the order of `subjects`: reordering one needs a migration. */
export const EXAMS: Readonly<Record<ExamType, ExamDef>> = {
  TYT: {
    type: 'TYT',
    penaltyDivisor: 4,
    subjects: [
      { key: 'turkce', label: 'Türkçe', questionCount: 40 },
      { key: 'sosyal', label: 'Sosyal', questionCount: 20 },
      { key: 'matematik', label: 'Matematik', questionCount: 40 },
      { key: 'fen', label: 'Fen', questionCount: 20 },
    ],
  },
  AYT: {
    type: 'AYT',
    penaltyDivisor: 4,
    subjects: [
      { key: 'matematik', label: 'Matematik', questionCount: 40 },
      { key: 'fizik', label: 'Fizik', questionCount: 14, block: 'science' },
      { key: 'kimya', label: 'Kimya', questionCount: 13, block: 'science' },
      {
        key: 'biyoloji',
        label: 'Biyoloji',
        questionCount: 13,
        block: 'science',
      },
      {
        key: 'edebiyat',
        label: 'Edebiyat',
        questionCount: 24,
        block: 'literature',
      },
      {
        key: 'tarih1',
        label: 'Tarih-1',
        questionCount: 10,
        block: 'literature',
      },
      {
        key: 'cografya1',
        label: 'Coğrafya-1',
        questionCount: 6,
        block: 'literature',
      },
    ],
  },
  LGS: {
    type: 'LGS',
    penaltyDivisor: 3,
    subjects: [
      { key: 'turkce', label: 'Türkçe', questionCount: 20 },
      { key: 'matematik', label: 'Matematik', questionCount: 20 },
      { key: 'fen', label: 'Fen', questionCount: 20 },
      { key: 'inkilap', label: 'İnkılap', questionCount: 10 },
      { key: 'din', label: 'Din', questionCount: 10 },
      { key: 'ingilizce', label: 'İngilizce', questionCount: 10 },
    ],
  },
};

export function questionTotal(exam: ExamDef): number {
  return exam.subjects.reduce((sum, subject) => sum + subject.questionCount, 0);
}

/** The header row of a workbook: the student number, then correct, wrong and blank per subject. */
export function sheetHeaders(exam: ExamDef): string[] {
  return [
    'Öğrenci No',
    ...exam.subjects.flatMap(({ label }) => [
      `${label}_D`,
      `${label}_Y`,
      `${label}_B`,
    ]),
  ];
}
