import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ZoneNote } from "@/components/booking/ZoneNote";
import { TEXT_INSET, ThreadRow } from "@/components/chat/ThreadRow";
import { Divider, type EmptyStateProps, PagedList, SearchField } from "@/components/ui";
import { searchForm } from "@/domain/text";
import type { Thread } from "@/domain/wire/chat";
import { useThreads } from "@/hooks/chat";
import { useToday } from "@/hooks/clock";
import { useOnline } from "@/hooks/connection";
import { useDebounced } from "@/hooks/debounce";
import { useMe } from "@/hooks/session";
import { useChat } from "@/stores/chat";
import { useDrafts } from "@/stores/drafts";

const Hairline = () => <Divider inset={TEXT_INSET} />;

export function Chats() {
  const navigation = useNavigation();
  const { role } = useMe();
  const today = useToday();
  const online = useOnline();
  const [search, setSearch] = useState("");
  const asked = useDebounced(search.trim());
  const all = useThreads();
  const found = useThreads(online && all.hasMore ? asked : "");
  const outgoing = useChat((chat) => chat.outgoing);
  const drafts = useDrafts();

  // The threads at hand are searched here, at once and offline too. The server searches the rest.
  const name = searchForm(search);
  const list = name ? found : all;
  const unsentIn = ({ id }: Thread) => outgoing.findLast(({ threadId }) => threadId === id);
  const activeAt = (thread: Thread) =>
    Math.max(Date.parse(thread.lastMessageAt), unsentIn(thread)?.queuedAt ?? 0);
  const items = list.items
    .filter((thread) => thread.lastMessage || drafts[thread.id] || unsentIn(thread))
    .filter(({ peer }) => searchForm(peer.displayName).includes(name))
    .sort((a, b) => activeAt(b) - activeAt(a));

  const noMatch: EmptyStateProps = {
    icon: "search",
    title: "No chats with that name",
    action: { label: "Show all chats", onPress: () => setSearch("") },
  };
  const noChats: EmptyStateProps = {
    icon: "message-circle",
    title: "No chats yet",
    ...(role === "surfer"
      ? {
          message: "Ask a vendor anything from their profile, before or after you book.",
          action: {
            label: "Find a vendor",
            onPress: () => navigation.navigate("Tabs", { screen: "Home" }, { pop: true }),
          },
        }
      : { message: "Surfers' messages arrive here. You can also write from any booking." }),
  };

  return (
    <PagedList
      flush
      list={{ ...list, items }}
      header={
        (items.length > 0 || search !== "") && (
          <>
            <SearchField label="Search chats" value={search} onChangeText={setSearch} />
            {items[0] && <ZoneNote at={activeAt(items[0])} />}
          </>
        )
      }
      renderItem={(thread) => <ThreadRow thread={thread} today={today} />}
      separator={Hairline}
      empty={name ? noMatch : noChats}
    />
  );
}
