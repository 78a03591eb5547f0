import { useImperativeHandle, useRef, useState, type Ref } from "react";
import { FlatList, Platform, StyleSheet, View } from "react-native";
import { Button, Spinner } from "@/components/ui";
import { space } from "@/constants/theme";
import type { Message, Thread } from "@/domain/wire/chat";
import { useToday } from "@/hooks/clock";
import { type Messages, useReading } from "@/hooks/thread";
import { wholeUpTo } from "@/services/chat/history";
import { useChat } from "@/stores/chat";
import { dayHeading } from "@/utils/chatWords";
import { Bubble } from "./Bubble";
import { LatestPill, Separator, TypingDots } from "./ListMarks";
import { MessageOptions } from "./MessageOptions";
import { hasOptions, type MessageRow, toRows } from "./rows";
import { scrollKeys } from "./scrollKeys";
import { ThreadPictures } from "./ThreadPictures";
import { useOpeningAt, useThreadScroll } from "./useThreadScroll";

export interface MessageListHandle {
  showLatest(): void;
}

interface Props {
  thread: Thread;
  messages: Messages;
  firstUnread?: Message;
  ref: Ref<MessageListHandle>;
}

/**
 * Drawn upside down, so that older pages and the keyboard move nothing. For the same reason,
 * what arrives while the reader is scrolled away is held back until they return.
 */
export function MessageList({ thread, messages, firstUnread, ref }: Props) {
  const { stored, outgoing } = messages;
  const { peer } = thread;
  const today = useToday();
  const typing = useChat((chat) => !!chat.typing[thread.id]) && !thread.closed;
  const [optionsFor, setOptionsFor] = useState<string>();
  const [pictureOpen, setPictureOpen] = useState<string>();
  const scroll = useThreadScroll({ seq: stored.at(-1)?.seq ?? 0, typing });
  const { leftAt } = scroll;
  const list = useRef<FlatList<MessageRow>>(null);
  const showLatest = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ showLatest }));

  const received = stored.filter(({ senderId }) => senderId === peer.id);
  const shown = stored.filter(
    ({ seq, senderId }) => !leftAt || seq <= leftAt.seq || senderId !== peer.id,
  );
  const rows = toRows({
    thread,
    stored: shown,
    outgoing,
    firstUnreadId: firstUnread?.id,
  }).reverse();

  // What was unread can arrive after the saved messages are drawn. The list then opens anew.
  const [openAt, setOpenAt] = useState<string>();
  if (!openAt && !leftAt && firstUnread && firstUnread.seq > thread.readSeq)
    setOpenAt(firstUnread.id);
  const opening = useOpeningAt(list, rows, openAt);

  // Reading a message reads all before it, so none counts while an earlier one is missing.
  const seenUpTo = Math.min(scroll.visibleSeq, wholeUpTo(shown));
  useReading(
    thread,
    received.findLast(({ seq }) => seq <= seenUpTo),
  );

  // One that is in sight, so that tabbing through the list does not scroll it.
  const tabStop = rows.find(
    (row) => row.stored && row.stored.seq <= scroll.visibleSeq && hasOptions(row),
  );

  return (
    <View style={styles.frame}>
      <FlatList
        key={openAt}
        ref={list}
        {...scroll.listProps}
        {...opening}
        {...scrollKeys}
        inverted
        testID="messages"
        role="group"
        aria-label={`Messages with ${peer.displayName}`}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => (
          <View>
            {item.startsDay && <Separator label={dayHeading(item.at, today)} />}
            {item.firstUnread && <Separator gold label="Unread" />}
            <Bubble
              row={item}
              peerName={peer.displayName}
              tabStop={item === tabStop}
              onOptions={setOptionsFor}
              onOpenPicture={setPictureOpen}
            />
          </View>
        )}
        ListHeaderComponent={
          (leftAt?.typing ?? typing) ? <TypingDots name={peer.displayName} /> : null
        }
        ListFooterComponent={messages.hasOlder ? <Older messages={messages} /> : null}
        onEndReached={messages.loadOlder}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        // A browser would count every scroll, ours included, as a drag.
        keyboardDismissMode={Platform.select({ ios: "interactive", android: "on-drag" })}
        contentContainerStyle={styles.content}
      />
      {leftAt && (
        <LatestPill
          unread={received.filter(({ seq }) => seq > thread.readSeq).length}
          onPress={showLatest}
        />
      )}
      <MessageOptions
        row={rows.find(({ id }) => id === optionsFor)}
        onClose={() => setOptionsFor(undefined)}
      />
      <ThreadPictures rows={rows} openId={pictureOpen} onClose={() => setPictureOpen(undefined)} />
    </View>
  );
}

const Older = ({ messages }: { messages: Messages }) => (
  <View style={styles.older}>
    {messages.olderFailed ? (
      <Button compact variant="plain" label="Load earlier messages" onPress={messages.loadOlder} />
    ) : (
      <Spinner />
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  older: { minHeight: 56, justifyContent: "center" },
});
