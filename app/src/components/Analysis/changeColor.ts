import type { ColorName } from '../../theme';

export function changeColor(change: number): ColorName {
  if (change === 0) return 'second';
  return change > 0 ? 'good' : 'bad';
}
