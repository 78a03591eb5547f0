import type { Message } from "@/domain/wire/chat";
import type { MessageAck } from "@/domain/wire/events";
import type { PickedFile } from "@/services/pickMedia";
import { ApiError } from "@/utils/errors";
import { changeUnsent, type KeyValueStorage, readUnsent, type Unsent } from "./savedOutbox";
import type { Transport } from "./transport";

export interface Outgoing extends Unsent {
  /** The picture, ready to show and to upload. */
  file?: PickedFile;
  /** The share that has been uploaded, from 0 to 1. */
  progress?: number;
}

/** Holds unsent pictures where a restart does not lose them. */
export interface PictureShelf {
  keep(id: string, file: PickedFile): Promise<void>;
  find(id: string): Promise<PickedFile | undefined>;
  remove(id: string): Promise<void>;
}

export interface OutboxParts {
  transport: Transport;
  storage: KeyValueStorage;
  shelf: PictureShelf;
  upload(
    file: PickedFile,
    options: { onProgress: (share: number) => void; signal: AbortSignal },
  ): Promise<{ url: string }>;
  onChange(waiting: Outgoing[]): void;
  /** Called just before the message leaves the outbox, so that it is always on screen. */
  onDelivered(message: Message): void;
  onRefused?(message: Outgoing): void;
  /** How long each try waits for its acknowledgement. The last wait repeats. */
  waitsMs?: number[];
}

/** The one message of a thread that is on its way. */
interface Attempt {
  id: string;
  tries: number;
  /** The last try failed for a reason that a new connection would not cure. */
  answered: boolean;
  freshUpload?: boolean;
  upload?: AbortController;
  timer?: ReturnType<typeof setTimeout>;
}

const WAITS_MS = [3000, 5000, 10_000, 20_000, 30_000];
export const UPLOAD_STALL_MS = 45_000;

const isPassing = (status: number) => [0, 401, 408, 429].includes(status) || status >= 500;
const toUnsent = ({ file: _file, progress: _progress, ...unsent }: Outgoing): Unsent => unsent;

/** Saves each message, then sends a thread's messages one at a time until each is acknowledged. */
export class Outbox {
  private waiting: Outgoing[] = [];
  private readonly attempts = new Map<string, Attempt>();
  private readonly stopListening: () => void;
  private storageWork: Promise<unknown> = Promise.resolve();
  private stopped = false;

  constructor(private readonly parts: OutboxParts) {
    this.stopListening = parts.transport.listen({
      ack: (ack) => this.takeAck(ack),
      connect: () => this.wake(),
    });
    void this.withStorage(() => this.restore());
  }

  /** Resolves once the message is saved on the device. */
  add(message: Pick<Outgoing, "id" | "threadId" | "body" | "queuedAt" | "file">) {
    const added = { ...message, hasPicture: !!message.file };
    this.show([...this.waiting, added]);
    return this.withStorage(async () => {
      await changeUnsent(this.parts.storage, (saved) => [...saved, toUnsent(added)]);
      if (added.file) await this.parts.shelf.keep(added.id, added.file);
    });
  }

  retry(id: string) {
    this.update(id, { failure: undefined });
  }

  /** For a message that is discarded, or that the server turns out to have. */
  remove(id: string) {
    const message = this.find(id);
    if (!message) return;
    this.endAttempt(message);
    this.show(this.waiting.filter((other) => other !== message));
    void this.withStorage(async () => {
      await changeUnsent(this.parts.storage, (saved) => saved.filter((other) => other.id !== id));
      if (message.hasPicture) await this.parts.shelf.remove(id);
    });
  }

  /** Tries again at once, as after a reconnect or a return to the foreground. */
  wake() {
    for (const attempt of this.attempts.values()) {
      if (!attempt.upload) void this.attempt(attempt);
    }
  }

  /** Resolves once nothing more will be written. What is saved stays for the next start. */
  stop() {
    this.stopped = true;
    this.stopListening();
    this.waiting.forEach((message) => this.endAttempt(message));
    return this.storageWork;
  }

  private find(id: string | null) {
    return this.waiting.find((message) => message.id === id);
  }

  private show(waiting: Outgoing[]) {
    this.waiting = waiting;
    if (!this.stopped) this.parts.onChange(waiting);
  }

  private change(id: string, changes: Partial<Outgoing>) {
    this.show(this.waiting.map((other) => (other.id === id ? { ...other, ...changes } : other)));
  }

  private update(id: string, changes: Partial<Unsent>) {
    this.change(id, { ...changes, progress: undefined });
    void this.withStorage(() =>
      changeUnsent(this.parts.storage, (saved) =>
        saved.map((other) => (other.id === id ? { ...other, ...changes } : other)),
      ),
    );
  }

  /** Sending starts only when all storage work is done. If storage is full, it starts anyway. */
  private withStorage(work: () => Promise<unknown>) {
    const turn: Promise<unknown> = this.storageWork
      .then(() => this.stopped || work())
      .catch(() => undefined)
      .then(() => this.storageWork === turn && this.startAttempts());
    return (this.storageWork = turn);
  }

  private async restore() {
    const { storage, shelf } = this.parts;
    const restored = await Promise.all(
      (await readUnsent(storage)).map(async (unsent) => ({
        ...unsent,
        file: unsent.hasPicture ? await shelf.find(unsent.id).catch(() => undefined) : undefined,
      })),
    );
    this.show([...restored, ...this.waiting]);
  }

  private startAttempts() {
    for (const { id, threadId, failure } of this.waiting) {
      if (this.stopped || failure || this.attempts.has(threadId)) continue;
      const attempt = { id, tries: 0, answered: false };
      this.attempts.set(threadId, attempt);
      void this.attempt(attempt);
    }
  }

  private endAttempt({ id, threadId }: Outgoing) {
    const attempt = this.attempts.get(threadId);
    if (attempt?.id !== id) return;
    this.attempts.delete(threadId);
    clearTimeout(attempt.timer);
    attempt.upload?.abort();
  }

  private async attempt(attempt: Attempt) {
    const { transport } = this.parts;
    const message = this.find(attempt.id);
    clearTimeout(attempt.timer);
    // While there is no connection, nothing is tried: connecting wakes the outbox.
    if (!message || !transport.looksConnected()) return;
    const { id, threadId, body, imageUrl } = message;
    if (message.hasPicture && !imageUrl) return this.uploadPicture(message, attempt);

    attempt.answered = false;
    this.tryLater(attempt);
    transport.send({ id, threadId, body, imageUrl });
  }

  private tryLater(attempt: Attempt) {
    const { transport, waitsMs = WAITS_MS } = this.parts;
    attempt.timer = setTimeout(
      () => {
        if (attempt.tries > 1 && !attempt.answered) transport.reopen();
        else void this.attempt(attempt);
      },
      waitsMs[Math.min(attempt.tries++, waitsMs.length - 1)],
    );
  }

  private async uploadPicture(message: Outgoing, attempt: Attempt) {
    const { id, threadId, file } = message;
    if (!file) return this.fail(message, "This picture is no longer on this device.");
    const upload = (attempt.upload = new AbortController());
    const onProgress = (progress: number) => {
      if (attempt.upload !== upload || upload.signal.aborted) return;
      clearTimeout(attempt.timer);
      attempt.timer = setTimeout(() => upload.abort(), UPLOAD_STALL_MS);
      this.change(id, { progress });
    };
    onProgress(0);
    const outcome = await this.parts.upload(file, { onProgress, signal: upload.signal }).then(
      ({ url }) => url,
      (error: unknown) => (error instanceof ApiError && !isPassing(error.status) ? error : null),
    );
    if (this.attempts.get(threadId) !== attempt) return;
    clearTimeout(attempt.timer);
    attempt.upload = undefined;

    if (outcome instanceof ApiError) return this.fail(message, outcome.message);
    if (outcome === null) {
      this.change(id, { progress: undefined });
      attempt.answered = true;
      return this.tryLater(attempt);
    }
    Object.assign(attempt, { tries: 0, freshUpload: true });
    this.update(id, { imageUrl: outcome });
    void this.attempt(attempt);
  }

  private takeAck({ id, message: stored, error }: MessageAck) {
    const message = this.find(id);
    if (stored) {
      this.parts.onDelivered(stored);
      return this.remove(stored.id);
    }
    const attempt = message && this.attempts.get(message.threadId);
    if (!message || attempt?.id !== id || attempt.upload) return;
    attempt.answered = true;
    if (isPassing(error.status)) return;
    if (error.status === 404 && message.imageUrl && !attempt.freshUpload) {
      // The server clears away uploads that stay unused for days.
      this.update(message.id, { imageUrl: undefined });
      return void this.attempt(attempt);
    }
    this.fail(message, error.message);
  }

  private fail(message: Outgoing, failure: string) {
    this.endAttempt(message);
    this.update(message.id, { failure });
    this.parts.onRefused?.(message);
  }
}
