import { Socket } from "node:net";

/**
 * The pool's sockets. Cutting them fails every statement that waits, and PostgreSQL rolls their
 * transactions back. So no statement needs a timer, and none is cut off for being long.
 */
export const poolSockets = () => {
  const open = new Set<Socket>();
  let isCutOff = false;
  const cut = (socket: Socket) => socket.destroy(new Error("PostgreSQL is not answering"));

  return {
    create: (): Socket => {
      const socket = new Socket();
      open.add(socket.once("close", () => open.delete(socket)));
      // Not at once: the driver has yet to connect it, and to listen for its errors.
      if (isCutOff) process.nextTick(cut, socket);
      return socket;
    },
    /** While it is silent, new connections fail at once too. */
    setSilent: (isSilent: boolean): void => {
      isCutOff = isSilent;
      if (isSilent) open.forEach(cut);
    },
  };
};
