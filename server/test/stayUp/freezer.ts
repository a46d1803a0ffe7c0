import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** A proxy in front of PostgreSQL that can stop passing bytes, and holds them until it thaws. */
export const startFreezer = async (databaseUrl: string) => {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let held: (() => void)[] | undefined;
  let trigger: string | undefined;
  const pass = (step: () => void) => (held ? held.push(step) : step());

  const forward = (from: Socket, to: Socket) => {
    sockets.add(from);
    from.on("data", (bytes) => {
      if (trigger && bytes.includes(trigger)) held ??= [];
      pass(() => to.write(bytes));
    });
    from.on("error", () => from.destroy()).on("close", () => pass(() => to.end()));
  };
  const proxy = createServer({ allowHalfOpen: true }, (client) => {
    const database = connect(Number(target.port || 5432), target.hostname);
    client.on("end", () => pass(() => database.end()));
    forward(client, database);
    forward(database, client);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    freeze: () => void (held ??= []),
    /** Freezes before the first packet that holds `text`. */
    freezeAt: (text: string) => void (trigger = text),
    thaw: () => {
      const steps = held ?? [];
      held = trigger = undefined;
      for (const step of steps) step();
    },
    close: () => {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
};
