import { type ReactNode, useState } from "react";
import { Button, Field, Notice, OfflineNotice, Sheet } from "@/components/ui";
import { coordinateProblem } from "@/domain/county";
import { MAX_LENGTH } from "@/domain/limits";
import { textProblem } from "@/domain/text";
import type { ManagedBeach } from "@/domain/wire/admin";
import { useSaveBeach } from "@/hooks/admin";
import { confirmDiscard } from "@/hooks/unsaved";
import { toast } from "@/stores/toast";
import { errorMessage } from "@/utils/errors";

interface Props {
  /** Absent for a new beach. */
  beach?: ManagedBeach;
  onClose: () => void;
  /** Sits under the fields. */
  children?: ReactNode;
}

// Maps and encyclopedias print a true minus sign, and some keyboards offer only a decimal comma.
const degrees = (typed: string) => Number(typed.replace("−", "-").replace(",", "."));

export function BeachForm({ beach, onClose, children }: Props) {
  const save = useSaveBeach(beach?.id);
  const saved = {
    name: beach?.name ?? "",
    area: beach?.area ?? "",
    lat: String(beach?.lat ?? ""),
    lng: String(beach?.lng ?? ""),
    reason: "",
  };
  const [draft, setDraft] = useState(saved);
  const [tried, setTried] = useState(false);
  const body = { ...draft, lat: degrees(draft.lat), lng: degrees(draft.lng) };
  const problems = {
    name: textProblem(body.name, MAX_LENGTH.place, true),
    area: textProblem(body.area, MAX_LENGTH.place, true),
    lat: coordinateProblem("lat", body.lat),
    lng: coordinateProblem("lng", body.lng),
    reason: textProblem(body.reason, MAX_LENGTH.reason),
  };

  const field = (name: keyof typeof draft) => ({
    value: draft[name],
    error: tried ? problems[name] : undefined,
    onSubmitEditing: submit,
    onChangeText: (text: string) => setDraft({ ...draft, [name]: text }),
  });

  function submit() {
    setTried(true);
    if (save.isPending || Object.values(problems).some(Boolean)) return;
    // Not `onSuccess`: a moved beach can take its row, and this form, off the screen first.
    save.mutateAsync(body).then(
      () => {
        onClose();
        toast(beach ? "Beach saved" : "Beach added");
      },
      () => undefined,
    );
  }

  async function leave() {
    const untouched = JSON.stringify(draft) === JSON.stringify(saved);
    if (untouched || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={beach ? "Edit beach" : "Add a beach"}
      onClose={leave}
      footer={
        <>
          {save.error && <Notice tone="error" message={errorMessage(save.error)} />}
          <OfflineNotice to="save" />
          <Button label="Save" needsNetwork loading={save.isPending} onPress={submit} />
        </>
      }
    >
      <Field label="Name" {...field("name")} />
      <Field label="Area" placeholder="La Jolla" {...field("area")} />
      <Field
        label="Latitude"
        placeholder="32.8584"
        keyboardType="numbers-and-punctuation"
        {...field("lat")}
      />
      <Field
        label="Longitude"
        placeholder="-117.2568"
        keyboardType="numbers-and-punctuation"
        {...field("lng")}
      />
      <Field label="Note for the record (optional)" {...field("reason")} />
      {children}
    </Sheet>
  );
}
