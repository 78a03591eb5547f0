import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PARTS } from "@/components/admin/parts";
import { ZoneNote } from "@/components/booking/ZoneNote";
import { Chip, ChipRow, OfflineNotice, PagedList, SearchField } from "@/components/ui";
import { MAX_LENGTH } from "@/domain/limits";
import { MINUTE } from "@/domain/time";
import { useAddressedSearch, useAddressedView } from "@/hooks/addressedView";
import { type AdminList, useAdminList, useQueueCounts } from "@/hooks/admin";
import { useServerNow } from "@/hooks/clock";

const NAMES = Object.keys(PARTS) as AdminList[];

const NO_MATCH = {
  icon: "search",
  title: "Nothing matches",
  message: "Try part of a name or an email.",
} as const;

/** One list serves every part, so that the chips above it keep the keyboard's focus. */
function PartList<Name extends AdminList>({ name, chips }: { name: Name; chips: ReactNode }) {
  const { Entry, Tool, empty, search } = PARTS[name];
  const now = useServerNow(MINUTE);
  // Kept across parts: who was found under Vendors is then found under Bookings.
  const { typed, setTyped, settled } = useAddressedSearch();
  const q = search ? settled : "";

  return (
    <PagedList
      list={useAdminList(name, q)}
      renderItem={(item) => <Entry key={item.id} item={item} />}
      empty={q ? NO_MATCH : empty}
      header={
        <>
          {chips}
          <OfflineNotice to="act on anything here" />
          <ZoneNote at={now} />
          {search && (
            <SearchField
              label={search}
              value={typed}
              onChangeText={setTyped}
              maxLength={MAX_LENGTH.search}
            />
          )}
          {Tool && <Tool />}
        </>
      }
    />
  );
}

export function Console() {
  const counts = useQueueCounts();
  const [shown, show] = useAddressedView(NAMES, "Pending");
  const chips = (
    <ChipRow wrap label="Part of the console">
      {NAMES.map((name) => {
        const { queue } = PARTS[name];
        const waiting = queue && counts?.[queue];
        return (
          <Chip
            fitted
            key={name}
            label={waiting ? `${name} (${waiting})` : name}
            selected={name === shown}
            onPress={() => show(name)}
            style={styles.chip}
          />
        );
      })}
    </ChipRow>
  );
  return <PartList name={shown} chips={chips} />;
}

// At most four to a row, so that the queues have the first to themselves.
const styles = StyleSheet.create({ chip: { minWidth: "20%" } });
