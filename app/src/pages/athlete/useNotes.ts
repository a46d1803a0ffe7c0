import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useSignedIn } from "../../state/account/useSignedIn";

const PAGE_SIZE = 20;

/** The notes on an athlete, newest first, a page at a time. */
export const useNotes = (id: string) => {
  const { client, folder } = useSignedIn();
  return useInfiniteQuery({
    queryKey: [folder, "notes", id],
    queryFn: ({ pageParam: offset }) =>
      client.call("notes", { params: { id }, query: { offset, limit: PAGE_SIZE } }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    // A note that is added between two pages pushes the last of one into the next.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(({ notes }) => notes).map((note) => [note.id, note])).values(),
    ],
    subscribed: useIsFocused(),
  });
};
