import { QueryObserver } from "@tanstack/react-query";
import { queryClient, refetchEverything, refetchTopics } from "./queryClient";

test.each([
  ["a change", () => refetchTopics(["threads"])],
  ["connecting", refetchEverything],
])("a first reply that is older than %s is fetched again", async (_, refetch) => {
  let answerFirst;
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (answerFirst = resolve)))
    .mockResolvedValue("closed");
  const observer = new QueryObserver(queryClient, { queryKey: ["threads"], queryFn });
  const stop = observer.subscribe(() => undefined);

  const refetched = refetch();
  answerFirst("open");
  await refetched;
  expect(observer.getCurrentResult().data).toBe("closed");
  stop();
  queryClient.clear();
});
