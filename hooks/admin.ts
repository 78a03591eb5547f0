import { useQuery } from "@tanstack/react-query";
import type { Decision } from "@/domain/approval";
import { MINUTE } from "@/domain/time";
import type { RouteInput } from "@/domain/wire";
import type {
  AdminAction,
  Applicant,
  ManagedBeach,
  Report,
  StuckPayment,
} from "@/domain/wire/admin";
import type { Booking } from "@/domain/wire/bookings";
import type { Page } from "@/domain/wire/common";
import { api } from "@/services/api";
import { type PagedQuery, usePagedQuery, useWrite } from "./query";

export const useQueueCounts = () =>
  useQuery({
    queryKey: ["admin", "queues"],
    queryFn: () => api("GET /admin/queues"),
    // A payment gets stuck without anyone acting, so no event announces it.
    refetchInterval: MINUTE,
  }).data;

/** What each of the console's lists holds. */
export interface AdminItems {
  Pending: Applicant;
  Disputes: Booking;
  Reports: Report;
  Payments: StuckPayment;
  Vendors: Applicant;
  Bookings: Booking;
  Beaches: ManagedBeach;
  Record: AdminAction;
}
export type AdminList = keyof AdminItems;

type FetchPage<Item> = (cursor: string | undefined, q: string) => Promise<Page<Item>>;

const LISTS: { [List in AdminList]: FetchPage<AdminItems[List]> } = {
  Pending: (cursor) => api("GET /admin/vendors", { query: { approval: "pending", cursor } }),
  Disputes: (cursor) => api("GET /admin/disputes", { query: { cursor } }),
  Reports: (cursor) => api("GET /admin/reports", { query: { cursor } }),
  Payments: (cursor) => api("GET /admin/payments", { query: { cursor } }),
  Vendors: (cursor, q) => api("GET /admin/vendors", { query: { q, cursor } }),
  Bookings: (cursor, q) => api("GET /admin/bookings", { query: { q, cursor } }),
  Beaches: () => api("GET /admin/beaches"),
  Record: (cursor) => api("GET /admin/actions", { query: { cursor } }),
};

export function useAdminList<List extends AdminList>(
  name: List,
  q: string,
): PagedQuery<AdminItems[List]> {
  const list = usePagedQuery({
    queryKey: ["admin", "list", name, q],
    fetchPage: async (cursor) => ({ ...(await LISTS[name](cursor, q)), name }),
    keepPrevious: true,
  });
  // An earlier search's items may stand in while a new one loads, but another list's may not.
  const foreign = list.firstPage && list.firstPage.name !== name;
  return foreign ? { ...list, items: [], loading: true } : list;
}

/** A vendor's standing. Only an admin may ask. */
export const useApplicant = (id: string, enabled: boolean) =>
  useQuery({
    queryKey: ["admin", "vendor", id],
    queryFn: () => api("GET /admin/vendors", { query: { q: id } }),
    enabled,
  }).data?.items.find((vendor) => vendor.id === id);

/** The dialog or form that starts one of these shows its failure. */
const useAdminWrite = <Input, Output>(write: (input: Input) => Promise<Output>) =>
  useWrite(write, { topics: ["admin", "vendors", "bookings"], inlineError: true });

export const useDecideVendor = (id: string) =>
  useAdminWrite(([decision, reason]: [Decision, string]) =>
    api(`POST /admin/vendors/:id/${decision}`, { params: { id }, body: { reason } }),
  ).mutateAsync;

export type Ruling = "refund" | "dismiss" | "cancel";

export const useRuleOnBooking = (id: string) =>
  useAdminWrite(([ruling, reason]: [Ruling, string]) =>
    api(`POST /admin/bookings/:id/${ruling}`, { params: { id }, body: { reason } }),
  ).mutateAsync;

export const useCloseReport = (id: string) =>
  useAdminWrite(([outcome, reason]: ["remove" | "dismiss", string]) =>
    api(`POST /admin/reports/:id/${outcome}`, { params: { id }, body: { reason } }),
  ).mutateAsync;

export const useRetireBeach = (id: string) =>
  useAdminWrite(([change, reason]: ["retire" | "restore", string]) =>
    api(`POST /admin/beaches/:id/${change}`, { params: { id }, body: { reason } }),
  ).mutateAsync;

/** Without an id, adds a beach. */
export const useSaveBeach = (id: string | undefined) =>
  useAdminWrite((body: RouteInput<"POST /admin/beaches">["body"]) =>
    id
      ? api("PATCH /admin/beaches/:id", { params: { id }, body })
      : api("POST /admin/beaches", { body }),
  );

export const useRetryPayment = ({ bookingId, kind }: StuckPayment) =>
  useAdminWrite((reason: string) =>
    api("POST /admin/payments/:bookingId/retry", { params: { bookingId }, body: { kind, reason } }),
  ).mutateAsync;
