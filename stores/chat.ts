import { focusManager } from "@tanstack/react-query";
import { create } from "zustand";
import { TYPING_EVERY_MS } from "@/domain/chat";
import type { Message, Typing } from "@/domain/wire/chat";
import type { ReadMark } from "@/domain/wire/events";
import { refetchList, takeMessage, threadKey } from "@/services/chat/cache";
import { Outbox, type Outgoing } from "@/services/chat/outbox";
import { emptyPictureShelf, pictureShelf } from "@/services/chat/pictureShelf";
import { socketTransport } from "@/services/chat/transport";
import type { PickedFile } from "@/services/pickMedia";
import { refetch } from "@/services/queryClient";
import { serverNow } from "@/services/serverClock";
import { socket } from "@/services/socket";
import { uploadMedia } from "@/services/uploadMedia";
import { userStorage } from "@/services/userStorage";
import { uuid } from "@/services/uuid";
import { restoreDrafts } from "./drafts";
import { onSignOut } from "./session";

/** What is newer than the fetched threads. Each record is by thread id. */
interface LiveChat {
  outgoing: Outgoing[];
  typing: Record<string, boolean>;
  readSeq: Record<string, number>;
  peerReadSeq: Record<string, number>;
}

const TYPING_LASTS_MS = TYPING_EVERY_MS + 2000;
const quiet: LiveChat = { outgoing: [], typing: {}, readSeq: {}, peerReadSeq: {} };

export const useChat = create<LiveChat>(() => quiet);

let outbox: Outbox | undefined;
const typingTimers = new Map<string, ReturnType<typeof setTimeout>>();
const toldTypingAt = new Map<string, number>();
/** By thread, the last message read here that the server has not confirmed. */
const unconfirmedReads = new Map<string, Message>();

function advance(mark: "readSeq" | "peerReadSeq", threadId: string, seq: number) {
  useChat.setState((chat) => ({
    [mark]: { ...chat[mark], [threadId]: Math.max(seq, chat[mark][threadId] ?? 0) },
  }));
}

function showTyping(threadId: string, isTyping: boolean) {
  clearTimeout(typingTimers.get(threadId));
  if (isTyping) {
    const timer = setTimeout(() => showTyping(threadId, false), TYPING_LASTS_MS);
    typingTimers.set(threadId, timer);
  }
  useChat.setState(({ typing }) => ({ typing: { ...typing, [threadId]: isTyping } }));
}

const tellRead = ({ threadId, id }: Message) =>
  socket.connected && socket.emit("message:read", { threadId, messageId: id });

export function markRead(message: Message) {
  advance("readSeq", message.threadId, message.seq);
  unconfirmedReads.set(message.threadId, message);
  tellRead(message);
}

export function tellTyping(threadId: string) {
  const now = Date.now();
  if (!socket.connected || now - (toldTypingAt.get(threadId) ?? 0) < TYPING_EVERY_MS) return;
  toldTypingAt.set(threadId, now);
  socket.emit("typing", { threadId });
}

export function sendMessage(threadId: string, body: string, file?: PickedFile) {
  toldTypingAt.delete(threadId);
  void outbox?.add({ id: uuid(), threadId, body, file, queuedAt: serverNow() });
}

export const retryMessage = (id: string) => outbox?.retry(id);
export const discardMessage = (id: string) => outbox?.remove(id);

/** Starts this person's outbox and follows their threads. Returns the function that stops. */
export function startChat(userId: string) {
  const storage = userStorage(userId);
  const started = (outbox = new Outbox({
    transport: socketTransport(socket),
    storage,
    shelf: pictureShelf,
    upload: uploadMedia,
    onChange: (outgoing) => useChat.setState({ outgoing }),
    onDelivered: takeMessage,
    // The usual cause is that the thread has closed.
    onRefused: ({ threadId }) => refetch({ queryKey: threadKey(threadId) }),
  }));
  const stopDrafts = restoreDrafts(storage);

  const onMessage = (message: Message) => {
    if (message.senderId !== userId) showTyping(message.threadId, false);
    takeMessage(message);
    started.remove(message.id);
  };
  const onRead = ({ threadId, readerId, seq }: ReadMark) => {
    advance(readerId === userId ? "readSeq" : "peerReadSeq", threadId, seq);
    if (readerId !== userId) return;
    if (seq >= (unconfirmedReads.get(threadId)?.seq ?? 0)) unconfirmedReads.delete(threadId);
    void refetchList();
  };
  const onTyping = ({ threadId }: Typing) => showTyping(threadId, true);
  const resendReads = () => unconfirmedReads.forEach(tellRead);

  socket.on("message:new", onMessage).on("message:read", onRead);
  socket.on("typing", onTyping).on("connect", resendReads);
  const stopFocus = focusManager.subscribe((focused) => {
    if (!focused) return;
    started.wake();
    resendReads();
  });

  return () => {
    socket.off("message:new", onMessage).off("message:read", onRead);
    socket.off("typing", onTyping).off("connect", resendReads);
    stopFocus();
    stopDrafts();
    typingTimers.forEach((timer) => clearTimeout(timer));
    [typingTimers, toldTypingAt, unconfirmedReads].forEach((byThread) => byThread.clear());
    useChat.setState(quiet);
    void started.stop();
  };
}

// Sign-out erases the saved messages once this has finished.
onSignOut(async () => {
  await outbox?.stop();
  await emptyPictureShelf();
});
