import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useClient, WorkspaceContext } from '@/components/client';
import { AskToKeep } from '@/components/keeping';
import { panels } from '@/components/layout/TabHeader';
import { eraseSharedFiles } from '@/platform/otherApps/shareSheet';
import { Stack, useFocusRescue } from '@/ui';
import { StorageFailureBanner } from './StorageFailureBanner';

const panelRoutes = new RegExp(`^(${panels.map(({ name }) => name).join('|')})\\b`);

/** Everything behind Sign-in. `children` are the features' prompts, which float above any screen. */
export const WorkspaceLayout = observer(function WorkspaceLayout({
  children,
}: PropsWithChildren): ReactNode {
  const { workspace } = useClient().session;
  useEffect(() => eraseSharedFiles, [workspace]);
  if (!workspace) return <ToSignIn />;
  return (
    <WorkspaceContext key={workspace.userId} value={workspace}>
      <StorageFailureBanner />
      <Stack panels={panelRoutes} />
      <FocusRescue />
      <AskToKeep />
      {children}
    </WorkspaceContext>
  );
});

/** A component of its own, so that a change of address redraws nothing else. */
function FocusRescue(): ReactNode {
  useFocusRescue();
  return null;
}

function ToSignIn(): ReactNode {
  const passage = useGlobalSearchParams().passage?.toString();
  const query = passage ? `?passage=${encodeURIComponent(passage)}` : '';
  const [asked] = useState(usePathname() + query);
  // Signing out happens in Profile, which is no place to come back to.
  const params = /^\/(notes|profile.*)?$/.test(asked) ? {} : { next: asked };
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}
