import { waitUntil } from "./waitUntil";

/** Follows /stream over a real connection, and collects the names of its events. */
export const openStream = async (serverUrl: string, token: string | undefined, query = "") => {
  const aborter = new AbortController();
  const response = await fetch(`${serverUrl}/stream${query}`, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
    signal: aborter.signal,
  });
  let text = "";
  const read = async () => {
    for await (const chunk of response.body!.pipeThrough(new TextDecoderStream())) text += chunk;
  };
  const events = () => [...text.matchAll(/^event: (.+)$/gm)].map((match) => match[1]);
  return {
    status: response.status,
    events,
    text: () => text,
    /** Resolves when the server ends the stream, or `close` does. */
    ended: read().catch((error) => {
      if (!aborter.signal.aborted) throw error;
    }),
    /** Waits until `count` events of this name have come in all. */
    waitFor: (name: string, count = 1) =>
      waitUntil(() => events().filter((event) => event === name).length >= count),
    close: () => aborter.abort(),
  };
};
