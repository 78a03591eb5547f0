import { QueryObserver } from "@tanstack/react-query";
import { queryClient, refetch, refetchTopics } from "./queryClient";

test.each([
  ["a change", () => refetchTopics(["threads"])],
  ["connecting", refetch],
])("a first reply that is older than %s is fetched again", async (_, change) => {
  let answerFirst;
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (answerFirst = resolve)))
    .mockResolvedValue("closed");
  const observer = new QueryObserver(queryClient, { queryKey: ["threads"], queryFn });
  const stop = observer.subscribe(() => undefined);

  const refetched = change();
  answerFirst("open");
  await refetched;
  expect(observer.getCurrentResult().data).toBe("closed");
  stop();
  queryClient.clear();
});
