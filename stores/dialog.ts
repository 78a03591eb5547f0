import { create } from "zustand";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ReasonField {
  label: string;
  placeholder?: string;
  optional?: boolean;
  maxLength?: number;
}

export interface OpenDialog extends Question {
  id: number;
  field?: ReasonField;
  action?: (text: string) => Promise<unknown>;
  /** Closes the dialog with the typed text, or with null when it was cancelled. */
  settle: (text: string | null) => void;
}

export const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

export const dismissDialog = () => useDialog.getState().open?.settle(null);

let lastId = 0;

function ask(dialog: Omit<OpenDialog, "id" | "settle">) {
  dismissDialog();
  return new Promise<string | null>((resolve) => {
    const id = ++lastId;
    const settle = (text: string | null) => {
      if (useDialog.getState().open?.id === id) useDialog.setState({ open: null });
      resolve(text);
    };
    useDialog.setState({ open: { ...dialog, id, settle } });
  });
}

/** Asks yes or no. With `action`, the dialog shows progress and stays open if that fails. */
export async function confirm(question: Question & { action?: () => Promise<unknown> }) {
  return (await ask(question)) !== null;
}

/** Asks for a reason; null when cancelled. If `action` fails, the typed text is kept. */
export function promptReason({
  label,
  placeholder,
  optional,
  maxLength,
  ...question
}: Question & ReasonField & Pick<OpenDialog, "action">) {
  return ask({ ...question, field: { label, placeholder, optional, maxLength } });
}
