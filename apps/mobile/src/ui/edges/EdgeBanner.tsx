import type { ComponentProps, ReactNode } from 'react';
import { Banner } from '../Banner';
import { useEdgePadding, type Edge } from './edges';

/** A banner across the whole screen, clear of the status bar or the home bar. */
export function EdgeBanner({
  edge,
  ...banner
}: ComponentProps<typeof Banner> & { edge: Edge }): ReactNode {
  return <Banner {...banner} style={[{ borderRadius: 0 }, useEdgePadding(edge)]} />;
}
