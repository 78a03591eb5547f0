import { Page, Text } from "@/components/ui";

export function Earnings() {
  return (
    <Page>
      <Text>Earnings</Text>
    </Page>
  );
}
