/**
 * The rules worked out again from their wording, in exact fractions. It shares no code and no
 * constant with the product, so that the two can be checked against each other.
 */
export type Type = 'TYT' | 'AYT' | 'LGS';
/** Correct and wrong answers, subject by subject. */
export type Answers = [correct: number, wrong: number][];

export const PAPERS: Record<
  Type,
  { divisor: number; questions: Record<string, number> }
> = {
  TYT: {
    divisor: 4,
    questions: { turkce: 40, sosyal: 20, matematik: 40, fen: 20 },
  },
  AYT: {
    divisor: 4,
    questions: {
      matematik: 40,
      fizik: 14,
      kimya: 13,
      biyoloji: 13,
      edebiyat: 24,
      tarih1: 10,
      cografya1: 6,
    },
  },
  LGS: {
    divisor: 3,
    questions: {
      turkce: 20,
      matematik: 20,
      fen: 20,
      inkilap: 10,
      din: 10,
      ingilizce: 10,
    },
  },
};

class Fraction {
  constructor(
    readonly top: bigint,
    readonly bottom = 1n,
  ) {}
  plus(other: Fraction) {
    return new Fraction(
      this.top * other.bottom + other.top * this.bottom,
      this.bottom * other.bottom,
    );
  }
  minus(other: Fraction) {
    return this.plus(new Fraction(-other.top, other.bottom));
  }
  times(other: Fraction) {
    return new Fraction(this.top * other.top, this.bottom * other.bottom);
  }
  /** By a positive fraction. */
  over(other: Fraction) {
    return new Fraction(this.top * other.bottom, this.bottom * other.top);
  }
  compare(other: Fraction) {
    return Math.sign(Number(this.minus(other).top));
  }
  /** Long division to three decimals, then rounding on the third. */
  get shown() {
    const thousandths =
      ((this.top < 0n ? -this.top : this.top) * 1000n) / this.bottom;
    const hundredths = thousandths / 10n + (thousandths % 10n >= 5n ? 1n : 0n);
    return Number(this.top < 0n ? -hundredths : hundredths) / 100;
  }
}

const whole = (n: number) => new Fraction(BigInt(n));
const sum = (parts: Fraction[]) => parts.reduce((a, b) => a.plus(b), whole(0));
const mean = (parts: Fraction[]) => sum(parts).over(whole(parts.length));

export function mark(type: Type, answers: Answers) {
  const { divisor, questions } = PAPERS[type];
  const touched = (from: number, to: number) =>
    answers
      .slice(from, to)
      .flat()
      .some(count => count > 0);
  const [science, literature] = [touched(1, 4), touched(4, 7)];
  const subjects = Object.entries(questions).map(([key, count], at) => {
    const [correct, wrong] = answers[at];
    const net = whole(correct).minus(whole(wrong).over(whole(divisor)));
    const rate = (net.compare(whole(0)) < 0 ? whole(0) : net)
      .over(whole(count))
      .times(whole(100));
    const skipped =
      type === 'AYT' &&
      at > 0 &&
      (at < 4 ? !science && literature : !literature && science);
    return {
      key,
      correct,
      wrong,
      blank: count - correct - wrong,
      net,
      rate,
      taken: !skipped,
    };
  });
  return { subjects, total: sum(subjects.map(subject => subject.net)) };
}

function leastSquares(ys: Fraction[]) {
  const xs = ys.map((_, x) => whole(x));
  const dx = xs.map(x => x.minus(mean(xs)));
  return sum(dx.map((d, at) => d.times(ys[at].minus(mean(ys))))).over(
    sum(dx.map(d => d.times(d))),
  );
}

/** The figures for a student's exams of one type, oldest first. */
export function assess(type: Type, history: Answers[], missedLatest = false) {
  const exams = history.map(answers => mark(type, answers));
  const recent = exams.slice(-3);
  const slope =
    recent.length < 2 ? null : leastSquares(recent.map(exam => exam.total));
  let status = slope ? 'stable' : 'insufficient';
  if (slope && slope.compare(whole(2)) > 0) status = 'rising';
  if (slope && slope.compare(whole(-2)) < 0) status = 'falling';

  const averages = Object.keys(PAPERS[type].questions)
    .map((key, at) => ({
      key,
      sat: recent
        .map(exam => exam.subjects[at])
        .filter(subject => subject.taken),
    }))
    .filter(({ sat }) => sat.length > 0)
    .map(({ key, sat }) => ({
      key,
      rate: mean(sat.map(subject => subject.rate)),
    }))
    .sort((a, b) => a.rate.compare(b.rate));
  const isLow = ({ rate }: { rate: Fraction }) => rate.compare(whole(30)) < 0;
  const weakest = averages.filter(
    subject =>
      subject.rate.compare(whole(100)) < 0 &&
      (isLow(subject) ||
        averages.filter(other => other.rate.compare(subject.rate) < 0).length <
          2),
  );

  const [last, before] = exams.map(exam => exam.total).reverse();
  const dropped =
    before &&
    before.compare(whole(0)) > 0 &&
    last.compare(before.times(new Fraction(9n, 10n))) <= 0;
  const risks = {
    falling: status === 'falling',
    net_drop: dropped,
    missed_exam: missedLatest,
    low_subject: averages.some(isLow),
  };
  return {
    nets: exams.map(exam => exam.total.shown),
    change: before ? last.minus(before).shown : null,
    slope: slope ? slope.shown : null,
    status,
    subjectRates: Object.fromEntries(
      averages.map(({ key, rate }) => [key, rate.shown]),
    ),
    weakest: weakest.map(subject => subject.key),
    riskReasons: Object.entries(risks).flatMap(([code, holds]) =>
      holds ? [code] : [],
    ),
  };
}
