import type { ReactNode } from 'react';
import { CrashBoundary } from '@/features/profile/CrashBoundary';
import { LastPlaceProvider, RootLayout } from '@/features/shell';
import { LoadLaterScreens } from '@/later/laterScreen';

export default function Layout(): ReactNode {
  return (
    <LastPlaceProvider>
      <RootLayout Boundary={CrashBoundary}>
        <LoadLaterScreens />
      </RootLayout>
    </LastPlaceProvider>
  );
}
