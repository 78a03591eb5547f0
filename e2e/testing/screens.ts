import { PROFILE_PARTS } from "@/domain/completeness";
import { button, openPaymentSheet } from "./booking";
import { expect } from "./fixtures";

const press = (role, name) => (page) => page.getByRole(role, { name }).first().click();
const tap = (name) => press("button", name);
const sheet = (open) => async (page) => {
  await open(page);
  await expect(page.getByRole("dialog")).toBeVisible();
};

async function enterEmail(page) {
  // An earlier screen may have left a code awaited.
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await page.getByLabel("Email").fill("newcomer@example.com");
  await page.getByLabel("Email").press("Enter");
}

async function startSignUp(page) {
  await enterEmail(page);
  await page.getByLabel("Code").fill("000000");
  await page.getByLabel("Code").press("Enter");
  await press("radio", /Surfer/)(page);
}

const holdMessage = (page) => page.getByTestId("message").first().click({ delay: 700 });

async function surferScreens(surfer) {
  const [maya] = (await surfer.get("/vendors?q=Maya")).items;
  const active = (await surfer.get("/bookings?segment=active")).items;
  const past = (await surfer.get("/bookings?segment=past")).items;
  const booking = (among, wanted) => `/booking/${among.find(wanted).id}`;
  const requested = booking(active, ({ status }) => status === "requested");
  const confirmed = booking(active, ({ status }) => status === "confirmed");
  const unrated = booking(past, ({ actions }) => actions.includes("review"));
  const filmed = booking(past, ({ vendor }) => vendor.type === "videographer");
  const chat = `/chat/${(await surfer.post("/threads", { vendorId: maya.id })).id}`;
  const profile = `/vendor/${maya.id}`;
  const book = `${profile}/book?date=2027-03-09`;
  async function changeLesson(page) {
    await button(page, "More lessons").click();
    await press("radio", /^9:00 AM/)(page);
    await tap(/^Change lesson 2/)(page);
  }
  return [
    ["Home", "/", /\$\d+/],
    ["Beach filter", "/", /La Jolla Shores/, sheet(tap(/beach/i))],
    ["Date filter", "/", /March 2027/, sheet(tap(/date|day/i))],
    ["Map", "/map", /La Jolla Shores/],
    ["Portfolio", profile, /Portfolio/],
    ["About", profile, /La Jolla Shores/, press("tab", "About")],
    ["Reviews", profile, /Reviews/, press("tab", "Reviews")],
    ["Viewer", profile, /1 (of|\/) \d/, sheet(tap(/^Photo \d+ of/))],
    ["Book", book, /Start time/],
    ["Lesson sheet", book, /Lesson 2/, sheet(changeLesson)],
    ["Payment sheet", book, /Total/, (page) => openPaymentSheet(page, "1:00 PM")],
    ["Active", "/active", /Confirmed/],
    ["History", "/active", /Declined/, press("tab", "History")],
    ["Requested booking", requested, /Cancel request/],
    ["Confirmed booking", confirmed, /Move session/],
    ["Cancel sheet", confirmed, /You get back/, sheet(tap(/^Cancel session/))],
    ["Move", `${confirmed}/move`, /Start time/],
    ["Delivered clips", filmed, /2 clips/],
    ["Clip viewer", filmed, /1 (of|\/) 2/, sheet(tap("Video 1 of 2"))],
    ["Rate", `${unrated}/rate`, /How was your session/],
    ["Chats", "/chats", /Noa/],
    ["Chat", chat, /[AP]M/],
    ["Chat options", chat, /Block/, sheet(tap("Chat options"))],
    ["Message options", chat, /^Copy$/, sheet(holdMessage)],
    ["Notifications", "/updates", /Noa/],
    ["Account", "/account", /Sign out/],
    ["Delete account", "/account", /Delete/, sheet(tap(/^Delete account/))],
    ["Blocked people", "/account/blocked", /blocked/],
  ];
}

async function instructorScreens(vendor) {
  const active = (await vendor.get("/bookings?segment=active")).items;
  const request = active.find(({ status }) => status === "requested");
  return [
    ["Active", "/active", /Needs your answer/],
    ["Request", `/booking/${request.id}`, /Accept/],
    ["Decline", `/booking/${request.id}`, /Decline/, sheet(tap(/^Decline/))],
    ["Earnings", "/earnings", /Owed/],
    ["Hours", "/schedule", /Daylight today/],
    ["Days off", "/schedule?view=blackouts", /March 2027/],
    ["Request rules", "/schedule?view=requests", /Instant book/],
    ["Day sheet", "/schedule", /Mondays/, sheet(tap(/^Monday: /))],
    ["Profile", "/profile", /Portfolio/],
    ...PROFILE_PARTS.map((part) => [`Edit ${part}`, `/profile/edit/${part}`, /^(Save|Done)/]),
    ["Item sheet", "/profile/edit/portfolio", /Caption/, sheet(tap(/^Photo \d+ of/))],
    ["Account", "/account", /Sign out/],
  ];
}

async function adminScreens(admin) {
  const [dispute] = (await admin.get("/admin/disputes")).items;
  const [applicant] = (await admin.get("/admin/vendors?approval=pending")).items;
  const part = (name, shows) => [name, "/console", shows, press("radio", name)];
  async function addBeach(page) {
    await press("radio", "Beaches")(page);
    await tap("Add a beach")(page);
  }
  return [
    part("Pending", /Lucia/),
    ["Reject", "/console", /Reason/, sheet(tap(/^Reject/))],
    ["Applicant", `/vendor/${applicant.id}`, /Pending since/],
    part("Disputes", /Refund/),
    part("Reports", /Finn/),
    part("Payments", /No stuck payments/),
    part("Vendors", /Suspend/),
    part("Bookings", /Requested/),
    part("Beaches", /Lower Trestles/),
    ["Beach form", "/console", /Latitude/, sheet(addBeach)],
    part("Record", /Nothing recorded/),
    ["Dispute", `/booking/${dispute.id}`, /Refund/],
  ];
}

/**
 * Every screen, sheet and viewer of the sample seed, by the sample account that sees it. A row is
 * a name, an address, text that shows once it has loaded, and the steps that open it.
 */
export const SCREENS = {
  visitor: () => [
    ["Sign in", "/", /Email/],
    ["Code", "/", /newcomer@example.com/, enterEmail],
    ["Sign up", "/", /Your level/, startSignUp],
  ],
  surfer: surferScreens,
  instructor: instructorScreens,
  incomplete: () => [
    ["Onboarding", "/welcome", /Step \d of/],
    ["Checklist", "/profile", /Portfolio/],
  ],
  admin: adminScreens,
};

export async function showScreen(page, [, path, shows, open]) {
  await page.goto(path);
  await open?.(page);
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
}
