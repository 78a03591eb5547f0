import { Page, Text } from "@/components/ui";

export function Book() {
  return (
    <Page>
      <Text>Book</Text>
    </Page>
  );
}
