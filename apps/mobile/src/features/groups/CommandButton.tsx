import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/ui';
import { useCommand } from './useCommand';

interface CommandButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  command(): Promise<unknown>;
}

/** A button that waits for the server, and says so if it refuses. */
export function CommandButton({ command, ...button }: CommandButtonProps): ReactNode {
  const { busy, run } = useCommand('toast');
  return <Button {...button} busy={busy} onPress={() => run(command)} />;
}
