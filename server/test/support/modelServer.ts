import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";

export const MODEL_TEXT = "A1 is worth a word before the next session.";

/** What the stand-in does with a request. */
export type Behaviour = (response: ServerResponse) => void;

export const sendsJson =
  (status: number, body: unknown): Behaviour =>
  (response) =>
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));

/** A chat completion whose message is `content`, exactly. */
export const completes = (content: string | null, finishReason = "stop") =>
  sendsJson(200, {
    id: "chatcmpl-1",
    object: "chat.completion",
    choices: [{ index: 0, message: { role: "assistant", content }, finish_reason: finishReason }],
  });

export const writes = (text: string) => completes(JSON.stringify({ text }));

/** Leaves the request open, until `release` or the caller's timeout. */
export const hangs: Behaviour = () => {};

/** A stand-in for an OpenAI-compatible server. Give `url` as AI_URL. */
export const startModelServer = async () => {
  const requests: { headers: IncomingHttpHeaders; text: string }[] = [];
  const open = new Set<ServerResponse>();
  let behaviour = writes(MODEL_TEXT);

  const server = createServer(async (request, response) => {
    const text = await readText(request);
    requests.push({ headers: request.headers, text });
    if (`${request.method} ${request.url}` !== "POST /v1/chat/completions") {
      return sendsJson(404, { error: { code: 404, message: "File Not Found" } })(response);
    }
    open.add(response.on("close", () => open.delete(response)));
    behaviour(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    behave: (next: Behaviour) => {
      behaviour = next;
    },
    /** Answers the requests that were left open. */
    release: (answer = writes(MODEL_TEXT)) => open.forEach((response) => answer(response)),
    close: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
};
