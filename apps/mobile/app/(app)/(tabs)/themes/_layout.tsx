import type { ReactNode } from 'react';
import { SplitView } from '@/components/SplitView';

export const unstable_settings = { anchor: 'index' };

export default function Layout(): ReactNode {
  return <SplitView list={null} placeholder={null} />;
}
