import type { ReactNode } from "react";

export interface WithOptionsButtonProps {
  own: boolean;
  /** The message, as a screen reader says it. */
  label: string;
  /** Tab stops at one message only, and the arrows lead on from there. */
  tabStop: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** On a phone, a message is held instead. */
export const WithOptionsButton = ({ children }: WithOptionsButtonProps) => children;
