import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";
import { Avatar, Button, FieldError, IconButton, Skeleton, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { shortDollars } from "@/domain/money";
import { TYPE_LABELS } from "@/domain/people";
import type { Beach } from "@/domain/wire/beaches";
import { counted } from "@/domain/wording";
import { makeStyles } from "@/hooks/theme";
import { useVendorGrid } from "@/hooks/vendorGrid";
import { noFilters, setFilters } from "@/stores/filters";
import { errorMessage } from "@/utils/errors";

/** The chosen beach, and the vendors who serve it. */
export function BeachPanel({ beach }: { beach: Beach }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const onlyThisBeach = { ...noFilters, beachId: beach.id };
  const { items, loading, outdated, error, refresh } = useVendorGrid(onlyThisBeach);

  function showOnHome() {
    setFilters(onlyThisBeach);
    navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
  }

  return (
    <View style={styles.panel}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="subheading">
            {beach.name}
          </Text>
          <Text variant="small" color="muted">
            {beach.area}
          </Text>
        </View>
        <IconButton icon="x" label="Clear beach" onPress={() => setFilters({ beachId: null })} />
      </View>
      {error ? (
        <View style={styles.failure}>
          <View style={styles.grow}>
            <FieldError message={errorMessage(error)} />
          </View>
          <Button compact variant="secondary" label="Retry" onPress={refresh} />
        </View>
      ) : loading || outdated ? (
        <Skeleton height={VENDOR_HEIGHT} />
      ) : items.length === 0 ? (
        <Text color="muted">No one works here yet. Try a beach nearby.</Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.bleed}
          contentContainerStyle={styles.vendors}
        >
          {items.map((vendor) => (
            <Tap
              key={vendor.id}
              onPress={() => navigation.navigate("VendorProfile", { vendorId: vendor.id })}
              style={styles.vendor}
            >
              <Avatar
                name={vendor.displayName}
                url={vendor.avatarUrl ?? vendor.photoUrl}
                size={40}
              />
              <View style={styles.titles}>
                <Text variant="captionStrong" numberOfLines={1}>
                  {vendor.displayName}
                </Text>
                <Text variant="small" color="muted" numberOfLines={1}>
                  {TYPE_LABELS[vendor.type]} · {shortDollars(vendor.hourlyRateCents)}/h
                </Text>
              </View>
            </Tap>
          ))}
        </ScrollView>
      )}
      {beach.vendorCount > 0 && (
        <Button label={`See ${counted(beach.vendorCount, "vendor")}`} onPress={showOnHome} />
      )}
    </View>
  );
}

const VENDOR_HEIGHT = 56;

const useStyles = makeStyles((palette) => ({
  panel: {
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -space.sm,
  },
  titles: { flexShrink: 1 },
  failure: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
  bleed: { marginHorizontal: -space.md },
  vendors: { gap: space.sm, paddingHorizontal: space.md },
  vendor: {
    minHeight: VENDOR_HEIGHT,
    maxWidth: 240,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.full,
    backgroundColor: palette.inset,
  },
}));
