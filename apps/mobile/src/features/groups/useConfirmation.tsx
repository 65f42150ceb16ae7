import { useState, type ReactNode } from 'react';
import { Banner, Dialog } from '@/ui';
import { useCommand } from './useCommand';

export interface Question {
  title: string;
  message: string;
  label: string;
  command(): Promise<unknown>;
}

export type Confirm = (question: Question) => void;

/** What others see cannot be undone, so it is asked about first. Render `confirmation`. */
export function useConfirmation(): { confirm: Confirm; confirmation: ReactNode } {
  const [question, setQuestion] = useState<Question | null>(null);
  return {
    confirm: setQuestion,
    confirmation: question && <Confirmation {...question} onClose={() => setQuestion(null)} />,
  };
}

function Confirmation({ label, command, ...dialog }: Question & { onClose(): void }): ReactNode {
  const { busy, problem, run } = useCommand();
  const onPress = () => run(() => command().then(dialog.onClose));
  return (
    <Dialog {...dialog} actions={[{ label, variant: 'danger', busy, onPress }]}>
      {problem && <Banner tone="danger" message={problem} />}
    </Dialog>
  );
}
