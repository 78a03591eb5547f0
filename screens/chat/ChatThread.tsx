import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ClosedNotice } from "@/components/chat/ClosedNotice";
import { Composer } from "@/components/chat/Composer";
import { MessageList, type MessageListHandle } from "@/components/chat/MessageList";
import { PinnedBooking } from "@/components/chat/PinnedBooking";
import { ThreadHeader } from "@/components/chat/ThreadHeader";
import { EmptyState, ErrorState, NotLoaded, SkeletonRows } from "@/components/ui";
import { KeyboardAvoidingView } from "@/components/ui/keyboard";
import { space } from "@/constants/theme";
import type { Thread } from "@/domain/wire/chat";
import { useBarInsets } from "@/hooks/layout";
import { makeStyles } from "@/hooks/theme";
import { type Messages, useFirstUnread, useMessages, useThread } from "@/hooks/thread";
import type { ScreenProps } from "@/types/routes";

export function ChatThread({ route }: ScreenProps<"ChatThread">) {
  const { threadId } = route.params;
  const { thread, error, refetch } = useThread(threadId);
  const messages = useMessages(threadId);
  if (thread) return <Conversation key={threadId} thread={thread} messages={messages} />;
  return <NotLoaded subject="Chat" error={error} onRetry={refetch} />;
}

interface Props {
  thread: Thread;
  messages: Messages;
}

function Conversation({ thread, messages }: Props) {
  const styles = useStyles();
  const bars = useBarInsets();
  const list = useRef<MessageListHandle>(null);
  const firstUnread = useFirstUnread(thread, messages);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the home bar, and so the room left for it.
      keyboardVerticalOffset={-bars.bottom}
      style={[styles.screen, { paddingTop: bars.top }]}
    >
      <ThreadHeader thread={thread} />
      <PinnedBooking thread={thread} />
      {messages.stored.length + messages.outgoing.length > 0 ? (
        <MessageList ref={list} thread={thread} messages={messages} firstUnread={firstUnread} />
      ) : (
        <ScrollView contentContainerStyle={styles.blank}>
          <NoMessages thread={thread} messages={messages} />
        </ScrollView>
      )}
      <View style={[styles.foot, { paddingBottom: bars.bottom }]}>
        {thread.closed ? (
          <ClosedNotice closure={thread.closed} peerId={thread.peer.id} />
        ) : (
          <Composer threadId={thread.id} onSend={() => list.current?.showLatest()} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function NoMessages({ thread, messages: { loading, error, refetch } }: Props) {
  if (thread.lastMessage && error) return <ErrorState error={error} onRetry={refetch} />;
  if (thread.lastMessage && loading) return <SkeletonRows />;
  const hint =
    thread.peer.id === thread.vendorId
      ? "Ask about the conditions, the gear or where to meet."
      : "Tell them where to meet and what to bring.";
  return (
    <EmptyState
      icon="message-circle"
      title={thread.closed ? "No messages" : "Say hello"}
      message={thread.closed ? undefined : hint}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  blank: { flexGrow: 1, justifyContent: "center", padding: space.md },
  foot: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
}));
