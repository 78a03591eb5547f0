import { expect } from "./fixtures";

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const startChips = (page) => page.getByRole("radio", { name: /^\d+:\d\d [AP]M/ });
export const startChip = (page, time) => page.getByRole("radio", { name: new RegExp(`^${time}`) });
export const payNow = (page) => page.getByRole("button", { name: /^Pay \$/ });
export const bookPath = (vendor, date) => `/vendor/${vendor.id}/book?date=${date}&durationMin=90`;

export const expectStatus = (page, status) =>
  expect(page.getByTestId("status").getByRole("heading")).toHaveText(status);

export async function openPaymentSheet(page, time) {
  await startChip(page, time).click();
  await button(page, "Pay").click();
  await expect(payNow(page)).toBeEnabled();
}

/** The processor's whole record, as `["authorize 13200", …]`. */
export async function allPayments(demo) {
  const { items } = await demo.anonymous.get("/demo/payments");
  return items.map(({ op, amountCents }) => `${op} ${amountCents}`);
}
