import { Page, Text } from "@/components/ui";

export function EditProfile() {
  return (
    <Page>
      <Text>EditProfile</Text>
    </Page>
  );
}
