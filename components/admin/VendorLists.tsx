import { useState } from "react";
import { PagedList, SearchField } from "@/components/ui";
import { MAX_LENGTH } from "@/domain/limits";
import { useApplicants } from "@/hooks/admin";
import { useDebounced } from "@/hooks/debounce";
import { ApplicantEntry } from "./ApplicantEntry";
import type { PartProps } from "./Entry";

export function PendingVendors({ switcher }: PartProps) {
  return (
    <PagedList
      list={useApplicants({ approval: "pending" })}
      header={switcher}
      renderItem={(vendor) => <ApplicantEntry vendor={vendor} />}
      empty={{
        icon: "user-check",
        title: "No applications waiting",
        message: "New vendors appear here when they sign up.",
      }}
    />
  );
}

export function VendorSearch({ switcher }: PartProps) {
  const [typed, setTyped] = useState("");
  return (
    <PagedList
      list={useApplicants({ q: useDebounced(typed.trim()) })}
      header={
        <>
          {switcher}
          <SearchField
            label="Search by name or email"
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_LENGTH.search}
          />
        </>
      }
      renderItem={(vendor) => <ApplicantEntry vendor={vendor} />}
      empty={{ icon: "search", title: "No vendors found", message: "Try part of a name or email." }}
    />
  );
}
