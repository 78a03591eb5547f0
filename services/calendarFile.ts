import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands an iCalendar file to the share sheet, where a calendar app can take it. */
export async function offerCalendarFile(name: string, contents: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents);
  await shareAsync(file.uri, { mimeType: "text/calendar", UTI: "com.apple.ical.ics" });
}
