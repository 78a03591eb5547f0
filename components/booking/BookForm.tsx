import { StackActions, useNavigation } from "@react-navigation/native";
import * as Haptics from "expo-haptics";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Notice, OfflineNotice, Page, Section } from "@/components/ui";
import { space } from "@/constants/theme";
import { quote } from "@/domain/money";
import { deliversMedia, offersSeries } from "@/domain/people";
import type { VendorProfile } from "@/domain/wire/vendors";
import { counted, timeLabel, whenLabel } from "@/domain/wording";
import { useBookingForm } from "@/hooks/bookingForm";
import { type Order, useCheckout } from "@/hooks/checkout";
import { useScrollAnchors } from "@/hooks/scrollAnchors";
import { useUnsavedGuard } from "@/hooks/unsaved";
import { usePayment } from "@/stores/payment";
import type { StackRoutes } from "@/types/routes";
import { ApiError, errorMessage } from "@/utils/errors";
import { DayTimes } from "./DayTimes";
import { LessonCount } from "./LessonCount";
import { LessonPlan } from "./LessonPlan";
import { OpenDays } from "./OpenDays";
import { OrderReview } from "./OrderReview";
import { PayBar } from "./PayBar";
import { PaymentNotice } from "./PaymentNotice";
import { PaymentSheet } from "./PaymentSheet";
import { SessionChoices } from "./SessionChoices";
import { type Step, StepDots } from "./StepDots";

interface Props {
  vendor: VendorProfile;
  link: StackRoutes["Book"];
}

const sessionsIn = ({ beachId, durationMin, startAts }: Order) =>
  [beachId, durationMin, ...startAts].join();

export function BookForm({ vendor, link }: Props) {
  const navigation = useNavigation();
  const form = useBookingForm(vendor, link);
  const { openings, day, order, durationMin, lessonCount } = form;
  const { scrollRef, anchor, scrollTo } = useScrollAnchors<Step | "Lessons">();
  const [bookedId, setBookedId] = useState<string>();
  const unanswered = usePayment(({ attempt }) => attempt !== null);
  const [lastRefusal, setRefusal] = useState<{ error: unknown; of: string }>();
  const refusal = lastRefusal?.of === sessionsIn(order) ? lastRefusal.error : undefined;
  const series = lessonCount > 1;

  useUnsavedGuard(!bookedId && form.note.trim() !== (link.note ?? "").trim());
  // Leaves only once the sheet is down and the guard is off.
  useEffect(() => {
    if (bookedId)
      navigation.dispatch(StackActions.replace("BookingDetail", { bookingId: bookedId }));
  }, [bookedId, navigation]);

  const { checkout, busy, begin, pay, close } = useCheckout({
    onPaid(first) {
      const { Success, Warning } = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(first.status === "declined" ? Warning : Success);
      setBookedId(first.id);
    },
    onRefused(error, refused) {
      setRefusal({ error, of: sessionsIn(refused) });
      if (error instanceof ApiError && error.status === 409) scrollTo(series ? "Lessons" : "Time");
    },
  });

  const fields = refusal instanceof ApiError ? refusal.fields : {};
  const lessons = form.lessons.map((lesson, index) => ({
    ...lesson,
    problem: fields[`startAts.${index}`] ?? lesson.problem,
  }));
  const [first] = lessons;
  const nearest = first?.nearest;

  function nextStep() {
    if (!day) return { label: "Pay", disabled: true, onPress: () => undefined };
    if (!first) return { label: "Choose a time", onPress: () => scrollTo("Time") };
    if (!form.timesFit) {
      const label = series ? "Fix lessons" : "Choose a time";
      return { label, onPress: () => scrollTo(series ? "Lessons" : "Time") };
    }
    return {
      label: "Pay",
      needsNetwork: true,
      loading: busy && !checkout && !unanswered,
      disabled: openings.stale || unanswered,
      onPress() {
        if (form.noteProblem) return scrollTo("Review");
        setRefusal(undefined);
        void begin(order);
      },
    };
  }

  const chosen = series ? counted(lessonCount, "lesson") : first && whenLabel(first.startAt);
  const footer = (
    <>
      {!checkout && <PaymentNotice />}
      {!checkout && !unanswered && <OfflineNotice to="book and pay" />}
      {refusal !== undefined && <Notice tone="error" message={errorMessage(refusal)} />}
      <PayBar
        totalCents={quote(vendor.hourlyRateCents, durationMin, lessonCount).totalCents}
        caption={chosen ?? "Total, fee included"}
        button={nextStep()}
      />
    </>
  );
  const step = form.timesFit ? "Review" : day?.starts.length ? "Time" : "Date";

  return (
    <Page
      scrollRef={scrollRef}
      header={<StepDots current={step} onPress={scrollTo} />}
      footer={footer}
    >
      <View {...anchor("Details")} style={styles.part}>
        <SessionChoices vendor={vendor} form={form} />
        {vendor.type && offersSeries(vendor.type) && <LessonCount form={form} />}
      </View>
      <View {...anchor("Date")}>
        <Section title={series ? "First lesson" : "Date"} hint="Days in gold have openings">
          <OpenDays
            openings={openings}
            selected={day?.date}
            onSelect={(date) => {
              form.setDate(date);
              scrollTo("Time");
            }}
            advice="Try a shorter session or another beach, or send a message to ask."
          />
        </Section>
      </View>
      {openings.days && day && (
        <View {...anchor("Time")}>
          <DayTimes
            days={openings.days}
            day={day}
            beachId={form.beachId}
            durationMin={durationMin}
            markGolden={vendor.type !== null && deliversMedia(vendor.type)}
            startAt={form.starts[0]}
            onDate={form.setDate}
            onStart={form.setStart}
          >
            {!series && first && form.lessons[0]?.problem && (
              <Notice
                title={`${timeLabel(first.startAt)} won't work`}
                message={`${form.lessons[0].problem}.`}
              >
                {nearest !== undefined && (
                  <Button
                    compact
                    variant="secondary"
                    label={`Use ${whenLabel(nearest)}`}
                    onPress={() => form.setStart(nearest)}
                  />
                )}
              </Notice>
            )}
          </DayTimes>
        </View>
      )}
      {series && first && (
        <View {...anchor("Lessons")}>
          <LessonPlan form={form} lessons={lessons} />
        </View>
      )}
      <View {...anchor("Review")}>
        <OrderReview vendor={vendor} form={form} />
      </View>
      {checkout && (
        <PaymentSheet
          vendor={vendor}
          checkout={checkout}
          paying={busy}
          onPay={pay}
          onClose={close}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ part: { gap: space.md } });
