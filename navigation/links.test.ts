import { links } from "./links";

function opened(path: string) {
  const { routes } = links.getStateFromPath(path, links.config);
  return routes.map(({ name, state }) => state?.routes[0].name ?? name);
}

test.each([
  ["/chat/t1", ["Chats", "ChatThread"]],
  ["/booking/b1", ["Active", "BookingDetail"]],
  ["/profile/edit/bio", ["MyProfile", "EditProfile"]],
  ["/account/blocked", ["Settings", "BlockedPeople"]],
  ["/vendor/maya", ["Tabs", "VendorProfile"]],
  ["/chats", ["Chats"]],
])("%s opens %j", (path, screens) => expect(opened(path)).toEqual(screens));
