import type { NoteFinder } from '@notebook/client';
import type { ReferencedText } from '@notebook/model';
import { useEffect, useState } from 'react';

/** A finder that lives as long as its screen. */
export function useFinder<N extends ReferencedText>(create: () => NoteFinder<N>): NoteFinder<N> {
  const [finder] = useState(create);
  useEffect(() => finder.start(), [finder]);
  return finder;
}
