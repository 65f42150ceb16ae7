import type { ReactNode } from 'react';
import { CrashBoundary } from '@/features/profile';
import { LastPlaceProvider, RootLayout } from '@/features/shell';

export default function Layout(): ReactNode {
  return (
    <LastPlaceProvider>
      <RootLayout Boundary={CrashBoundary} />
    </LastPlaceProvider>
  );
}
