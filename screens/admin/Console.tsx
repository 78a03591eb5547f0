import { Page, Text } from "@/components/ui";

export function Console() {
  return (
    <Page>
      <Text>Console</Text>
    </Page>
  );
}
