import { useNavigation } from "@react-navigation/native";
import { screen, waitFor } from "@testing-library/react-native";
import { Button } from "@/components/ui";
import { bodiesSentTo, fakeApi, page } from "@/testing/fakeApi";
import { fakeMedia } from "@/testing/fakeMedia";
import { press, type } from "@/testing/press";
import { renderAsVendor } from "@/testing/renderAsVendor";
import { testItem } from "@/testing/vendorProfiles";
import type { ScreenProps } from "@/types/routes";
import { ApiError } from "@/utils/errors";
import { EditProfile } from "./EditProfile";

function WithBack(props: ScreenProps<"EditProfile">) {
  const navigation = useNavigation();
  return (
    <>
      <Button label="Back" onPress={() => navigation.goBack()} />
      <EditProfile {...props} />
    </>
  );
}

const edit = (section: string) => renderAsVendor(WithBack, {}, { section });
const RATE = "Hourly rate, in dollars";

test("leaving with unsaved text asks first", async () => {
  const { currentRoute } = edit("bio");
  await type("Bio", "Half a thought");
  await press("Back");
  await press("Keep editing");
  expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();

  await press("Back");
  await press("Discard");
  await waitFor(() => expect(currentRoute().name).toBe("Tabs"));
  expect(bodiesSentTo("PATCH /vendors/me")).toEqual([]);
});

test("an idea is not offered once it is written, in any letter case", async () => {
  edit("bio");
  await type("What's included (optional)", "SOFT-TOP  board and a wetsuit");
  expect(screen.queryByRole("button", { name: /Soft-top board|Wetsuit/ })).toBeNull();
  expect(screen.getByRole("button", { name: "Ocean safety briefing" })).toBeOnTheScreen();
});

test("a rate past the limit is not sent, and a good one saves and leaves", async () => {
  const { currentRoute } = edit("rate");
  await type(RATE, "2,001");
  await press("Save");
  expect(await screen.findByText("The rate can be up to $2,000 an hour.")).toBeOnTheScreen();
  await type(RATE, "$1,200");
  await press("Save");
  await waitFor(() => expect(currentRoute().name).toBe("Tabs"));
  expect(bodiesSentTo("PATCH /vendors/me")).toEqual([{ hourlyRateCents: 120_000 }]);
});

test("a failed save is shown, and the text stays", async () => {
  edit("rate");
  fakeApi.reply({ "PATCH /vendors/me": () => Promise.reject(new ApiError(503, "x", "Down.")) });
  await type(RATE, "95");
  await press("Save");
  expect(await screen.findByText("Down.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("95")).toBeOnTheScreen();
});

test("beaches are saved with their meeting points", async () => {
  const beach = (id: string, name: string) => ({
    id,
    name,
    area: "La Jolla",
    lat: 0,
    lng: 0,
    vendorCount: 0,
  });
  fakeApi.reply({
    "GET /beaches": page([beach("shores", "La Jolla Shores"), beach("wind", "Windansea")]),
  });
  edit("beaches");
  await press("Windansea", "checkbox");
  await press("La Jolla Shores", "checkbox");
  await type("Where to meet at Windansea", "The shack");
  await press("Save");
  await waitFor(() =>
    expect(bodiesSentTo("PATCH /vendors/me")).toEqual([
      { beachIds: ["wind"], meetingPoints: { wind: "The shack" } },
    ]),
  );
});

describe("the portfolio", () => {
  const ITEM = "PATCH /vendors/me/portfolio/:id";

  test("adds every picked file, in order", async () => {
    edit("portfolio");
    fakeApi.reply({ "POST /vendors/me/portfolio": testItem(3) });
    fakeMedia.willPick("a.jpg", "b.mp4");
    await press("Add photos or videos");
    await waitFor(() =>
      expect(bodiesSentTo("POST /vendors/me/portfolio")).toEqual([
        { mediaId: "a.jpg" },
        { mediaId: "b.mp4" },
      ]),
    );
  });

  test("sets the cover, and saves a caption before moving its item", async () => {
    edit("portfolio");
    fakeApi.reply({ [ITEM]: testItem(2) });
    await press("Photo 3 of 3");
    await press("Use as cover");
    await screen.findByText("This is your cover");
    await type("Caption", "Dawn");
    await press("Move");
    await screen.findByText("Tap the place where it should go.");
    await press("Photo 1 of 3");
    await waitFor(() => expect(bodiesSentTo(ITEM)).toEqual([{ caption: "Dawn" }, { order: 0 }]));
    expect(fakeApi.callsTo(ITEM).map(({ params }) => params.id)).toEqual(["item-2", "item-2"]);
  });

  test("warns when a deletion would hide the profile", async () => {
    edit("portfolio");
    await press("Photo 2 of 3");
    await press("Delete");
    expect(await screen.findByText("Delete it and hide your profile?")).toBeOnTheScreen();
    expect(fakeApi.callsTo("DELETE /vendors/me/portfolio/:id")).toEqual([]);
  });
});
