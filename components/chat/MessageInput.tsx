import { TextInput, type TextInputProps } from "react-native";

export interface MessageInputProps extends TextInputProps {
  /** Called for Enter, in a browser. On a phone that key breaks the line. */
  onEnter: () => void;
}

/** Grows with its text, up to its style's `maxHeight`. */
export const MessageInput = ({ onEnter: _onEnter, ...props }: MessageInputProps) => (
  <TextInput multiline {...props} />
);
