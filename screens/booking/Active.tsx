import { Page, Text } from "@/components/ui";

export function Active() {
  return (
    <Page>
      <Text>Active</Text>
    </Page>
  );
}
