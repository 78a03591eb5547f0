/** A message that the server has not yet acknowledged, as it is kept on the device. */
export interface Unsent {
  id: string;
  threadId: string;
  body: string;
  queuedAt: number;
  /** The picture itself is kept apart, under the message's id. */
  hasPicture: boolean;
  /** Set once the picture is uploaded. */
  imageUrl?: string;
  /** Why it was refused. It then waits for its sender to retry or discard it. */
  failure?: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const KEY = "outbox";
const FORMAT = 1;

export async function readUnsent(storage: KeyValueStorage): Promise<Unsent[]> {
  const text = await storage.getItem(KEY);
  try {
    const { format, messages } = JSON.parse(text ?? "{}");
    return format === FORMAT && Array.isArray(messages) ? messages : [];
  } catch {
    return [];
  }
}

/** Starts from what is saved now, so that a browser's tabs keep each other's messages. */
export async function changeUnsent(
  storage: KeyValueStorage,
  change: (saved: Unsent[]) => Unsent[],
) {
  const messages = change(await readUnsent(storage));
  await storage.setItem(KEY, JSON.stringify({ format: FORMAT, messages }));
}
