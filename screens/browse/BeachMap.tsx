import { Page, Text } from "@/components/ui";

export function BeachMap() {
  return (
    <Page>
      <Text>BeachMap</Text>
    </Page>
  );
}
