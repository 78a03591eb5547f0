import { screen } from "@testing-library/react-native";
import { testBooking } from "@/testing/bookings";
import { page } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { Earnings } from "./Earnings";

it("shows the three totals, and when what is owed falls due", async () => {
  const owed = testBooking({ status: "completed", receipt: { payoutAt: "2027-06-06T17:30:00Z" } });
  const totals = { upcomingCents: 0, owedCents: 12000, paidCents: 125050 };
  renderScreen(Earnings, {
    user: { id: "vera", role: "vendor" },
    api: {
      "GET /vendors/me/earnings": ({ query }) => ({
        ...page(query.segment === "owed" ? [owed] : []),
        totals,
      }),
    },
  });
  await screen.findByText("Nothing upcoming yet");
  screen.getByText("$1,250.50");
  await press(/^Owed/, "tab");
  await screen.findByText("Thu, Jun 3 · Due Sun, Jun 6");
});
