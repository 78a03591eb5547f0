import type { MediaKind, MediaRefusal } from "@/domain/media";

import type { Container } from "./sniff";

export interface Processed {
  kind: MediaKind;
  width: number;
  height: number;
  durationMs: number | null;
  /** A thumbhash, in base64. */
  placeholder: string;
  needsConversion: boolean;
}

/** What the server asks of a worker. Paths are absolute. */
export type Task =
  | { name: "process"; container: Container; file: string; folder: string }
  | { name: "convert"; file: string; target: string };

export interface TaskResults {
  process: Processed;
  convert: null;
}

export type Reply =
  | { result: TaskResults[Task["name"]] }
  | { refusal: MediaRefusal; detail: string }
  | { fault: string };
