import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Badge, Button, Page, Row, RowGroup, Section } from "@/components/ui";
import { Checklist } from "@/components/vendor/Checklist";
import { HiddenNotice } from "@/components/vendor/HiddenNotice";
import { Hero } from "@/components/vendor/profile/Hero";
import { WithOwnProfile } from "@/components/vendor/WithOwnProfile";
import { radius, space } from "@/constants/theme";
import { PROFILE_PARTS } from "@/domain/completeness";
import { shareProfile } from "@/hooks/vendorProfile";

export function MyProfile() {
  const navigation = useNavigation();
  return (
    <WithOwnProfile fromSaved>
      {(profile, refresh) => (
        <Page onRefresh={refresh}>
          <HiddenNotice />
          <View style={styles.top}>
            <View style={styles.cover}>
              <Hero vendor={profile} compact />
              <Badge
                tone="overlay"
                icon={profile.visible ? "eye" : "eye-off"}
                label={profile.visible ? "Visible to surfers" : "Hidden"}
                style={styles.status}
              />
            </View>
            <View style={styles.buttons}>
              <Button
                compact
                variant="secondary"
                icon="eye"
                label="Preview"
                onPress={() => navigation.navigate("VendorProfile", { vendorId: profile.id })}
                style={styles.grow}
              />
              {profile.visible && (
                <Button
                  compact
                  variant="secondary"
                  icon="share"
                  label="Share"
                  onPress={() => shareProfile(profile)}
                />
              )}
            </View>
          </View>
          <Section
            title={profile.complete ? "Edit profile" : "Checklist"}
            hint={
              profile.complete
                ? undefined
                : `${PROFILE_PARTS.length - profile.missing.length} of ${PROFILE_PARTS.length} done`
            }
          >
            <Checklist
              profile={profile}
              onOpen={(section) => navigation.navigate("EditProfile", { section })}
            />
          </Section>
          <RowGroup>
            <Row
              icon="trending-up"
              title="Earnings"
              onPress={() => navigation.navigate("Earnings")}
            />
          </RowGroup>
        </Page>
      )}
    </WithOwnProfile>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm },
  cover: { borderRadius: radius.panel, overflow: "hidden" },
  status: { position: "absolute", top: 12, left: 12 },
  buttons: { flexDirection: "row", gap: space.sm },
  grow: { flex: 1 },
});
