import { useNavigation } from "@react-navigation/native";
import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { AlertSettings } from "@/components/account/settings/AlertSettings";
import { DeleteAccount } from "@/components/account/settings/DeleteAccount";
import { NameField, SkillLevelChoice } from "@/components/account/settings/Identity";
import { OfflineNotice, Page, Row, RowGroup } from "@/components/ui";
import { AvatarPicker } from "@/components/vendor/AvatarPicker";
import { useHealth } from "@/hooks/health";
import { useMe } from "@/hooks/session";
import { serverUrl } from "@/services/serverUrl";
import { confirm } from "@/stores/dialog";
import { signOut } from "@/stores/session";
import { toast } from "@/stores/toast";

const openPage = (path: string) => () => openBrowserAsync(serverUrl(path));

// A phone with no mail app refuses the link.
const writeTo = (email: string) => () =>
  Linking.openURL(`mailto:${email}`).catch(() => toast(`Write to ${email}`, "info"));

const askToSignOut = () =>
  confirm({
    title: "Sign out?",
    message: "What is saved on this device is cleared, unsent messages included.",
    confirmLabel: "Sign out",
    action: signOut,
  });

export function Settings() {
  const navigation = useNavigation();
  const { role } = useMe();
  const supportEmail = useHealth()?.supportEmail;

  return (
    <Page>
      <OfflineNotice to="change your settings" />
      <AvatarPicker />
      <NameField />
      {role === "surfer" && <SkillLevelChoice />}
      {role === "vendor" && (
        <RowGroup>
          <Row
            icon="dollar-sign"
            title="Earnings"
            onPress={() => navigation.navigate("Earnings")}
          />
        </RowGroup>
      )}
      <AlertSettings />
      <RowGroup>
        {role !== "admin" && (
          <Row
            icon="slash"
            title="Blocked people"
            onPress={() => navigation.navigate("BlockedPeople")}
          />
        )}
        {supportEmail ? (
          <Row
            icon="life-buoy"
            title="Contact support"
            subtitle={supportEmail}
            onPress={writeTo(supportEmail)}
          />
        ) : null}
        <Row icon="file-text" title="Terms of use" onPress={openPage("/legal/terms")} />
        <Row icon="lock" title="Privacy policy" onPress={openPage("/legal/privacy")} />
      </RowGroup>
      <RowGroup>
        <Row icon="log-out" title="Sign out" onPress={askToSignOut} />
        <DeleteAccount />
      </RowGroup>
    </Page>
  );
}
