import { isStaff } from "@athlete-monitor/domain/roles";
import { callerOf, memberOf } from "../auth/access";
import { isStillMember } from "../auth/caller";
import { loggable } from "../http/errors";
import type { Routes } from "../http/route";

const HEARTBEAT_MS = 15_000;

export const streamRoutes: Routes = (app, { db, live, now }) => {
  app.get(
    "/stream",
    {
      // The plugin's heartbeat is a comment, which clients cannot see.
      sse: { kind: "manual", heartbeat: false },
      exposeHeadRoute: false,
      config: { access: "member" },
      schema: { summary: "Server-sent `changed` events, and a `heartbeat` every 15 seconds" },
    },
    async (request, { sse, raw }) => {
      // A client that left during the token check has had its close event already.
      if (raw.destroyed) return;
      const { signInId } = callerOf(request);
      const member = memberOf(request);
      const { userId, team } = member;

      const fail = (error: unknown) => {
        request.log.warn(loggable(error), "stream ended");
        sse.close();
      };
      const send = (event: "changed" | "heartbeat") => {
        // A client that is not reading has events waiting, and one is as good as many.
        if (sse.isConnected && !raw.writableNeedDrain) sse.send({ event, data: {} }).catch(fail);
      };
      const checkAccess = () => {
        isStillMember(db, signInId, member, now()).then(
          (isMember) => isMember || sse.close(),
          fail,
        );
      };
      let pendingChange: NodeJS.Immediate | undefined;
      const announceChange = () => {
        pendingChange ??= setImmediate(() => {
          pendingChange = undefined;
          send("changed");
        });
      };

      sse.keepAlive();
      const topic = isStaff(member.role)
        ? (`staff ${team.id}` as const)
        : (`athlete ${team.id} ${userId}` as const);
      sse.onClose(live.subscribe(topic, announceChange));
      sse.onClose(live.subscribe(`access ${userId}`, checkAccess));
      const heartbeat = setInterval(() => {
        send("heartbeat");
        // Another process, such as the reset-password command, can end a sign-in without an event.
        checkAccess();
      }, HEARTBEAT_MS);
      sse.onClose(() => clearInterval(heartbeat));
      send("heartbeat");
      checkAccess();
    },
  );
};
