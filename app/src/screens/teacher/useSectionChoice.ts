import { useState } from 'react';
import { useMe } from '../../hooks/useMe';

/** The section that a list is filtered to. Null for all, as when the teacher no longer has the chosen one. */
export function useSectionChoice(): [
  string | null,
  (sectionId: string | null) => void,
] {
  const { sectionIds } = useMe();
  const [chosen, setChosen] = useState<string | null>(null);
  return [sectionIds.find(id => id === chosen) ?? null, setChosen];
}
