import { MINUTE } from "@/domain/time";
import { testUser } from "@/testing/people";
import { noFilters, setFilters, useFilters } from "./filters";
import { startSession } from "./session";

const lasting = { ...noFilters, level: "beginner" as const, beachId: "shores" };
const visit = { ...lasting, date: "2027-06-05", search: "Maya" };

test.each([
  [29, visit],
  [31, lasting],
])("what a restart after %i minutes keeps", async (minutes, kept) => {
  await startSession("token", testUser());
  setFilters(visit);
  useFilters.setState(noFilters);

  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + minutes * MINUTE);
  await startSession("token", testUser());
  clock.mockRestore();
  expect(useFilters.getState()).toEqual(kept);
});
