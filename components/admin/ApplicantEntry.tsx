import { useNavigation } from "@react-navigation/native";
import { Avatar, Text } from "@/components/ui";
import { shortDollars } from "@/domain/money";
import { TYPE_LABELS } from "@/domain/people";
import type { Applicant } from "@/domain/wire/admin";
import { Decisions, Standing } from "./Decisions";
import { Entry } from "./Entry";

export function ApplicantEntry({ item: vendor }: { item: Applicant }) {
  const navigation = useNavigation();
  const { displayName, type, hourlyRateCents, rejectReason } = vendor;
  const facts = [
    type && TYPE_LABELS[type],
    hourlyRateCents > 0 && `${shortDollars(hourlyRateCents)}/h`,
  ];

  return (
    <Entry
      title={displayName}
      subtitle={[facts.filter(Boolean).join(" · "), vendor.email].filter(Boolean).join("\n")}
      leading={<Avatar name={displayName} url={vendor.avatarUrl} />}
      onPress={() => navigation.navigate("VendorProfile", { vendorId: vendor.id })}
    >
      <Standing vendor={vendor} />
      {rejectReason ? <Text variant="caption">Reason: {rejectReason}</Text> : null}
      <Decisions vendor={vendor} />
    </Entry>
  );
}
