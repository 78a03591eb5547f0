import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { typeIcons } from "@/components/browse/typeIcons";
import { Picture } from "@/components/media/Picture";
import { Avatar, Badge, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { rateWithFee, shortDollars } from "@/domain/money";
import { TYPE_LABELS } from "@/domain/people";
import type { VendorCard } from "@/domain/wire/browse";
import type { VendorProfile } from "@/domain/wire/vendors";
import { makeStyles, usePalette } from "@/hooks/theme";
import { serverUrl } from "@/services/serverUrl";

export const HERO_HEIGHT = 340;

/** What is known of a vendor: their card from the grid at first, then their whole profile. */
export type KnownVendor = Pick<VendorProfile, keyof VendorCard> & Partial<VendorProfile>;

function nameSize({ length }: string, compact: boolean) {
  if (length > 36) return "bodyStrong";
  return compact || length > 20 ? "heading" : "title";
}

/** The cover, with the vendor along its foot so that the middle of their picture stays clear. */
export function Hero({ vendor, compact = false }: { vendor: KnownVendor; compact?: boolean }) {
  const styles = useStyles();
  const palette = usePalette();
  const { displayName, type, hourlyRateCents, photoUrl, photoPlaceholder } = vendor;
  const cover = vendor.portfolio?.find(({ id }) => id === vendor.coverId);

  return (
    <View style={[styles.hero, compact && styles.compact]}>
      {/* The grid has already fetched this thumbnail, and the sharp picture fades in over it. */}
      <Image
        source={photoUrl && serverUrl(photoUrl)}
        placeholder={photoPlaceholder && { thumbhash: photoPlaceholder }}
        placeholderContentFit="cover"
        cachePolicy="memory-disk"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {cover && (
        <Picture
          media={{ ...cover, placeholder: undefined }}
          size="display"
          priority="high"
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.clear }]}
        />
      )}
      {/* The fade ends above the words, so that they can be read on the brightest picture. */}
      <LinearGradient colors={[palette.clear, palette.scrim]} style={styles.fade} />
      <LinearGradient colors={[palette.scrim, palette.scrimStrong]} style={styles.foot}>
        <View style={styles.ring}>
          <Avatar name={displayName} url={vendor.avatarUrl} size={compact ? 66 : 94} />
        </View>
        <View style={styles.words}>
          <Text
            role="heading"
            aria-level={compact ? 2 : 1}
            variant={nameSize(displayName, compact)}
            color="onPhoto"
            numberOfLines={4}
          >
            {displayName}
          </Text>
          {hourlyRateCents > 0 && (
            <Text variant="caption" color="onPhoto">
              <Text variant="bodyStrong" color="goldOnPhoto">
                {shortDollars(hourlyRateCents)}/h
              </Text>
              {"  "}
              {shortDollars(rateWithFee(hourlyRateCents))}&nbsp;with&nbsp;fee
            </Text>
          )}
          <View style={styles.pills}>
            {type && <Badge tone="solid" icon={typeIcons[type]} label={TYPE_LABELS[type]} />}
            {vendor.instantBook && <Badge tone="overlay" icon="zap" label="Instant book" />}
            {vendor.isSample && <Badge tone="overlay" label="Sample" />}
          </View>
        </View>
      </LinearGradient>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  hero: { minHeight: HERO_HEIGHT, justifyContent: "flex-end", backgroundColor: palette.shore },
  compact: { minHeight: 220 },
  fade: { height: 64 },
  foot: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: space.md,
    paddingTop: 0,
  },
  ring: { borderRadius: radius.full, borderWidth: 3, borderColor: palette.onPhoto },
  words: { flex: 1, gap: 2 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: space.xs },
}));
