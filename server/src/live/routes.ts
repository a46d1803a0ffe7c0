import { isStaff } from "@athlete-monitor/domain/roles";
import { isStillMember } from "../access/caller";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { loggable } from "../http/errors";
import { streamCap } from "./streamCap";

const HEARTBEAT_MS = 15_000;

export const streamRoutes = ({ db, live, now }: RouteContext) => {
  const admit = streamCap();
  return {
    stream: async ({ caller: { signInId }, member, query }, { sse, raw, log }) => {
      // A client that left during the token check has had its close event already.
      if (raw.destroyed) return;
      const { userId, team } = member;

      const fail = (error: unknown) => {
        log.warn(loggable(error), "stream ended");
        sse.close();
      };
      // A client that is not reading has events waiting, and gets no more until it has read them.
      const canSend = () => sse.isConnected && !raw.writableNeedDrain;
      const send = (event: "changed" | "team" | "erased" | "heartbeat", data = {}) =>
        void sse.send({ event, data }).catch(fail);
      const checkAccess = () => {
        isStillMember(db, signInId, member, now()).then(
          (isMember) => isMember || sse.close(),
          fail,
        );
      };
      /** Whose changes are yet to be told. Undefined stands for anything else. */
      const untold = new Set<string | undefined>();
      const tellChanges = () => {
        if (untold.size === 0 || !canSend()) return;
        const isNamed = query.naming && !untold.has(undefined);
        send("changed", isNamed ? { athleteIds: [...untold] } : {});
        untold.clear();
      };
      const announceChange = (athleteId?: string) => {
        if (untold.size === 0) setImmediate(tellChanges);
        untold.add(athleteId);
      };
      raw.on("drain", tellChanges);

      sse.keepAlive();
      sse.onClose(admit(signInId, () => sse.close()));
      const topic = isStaff(member.role)
        ? (`staff ${team.id}` as const)
        : (`athlete ${team.id} ${userId}` as const);
      sse.onClose(live.subscribe(topic, announceChange));
      sse.onClose(live.subscribe(`team ${team.id}`, () => sse.isConnected && send("team")));
      if (isStaff(member.role)) {
        sse.onClose(live.subscribe(`erased ${team.id}`, () => sse.isConnected && send("erased")));
      }
      sse.onClose(live.subscribe(`access ${userId}`, checkAccess));
      const heartbeat = setInterval(() => {
        if (canSend()) send("heartbeat");
        // Another process, such as the reset-password command, can end a sign-in without an event.
        checkAccess();
      }, HEARTBEAT_MS);
      sse.onClose(() => clearInterval(heartbeat));
      send("heartbeat");
      checkAccess();
    },
  } satisfies Routes;
};
