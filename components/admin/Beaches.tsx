import { useState } from "react";
import { Button, PagedList } from "@/components/ui";
import type { ManagedBeach } from "@/domain/wire/admin";
import { counted } from "@/domain/wording";
import { useManagedBeaches, useRetireBeach } from "@/hooks/admin";
import { type Action, Actions } from "./Actions";
import { BeachForm } from "./BeachForm";
import { Entry, type PartProps } from "./Entry";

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
        effect: `It leaves the map and the lists of ${counted(beach.vendorCount, "vendor")}. Anyone left with no beach is hidden. Its bookings stand.`,
        run: (reason) => change(["retire", reason]).then(onDone),
        done: "Beach retired",
      };
  return <Actions actions={[action]} about={beach.name} />;
}

export function Beaches({ switcher }: PartProps) {
  const [form, setForm] = useState<{ beach?: ManagedBeach } | null>(null);
  const close = () => setForm(null);
  return (
    <>
      <PagedList
        list={useManagedBeaches()}
        gap={8}
        header={
          <>
            {switcher}
            <Button label="Add a beach" icon="plus" needsNetwork onPress={() => setForm({})} />
          </>
        }
        renderItem={(beach) => (
          <Entry
            icon="map-pin"
            title={beach.name}
            subtitle={beach.area}
            value={beach.retired ? "Retired" : counted(beach.vendorCount, "vendor")}
            onPress={() => setForm({ beach })}
          />
        )}
        empty={{ icon: "map-pin", title: "No beaches", message: "Add one for vendors to choose." }}
      />
      {form && (
        <BeachForm beach={form.beach} onClose={close}>
          {form.beach && <Retirement beach={form.beach} onDone={close} />}
        </BeachForm>
      )}
    </>
  );
}
