export async function offerCalendarFile(name: string, contents: string): Promise<void> {
  const link = document.createElement("a");
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(contents)}`;
  link.download = name;
  link.click();
}
