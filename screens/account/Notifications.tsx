import { Page, Text } from "@/components/ui";

export function Notifications() {
  return (
    <Page>
      <Text>Notifications</Text>
    </Page>
  );
}
