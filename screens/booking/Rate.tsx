import { Page, Text } from "@/components/ui";

export function Rate() {
  return (
    <Page>
      <Text>Rate</Text>
    </Page>
  );
}
