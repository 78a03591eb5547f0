import { render, screen } from "@testing-library/react-native";
import { press } from "@/testing/press";
import { MonthCalendar } from "./MonthCalendar";

const range = { min: "2027-12-15", max: "2028-02-13" };
const day = (name: string) => screen.getByRole("radio", { name });

test("only days in range can be chosen, and paging stops at its ends", async () => {
  const onSelect = jest.fn();
  render(
    <MonthCalendar
      {...range}
      onSelect={onSelect}
      isMarked={(date) => date === "2028-02-13"}
      isDisabled={(date) => date === "2027-12-25"}
    />,
  );
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
  expect(day("Tuesday, December 14")).toBeDisabled();
  expect(day("Wednesday, December 15")).toBeEnabled();
  expect(day("Saturday, December 25")).toBeDisabled();

  await press("Next month");
  await press("Next month");
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  expect(screen.getAllByRole("radio")).toHaveLength(29);
  expect(day("Monday, February 14")).toBeDisabled();
  await press("Sunday, February 13, has openings", "radio");
  expect(onSelect.mock.calls).toEqual([["2028-02-13"]]);
});

test("it turns to a selection made elsewhere", async () => {
  render(<MonthCalendar {...range} onSelect={jest.fn()} />);
  await press("Next month");
  screen.rerender(<MonthCalendar {...range} selected="2028-02-01" onSelect={jest.fn()} />);
  expect(day("Tuesday, February 1")).toBeChecked();
});
