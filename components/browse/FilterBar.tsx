import { StyleSheet, View } from "react-native";
import { SearchField, Spinner, Tap, Text } from "@/components/ui";
import { size, space } from "@/constants/theme";
import {
  chooseLevel,
  clearFilters,
  isFiltered,
  setFilters,
  toggleType,
  typesInForce,
  useFilters,
} from "@/stores/filters";
import { BeachFilter } from "./BeachFilter";
import { DateFilter } from "./DateFilter";
import { LevelChips } from "./LevelChips";
import { TypeTiles } from "./TypeTiles";

/** `busy` while the grid still shows the results of the previous filters. */
export function FilterBar({ busy }: { busy: boolean }) {
  const filters = useFilters();
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search by name"
        value={filters.search}
        onChangeText={(search) => setFilters({ search })}
      />
      <LevelChips value={filters.level} onChange={chooseLevel} />
      <TypeTiles selected={typesInForce(filters)} onToggle={toggleType} />
      <View style={styles.row}>
        <BeachFilter />
        <DateFilter />
        <View style={styles.end}>
          {busy ? (
            <Spinner />
          ) : (
            isFiltered(filters) && (
              <Tap aria-label="Reset filters" onPress={clearFilters} style={styles.reset}>
                <Text variant="captionStrong" color="goldText">
                  Reset
                </Text>
              </Tap>
            )
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, marginBottom: -space.xs },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  end: { marginLeft: "auto" },
  reset: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
