import { Page, Text } from "@/components/ui";

export function BookingDetail() {
  return (
    <Page>
      <Text>BookingDetail</Text>
    </Page>
  );
}
