import { useState } from "react";
import { Button } from "@/components/ui";
import type { ManagedBeach } from "@/domain/wire/admin";
import { counted } from "@/domain/wording";
import { useRetireBeach } from "@/hooks/admin";
import { type Action, Actions } from "./Actions";
import { BeachForm } from "./BeachForm";
import { Entry } from "./Entry";

function Retirement({ beach, onDone }: { beach: ManagedBeach; onDone: () => void }) {
  const change = useRetireBeach(beach.id);
  const action: Action = beach.retired
    ? {
        label: "Restore",
        question: `Restore ${beach.name}?`,
        effect: "Vendors can add it to their beaches again.",
        run: (reason) => change(["restore", reason]).then(onDone),
        done: "Beach restored",
      }
    : {
        label: "Retire",
        variant: "destructive",
        question: `Retire ${beach.name}?`,
        effect:
          "It leaves the map and every vendor's list. Anyone left with no beach is hidden. Its bookings stand.",
        run: (reason) => change(["retire", reason]).then(onDone),
        done: "Beach retired",
      };
  return <Actions actions={[action]} about={beach.name} />;
}

export function BeachEntry({ item: beach }: { item: ManagedBeach }) {
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  return (
    <>
      <Entry
        title={beach.name}
        subtitle={`${beach.area} · ${counted(beach.vendorCount, "vendor")}`}
        value={beach.retired ? "Retired" : undefined}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <BeachForm beach={beach} onClose={close}>
          <Retirement beach={beach} onDone={close} />
        </BeachForm>
      )}
    </>
  );
}

export function AddBeach() {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button label="Add a beach" icon="plus" needsNetwork onPress={() => setAdding(true)} />
      {adding && <BeachForm onClose={() => setAdding(false)} />}
    </>
  );
}
