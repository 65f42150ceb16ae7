import { Component, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { onUncaughtError } from '@/platform/crashes';
import { RecoveryScreen } from './RecoveryScreen';
import { useCrashLog } from './useCrashLog';

/** Logs every uncaught error, and puts the recovery screen in the place of an app that crashed. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const crashLog = useCrashLog();
  const [crashed, setCrashed] = useState(false);
  useEffect(
    () =>
      onUncaughtError((error, fatal) => {
        void crashLog.record(error);
        if (fatal) setCrashed(true);
      }),
    [crashLog],
  );
  if (crashed) return <RecoveryScreen />;
  return <RenderGuard onError={(error) => crashLog.record(error)}>{children}</RenderGuard>;
}

class RenderGuard extends Component<PropsWithChildren<{ onError(error: Error): void }>> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    return this.state.crashed ? <RecoveryScreen /> : this.props.children;
  }
}
