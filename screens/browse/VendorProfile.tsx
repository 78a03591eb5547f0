import { useRef, useState } from "react";
import { type ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Decisions, Standing } from "@/components/admin/Decisions";
import { EmptyState, ErrorState, Notice, Page, Skeleton } from "@/components/ui";
import { About } from "@/components/vendor/profile/About";
import { Actions } from "@/components/vendor/profile/Actions";
import { Hero, HERO_HEIGHT } from "@/components/vendor/profile/Hero";
import { OpeningStrip } from "@/components/vendor/profile/OpeningStrip";
import { Portfolio, PortfolioSkeleton } from "@/components/vendor/profile/Portfolio";
import {
  PROFILE_TABS,
  type ProfileTab,
  ProfileTabs,
} from "@/components/vendor/profile/ProfileTabs";
import { Reviews } from "@/components/vendor/profile/Reviews";
import { Stats } from "@/components/vendor/profile/Stats";
import { TopBar } from "@/components/vendor/profile/TopBar";
import { space } from "@/constants/theme";
import { useAddressedView } from "@/hooks/addressedView";
import { useApplicant } from "@/hooks/admin";
import { useOnline } from "@/hooks/connection";
import { useMe } from "@/hooks/session";
import { cachedVendorCard } from "@/hooks/vendorGrid";
import { shareProfile, useVendorProfile } from "@/hooks/vendorProfile";
import { report } from "@/stores/report";
import type { ScreenProps } from "@/types/routes";
import { isNotFound } from "@/utils/errors";

// How far the page scrolls before the name on the cover goes under the bar.
const NAME_HIDDEN_AT = HERO_HEIGHT - 170;
// About how far down the page the tabs are.
const TABS_AT = HERO_HEIGHT + 120;

export function VendorProfile({ navigation, route }: ScreenProps<"VendorProfile">) {
  const { vendorId } = route.params;
  const me = useMe();
  const online = useOnline();
  const { data: profile, error, refetch, isFetchedAfterMount } = useVendorProfile(vendorId);
  const applicant = useApplicant(vendorId, me.role === "admin");
  const [tab, setTab] = useAddressedView(PROFILE_TABS, "Portfolio");
  const [overCover, setOverCover] = useState(true);
  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  // On a short screen the tabs sit on the fold, where a change of tab would show nothing.
  function openTab(chosen: ProfileTab) {
    setTab(chosen);
    const y = TABS_AT - height / 2;
    if (y > scrolled.current) scroller.current?.scrollTo({ y });
  }

  function follow(y: number) {
    scrolled.current = y;
    setOverCover(y < NAME_HIDDEN_AT);
  }

  const vendor = profile ?? cachedVendorCard(vendorId);
  const gone = isNotFound(error);
  const failure = error && <ErrorState error={error} onRetry={refetch} />;

  if (gone || (!vendor && failure)) {
    return (
      <View style={styles.screen}>
        <TopBar overCover={false} />
        <Page contentContainerStyle={styles.centred}>
          {gone ? (
            <EmptyState
              icon="user-x"
              title="This profile isn't available"
              message="The vendor isn't taking bookings right now, or the link is wrong."
              action={{ label: "Go back", onPress: () => navigation.goBack() }}
            />
          ) : (
            failure
          )}
        </Page>
      </View>
    );
  }

  const surfer = me.role === "surfer";
  const own = me.id === vendorId;
  const reportable = !own && me.role !== "admin";
  const footer = applicant ? (
    <>
      <Standing vendor={applicant} />
      <Decisions vendor={applicant} />
    </>
  ) : (
    vendor && (surfer || own) && <Actions vendor={vendor} preview={own} />
  );

  return (
    <View style={styles.screen}>
      <TopBar
        title={vendor?.displayName}
        overCover={overCover}
        onShare={vendor && profile?.visible !== false ? () => shareProfile(vendor) : undefined}
        onReport={reportable ? () => report({ kind: "profile", refId: vendorId }) : undefined}
      />
      <Page
        bleed
        onRefresh={refetch}
        scrollRef={scroller}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
        footer={footer}
      >
        {vendor ? <Hero vendor={vendor} /> : <Skeleton height={HERO_HEIGHT} style={styles.cover} />}
        {!error && (
          <OpeningStrip
            profile={profile}
            fresh={isFetchedAfterMount}
            onBook={
              surfer && online
                ? (opening) => navigation.navigate("Book", { vendorId, ...opening })
                : undefined
            }
          />
        )}
        {vendor && <Stats vendor={vendor} onOpen={openTab} />}
        <ProfileTabs value={tab} onChange={openTab} />
        {!profile && (failure ?? <PortfolioSkeleton />)}
        {profile && tab === "Portfolio" && (
          <Portfolio items={profile.portfolio} reportable={reportable} />
        )}
        {profile && tab === "About" && <About profile={profile} />}
        {profile && tab === "Reviews" && <Reviews vendorId={vendorId} />}
        {vendor?.isSample && (
          <View style={styles.sample}>
            <Notice message="A sample vendor, made for this demo. The pictures and reviews are generated." />
          </View>
        )}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centred: { justifyContent: "center" },
  cover: { borderRadius: 0 },
  sample: { padding: space.md, paddingBottom: 0 },
});
