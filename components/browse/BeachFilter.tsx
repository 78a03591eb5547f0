import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Chip, ErrorState, Icon, Row, Sheet, SkeletonRows, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { counted } from "@/domain/wording";
import { useBeaches } from "@/hooks/beaches";
import { useNarrow } from "@/hooks/layout";
import { setFilters, useFilters } from "@/stores/filters";

export function BeachFilter() {
  const beachId = useFilters((filters) => filters.beachId);
  const { data: beaches, error, refetch } = useBeaches();
  const narrow = useNarrow();
  const [open, setOpen] = useState(false);
  const chosen = beaches?.find((beach) => beach.id === beachId);
  const areas = [...new Set(beaches?.map((beach) => beach.area))];

  // The saved filter can name a beach that has since been retired.
  const retired = Boolean(beachId && beaches && !chosen);
  useEffect(() => {
    if (retired) setFilters({ beachId: null });
  }, [retired]);

  function choose(id: string | null) {
    setFilters({ beachId: id });
    setOpen(false);
  }

  const label = chosen?.name ?? (beachId ? "One beach" : "Any beach");
  return (
    <>
      <Chip
        role="button"
        icon={narrow ? undefined : "map-pin"}
        label={label}
        aria-label={`Beach: ${label}`}
        selected={beachId !== null}
        onPress={() => setOpen(true)}
        style={styles.chip}
      />
      <Sheet
        visible={open}
        title="Where?"
        onClose={() => setOpen(false)}
        footer={
          beachId && <Button variant="secondary" label="Any beach" onPress={() => choose(null)} />
        }
      >
        {!beaches && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />)}
        {areas.map((area) => (
          <View key={area} style={styles.area}>
            <Text
              role="heading"
              aria-level={3}
              variant="smallStrong"
              color="goldText"
              style={styles.areaName}
            >
              {area}
            </Text>
            {beaches
              ?.filter((beach) => beach.area === area)
              .map((beach) => (
                <Row
                  key={beach.id}
                  title={beach.name}
                  value={counted(beach.vendorCount, "vendor")}
                  trailing={beach === chosen && <Icon name="check" color="goldText" />}
                  onPress={() => choose(beach.id)}
                />
              ))}
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
  area: { marginHorizontal: -space.md },
  areaName: { paddingHorizontal: space.md },
});
