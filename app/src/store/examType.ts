import type { ExamType } from '@exam-results/core/constants';
import { create } from 'zustand';

const useExamTypeChoice = create<{ chosen: ExamType | null }>(() => ({
  chosen: null,
}));

export function chooseExamType(chosen: ExamType | null): void {
  useExamTypeChoice.setState({ chosen });
}

/** The chosen type if it is among `types`, else the first of them. */
export function availableType(
  types: readonly ExamType[],
  chosen: ExamType | null,
): ExamType | undefined {
  return types.find(type => type === chosen) ?? types[0];
}

/**
 * The exam type that a user's tabs share; undefined when there are no results. Show it with
 * `<ExamTypeSwitcher types={types} value={type} onChange={chooseExamType} />`.
 */
export function useExamType(types: readonly ExamType[]): ExamType | undefined {
  return availableType(
    types,
    useExamTypeChoice(state => state.chosen),
  );
}
