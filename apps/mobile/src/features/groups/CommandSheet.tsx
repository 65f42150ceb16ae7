import { useState, type ReactNode } from 'react';
import { Button, Sheet, TextField, type TextFieldProps } from '@/ui';
import { useCommand } from './useCommand';
import { useOwnName } from './useOwnName';

interface CommandSheetProps {
  title: string;
  field: TextFieldProps;
  submitLabel: string;
  /** What is wrong with the text, found without asking the server. */
  check?(text: string): string | null;
  command(text: string): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** A form of one field that leads to other people: a new group, a code, a friend's address. */
export function CommandSheet(props: CommandSheetProps): ReactNode {
  const { title, field, submitLabel, check, command, onClose, children } = props;
  const [text, setText] = useState('');
  const ownName = useOwnName();
  const { busy, problem, setProblem, run } = useCommand();
  const disabled =
    text.trim() === '' || text.length > (field.limit ?? Infinity) || !ownName.isValid;

  async function submit() {
    if (disabled) return;
    const mistake = check?.(text);
    if (mistake) return setProblem(mistake);
    await run(async () => {
      await ownName.save();
      await command(text.trim());
    });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        enterKeyHint="done"
        {...field}
        value={text}
        error={problem}
        onChangeText={(typed) => {
          setText(typed);
          setProblem(null);
        }}
        onSubmitEditing={submit}
      />
      {ownName.field}
      <Button label={submitLabel} disabled={disabled} busy={busy} onPress={submit} />
      {children}
    </Sheet>
  );
}
