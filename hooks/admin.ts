import { useQuery } from "@tanstack/react-query";
import type { Decision } from "@/domain/approval";
import type { Approval } from "@/domain/people";
import { MINUTE } from "@/domain/time";
import type { RouteInput } from "@/domain/wire";
import type { StuckPayment } from "@/domain/wire/admin";
import { api } from "@/services/api";
import { usePagedQuery, useWrite } from "./query";

export const useQueueCounts = () =>
  useQuery({
    queryKey: ["admin", "queues"],
    queryFn: () => api("GET /admin/queues"),
    // A payment gets stuck without anyone acting, so no event announces it.
    refetchInterval: MINUTE,
  }).data;

export const useApplicants = (filter: { approval?: Approval; q?: string }) =>
  usePagedQuery({
    queryKey: ["admin", "vendors", filter],
    fetchPage: (cursor) => api("GET /admin/vendors", { query: { ...filter, cursor } }),
    keepPrevious: true,
  });

export const useFoundBookings = (q: string) =>
  usePagedQuery({
    queryKey: ["admin", "bookings", q],
    fetchPage: (cursor) => api("GET /admin/bookings", { query: { q, cursor } }),
    keepPrevious: true,
  });

export const useDisputes = () =>
  usePagedQuery({
    queryKey: ["admin", "disputes"],
    fetchPage: (cursor) => api("GET /admin/disputes", { query: { cursor } }),
  });

export const useOpenReports = () =>
  usePagedQuery({
    queryKey: ["admin", "reports"],
    fetchPage: (cursor) => api("GET /admin/reports", { query: { cursor } }),
  });

export const useStuckPayments = () =>
  usePagedQuery({
    queryKey: ["admin", "payments"],
    fetchPage: (cursor) => api("GET /admin/payments", { query: { cursor } }),
  });

export const useManagedBeaches = () =>
  usePagedQuery({ queryKey: ["admin", "beaches"], fetchPage: () => api("GET /admin/beaches") });

export const useAdminRecord = () =>
  usePagedQuery({
    queryKey: ["admin", "actions"],
    fetchPage: (cursor) => api("GET /admin/actions", { query: { cursor } }),
  });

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
