import { useState, type ReactNode } from 'react';
import { Dialog } from './Dialog';
import type { ButtonProps } from '../controls/Button';
import { TextField, type TextFieldProps } from '../controls/TextField';

interface PromptDialogProps {
  title: string;
  message?: string;
  field: TextFieldProps;
  initialValue?: string;
  submitLabel: string;
  otherActions?: ButtonProps[];
  /** Gets the trimmed text. Returning a message shows it and keeps the dialog open. */
  onSubmit(text: string): string | null | void | Promise<string | null | void>;
  onClose(): void;
}

/** Asks for one line of text, such as a name. */
export function PromptDialog({
  field,
  initialValue = '',
  submitLabel,
  otherActions = [],
  onSubmit,
  ...dialog
}: PromptDialogProps): ReactNode {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const disabled = text.trim() === '' || text.length > (field.limit ?? Infinity);

  async function submit() {
    if (disabled || busy) return;
    setBusy(true);
    try {
      const problem = await onSubmit(text.trim());
      if (problem) setError(problem);
      else dialog.onClose();
    } finally {
      setBusy(false);
    }
  }

  return (
    <Dialog
      {...dialog}
      actions={[{ label: submitLabel, onPress: submit, disabled, busy }, ...otherActions]}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        {...field}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
