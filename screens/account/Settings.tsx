import { Page, Text } from "@/components/ui";

export function Settings() {
  return (
    <Page>
      <Text>Settings</Text>
    </Page>
  );
}
