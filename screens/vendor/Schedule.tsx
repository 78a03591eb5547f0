import { Page, Text } from "@/components/ui";

export function Schedule() {
  return (
    <Page>
      <Text>Schedule</Text>
    </Page>
  );
}
