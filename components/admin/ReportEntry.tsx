import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { MediaGrid } from "@/components/media/MediaGrid";
import { MediaViewer } from "@/components/media/MediaViewer";
import { Avatar, Notice, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { REPORT_LABELS, type ReportKind } from "@/domain/moderation";
import type { Report } from "@/domain/wire/admin";
import { whenLabel } from "@/domain/wording";
import { useCloseReport } from "@/hooks/admin";
import { makeStyles } from "@/hooks/theme";
import { Actions } from "./Actions";
import { Entry } from "./Entry";

const WHAT_GOES: Record<ReportKind, string> = {
  profile:
    "Their name, picture, bio, what's included and meeting points are erased. They are hidden until they write a new bio.",
  portfolio_item: "The item and its file are deleted. A vendor left with too few is hidden.",
  review: "The review is deleted, and no longer counts towards the vendor's rating.",
  message: "The message's text and picture are erased for both people.",
  thread: "Everything that this person sent in the conversation is erased for both people.",
  user: "Their name, their picture and all that they sent the reporter are erased.",
};

export function ReportEntry({ item: report }: { item: Report }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const close = useCloseReport(report.id);
  const [openAt, setOpenAt] = useState<number | null>(null);
  const { kind, subject, texts, media } = report;
  const openProfile = () => navigation.navigate("VendorProfile", { vendorId: subject.id });

  return (
    <Entry
      title={subject.displayName}
      subtitle={`Reported ${REPORT_LABELS[kind]}\n${whenLabel(report.createdAt)}`}
      leading={<Avatar name={subject.displayName} url={subject.avatarUrl} />}
      onPress={subject.hasProfile ? openProfile : undefined}
    >
      <Notice
        icon="flag"
        title={`${report.reporter.displayName} says`}
        message={report.reason || "The reason went with their account."}
      />
      {texts.length > 0 && (
        <View style={styles.quoted}>
          {texts.map((text, index) => (
            <Text key={index} variant="caption">
              {text}
            </Text>
          ))}
        </View>
      )}
      {media.length > 0 && <MediaGrid items={media} onOpen={setOpenAt} />}
      {texts.length + media.length === 0 && (
        <Text variant="caption" color="muted">
          There is nothing left to show.
        </Text>
      )}
      <Actions
        actions={[
          {
            label: "Remove",
            variant: "destructive",
            question: "Remove what was reported?",
            effect: `${WHAT_GOES[kind]} This can't be undone.`,
            run: (reason) => close(["remove", reason]),
            done: "Content removed",
          },
          {
            label: "Dismiss",
            question: "Dismiss this report?",
            effect: "The content stays, and no one is told.",
            run: (reason) => close(["dismiss", reason]),
            done: "Report dismissed",
          },
        ]}
      />
      <MediaViewer items={media} openAt={openAt} onClose={() => setOpenAt(null)} />
    </Entry>
  );
}

const useStyles = makeStyles((palette) => ({
  quoted: { gap: space.sm, padding: 12, borderRadius: radius.card, backgroundColor: palette.inset },
}));
