import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { Badge, Skeleton, Star, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { rateWithFee, shortDollars } from "@/domain/money";
import { TYPE_LABELS } from "@/domain/people";
import type { VendorCard } from "@/domain/wire/browse";
import { counted } from "@/domain/wording";
import { useNarrow } from "@/hooks/layout";
import { makeStyles, usePalette } from "@/hooks/theme";
import { serverUrl } from "@/services/serverUrl";

export function VendorTile({ vendor, onPress }: { vendor: VendorCard; onPress: () => void }) {
  const styles = useStyles();
  const palette = usePalette();
  const narrow = useNarrow();
  const { displayName, hourlyRateCents, ratingCount, photoUrl, photoPlaceholder } = vendor;
  const rate = shortDollars(hourlyRateCents);
  const withFee = `${shortDollars(rateWithFee(hourlyRateCents))} with fee`;
  const rating = vendor.ratingAvg.toFixed(1);
  const spoken = [
    displayName,
    TYPE_LABELS[vendor.type],
    `${rate} an hour, ${withFee}`,
    ratingCount > 0 ? `rated ${rating} from ${counted(ratingCount, "review")}` : "New",
    vendor.instantBook && "Instant book",
    vendor.isSample && "Sample",
  ];

  return (
    <Tap
      testID="vendor-card"
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.tile, narrow && styles.tall]}
    >
      <Image
        source={photoUrl && serverUrl(photoUrl)}
        placeholder={photoPlaceholder && { thumbhash: photoPlaceholder }}
        placeholderContentFit="cover"
        recyclingKey={vendor.id}
        cachePolicy="memory-disk"
        transition={200}
        draggable={false}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.head}>
        <View style={styles.rating}>
          {ratingCount > 0 && <Star size={12} color="goldOnPhoto" />}
          <Text variant="smallStrong" color="onPhoto">
            {ratingCount === 0 ? "New" : narrow ? rating : `${rating} (${ratingCount})`}
          </Text>
        </View>
        {vendor.isSample && <Badge label="Sample" tone="overlay" />}
      </View>
      <LinearGradient
        colors={[palette.clear, palette.scrim, palette.scrimStrong]}
        locations={[0, 0.4, 1]}
        style={styles.foot}
      >
        {vendor.instantBook && (
          <Badge label="Instant book" icon="zap" tone="solid" style={styles.instant} />
        )}
        <Text variant="bodyStrong" color="onPhoto" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="small" color="onPhoto">
          {TYPE_LABELS[vendor.type]}
        </Text>
        <Text variant="captionStrong" color="goldOnPhoto" style={styles.rate}>
          {rate}/h
        </Text>
        <Text variant="small" color="onPhoto">
          {withFee}
        </Text>
      </LinearGradient>
    </Tap>
  );
}

export function VendorTileSkeletons() {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeletons}>
      {[1, 2, 3, 4].map((key) => (
        <Skeleton key={key} style={styles.skeleton} />
      ))}
    </View>
  );
}

const aspectRatio = 0.72;

const useStyles = makeStyles((palette) => ({
  tile: {
    aspectRatio,
    justifyContent: "space-between",
    borderRadius: radius.card,
    backgroundColor: palette.shore,
    overflow: "hidden",
    // The picture would cover a focus ring at the edge.
    outlineOffset: 3,
  },
  tall: { aspectRatio: 0.64 },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: space.xs,
    padding: space.sm,
  },
  rating: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: palette.scrim,
  },
  foot: { position: "absolute", left: 0, right: 0, bottom: 0, padding: 10, paddingTop: 36 },
  instant: { marginBottom: space.xs },
  rate: { marginTop: 2 },
  skeletons: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  skeleton: { flexBasis: "45%", flexGrow: 1, aspectRatio, borderRadius: radius.card },
}));
