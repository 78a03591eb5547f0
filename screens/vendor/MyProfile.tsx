import { Page, Text } from "@/components/ui";

export function MyProfile() {
  return (
    <Page>
      <Text>MyProfile</Text>
    </Page>
  );
}
