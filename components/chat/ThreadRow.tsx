import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Avatar, CountBadge, Tap, Text } from "@/components/ui";
import { type Palette, space } from "@/constants/theme";
import type { LocalDate } from "@/domain/time";
import type { Thread } from "@/domain/wire/chat";
import { counted } from "@/domain/wording";
import type { Outgoing } from "@/services/chat/outbox";
import { useChat } from "@/stores/chat";
import { useDrafts } from "@/stores/drafts";
import { ERASED, lastActiveLabel } from "@/utils/chatWords";

const AVATAR = 52;
/** Where a row's text starts, and so its hairline. */
export const TEXT_INSET = space.md + AVATAR + 12;

interface Preview {
  lead?: string;
  color?: keyof Palette;
  text: string;
}

/** Whatever most needs its reader's attention. */
function previewOf(thread: Thread, unsent: Outgoing[], typing: boolean, draft = ""): Preview {
  const { lastMessage: last, unreadCount } = thread;
  const failed = unsent.find(({ failure }) => failure);
  const waiting = unsent.at(-1);
  if (failed) return { lead: "Not sent: ", color: "error", text: failed.body || "Photo" };
  if (typing) return { lead: "Typing…", color: "goldText", text: "" };
  if (waiting) return { lead: "Sending: ", text: waiting.body || "Photo" };
  if (draft.trim() && unreadCount === 0) return { lead: "Draft: ", color: "goldText", text: draft };
  if (!last) return { text: "" };
  if (last.erased) return { text: ERASED };
  return { lead: last.senderId === thread.peer.id ? "" : "You: ", text: last.body || "Photo" };
}

export function ThreadRow({ thread, today }: { thread: Thread; today: LocalDate }) {
  const navigation = useNavigation();
  const { id: threadId, peer, unreadCount } = thread;
  const unsent = useChat((chat) => chat.outgoing).filter((one) => one.threadId === threadId);
  const typing = useChat((chat) => !!chat.typing[threadId]);
  const draft = useDrafts((drafts) => drafts[threadId]);
  const { lead = "", color = "muted", text } = previewOf(thread, unsent, typing, draft);
  const line = text.slice(0, 200).replace(/\s+/g, " ");
  const time = lastActiveLabel(Date.parse(thread.lastMessageAt), today);
  const unread = unreadCount > 0;
  const label = [
    peer.displayName,
    unread && counted(unreadCount, "unread message"),
    lead + line,
    time,
  ];

  return (
    <Tap
      testID="thread-row"
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("ChatThread", { threadId })}
      style={styles.row}
    >
      <Avatar name={peer.displayName} url={peer.avatarUrl} size={AVATAR} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.grow}>
            {peer.displayName}
          </Text>
          <Text variant={unread ? "smallStrong" : "small"} color={unread ? "goldText" : "muted"}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={unread ? "captionStrong" : "caption"}
            color={unread ? "text" : "muted"}
            numberOfLines={1}
            style={styles.grow}
          >
            <Text variant="caption" color={color}>
              {lead}
            </Text>
            {line}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
});
