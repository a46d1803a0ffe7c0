import { once } from "node:events";
import { createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";

/** What happens to one request on its way. */
export type Fate =
  | "pass"
  | "cut"
  | "hang"
  | "loseReply"
  | "portal"
  /** The server's own 500, as when its database is down. */
  | "serverError"
  /** The answer begins, and then nothing more comes. */
  | "stallReply"
  | { redirect: string }
  | { status: number }
  | { json: object; headers: Record<string, string> }
  | { delayMs: number };

/** The network between one phone and the real server, as a proxy on loopback that can misbehave. */
export const startNetwork = async (serverUrl: string) => {
  const streams = new Set<IncomingMessage>();

  const forward = (incoming: IncomingMessage, outgoing: ServerResponse, losesReply: boolean) => {
    const { method, headers, url } = incoming;
    const upstream = request(serverUrl + url, { method, headers, agent: false }, (reply) => {
      if (losesReply) {
        // Begun and then cut, because a browser resends by itself when no byte has come back.
        reply.resume();
        outgoing.writeHead(200, { "content-length": 1000 }).write("{", () => outgoing.destroy());
        return;
      }
      outgoing.writeHead(reply.statusCode!, reply.headers);
      reply.on("error", () => outgoing.destroy()).pipe(outgoing);
      if (!url?.startsWith("/stream")) return;
      streams.add(reply);
      outgoing.on("close", () => streams.delete(reply));
      reply.on("data", (chunk) => String(chunk).includes("heartbeat") && network.heartbeats++);
    });
    upstream.on("error", () => outgoing.destroy());
    outgoing.on("close", () => upstream.destroy());
    incoming.pipe(upstream);
  };

  const failAsServer = async (outgoing: ServerResponse) => {
    const time = (await fetch(`${serverUrl}/health`)).headers.get(SERVER_TIME_HEADER)!;
    outgoing
      .writeHead(500, { "content-type": "application/json", [SERVER_TIME_HEADER]: time })
      .end(JSON.stringify({ error: { code: "server_error", message: "Something went wrong" } }));
  };

  const proxy = createServer(async (incoming, outgoing) => {
    const call = `${incoming.method} ${incoming.url}`;
    network.calls.push(call);
    const fate = network.fate(call);
    if (fate === "hang") return;
    if (fate === "cut") return void outgoing.destroy();
    if (fate === "portal") {
      return void outgoing
        .writeHead(200, { "content-type": "text/html" })
        .end("<h1>Hotel Wi-Fi</h1>");
    }
    if (fate === "stallReply") {
      return void outgoing.writeHead(200, { "content-type": "text/csv" }).write("Athlete,");
    }
    if (fate === "serverError") return failAsServer(outgoing).catch(() => outgoing.destroy());
    if (typeof fate === "object") {
      if ("redirect" in fate)
        return void outgoing.writeHead(302, { location: fate.redirect }).end();
      if ("status" in fate) return void outgoing.writeHead(fate.status).end("From a proxy");
      if ("json" in fate) {
        return void outgoing.writeHead(200, fate.headers).end(JSON.stringify(fate.json));
      }
      await sleep(fate.delayMs);
    }
    forward(incoming, outgoing, fate === "loseReply");
  });
  const sockets: Socket[] = [];
  proxy.on("connection", (socket) => sockets.push(socket));
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const network = {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Every request so far, as "PUT /wellness/2026-03-09". */
    calls: [] as string[],
    fate: (() => "pass") as (call: string) => Fate,
    /** A stream has one as it opens, and then one every 15 s. */
    heartbeats: 0,
    openStreams: () => streams.size,
    bytesReceived: () => sockets.reduce((sum, socket) => sum + socket.bytesWritten, 0),
    count: (start: string) => network.calls.filter((call) => call.startsWith(start)).length,
    /** Sets the fate of every request, and breaks the connections that are open. */
    become: (fate: Fate) => {
      network.fate = () => fate;
      if (fate !== "pass") proxy.closeAllConnections();
    },
    /** Open streams stay open but carry nothing more, as after a phone has slept. */
    silenceStreams: () => streams.forEach((stream) => stream.unpipe().resume()),
    close: () => {
      proxy.closeAllConnections();
      return once(proxy.close(), "close");
    },
  };
  return network;
};
