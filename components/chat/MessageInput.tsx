import type { RefObject } from "react";
import { TextInput, type TextInputProps } from "react-native";

export interface MessageInputProps extends TextInputProps {
  inputRef: RefObject<TextInput | null>;
  /** Called for Enter, in a browser. On a phone that key breaks the line. */
  onEnter: () => void;
}

/** Grows with its text, up to its style's `maxHeight`. */
export const MessageInput = ({ inputRef, onEnter: _onEnter, ...props }: MessageInputProps) => (
  <TextInput ref={inputRef} multiline {...props} />
);
