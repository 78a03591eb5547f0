import { Page, Text } from "@/components/ui";

export function VendorProfile() {
  return (
    <Page>
      <Text>VendorProfile</Text>
    </Page>
  );
}
