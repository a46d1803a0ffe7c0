import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import { dateIn, endOfDay } from "@athlete-monitor/domain/teamDay";
import { isTransient } from "../../../src/helpers/failures";
import type { SimulatedPhone } from "../simulatedPhone";

/** Longer than the half second of error that a phone's idea of the time may have. */
const STEP_MS = 2_000;

/** The clock, the network and the disks, which treat the phones alike in every simulation. */
export const createConditions = (server, team, phones: SimulatedPhone[]) => {
  const zone = team.timezone;
  const today = () => dateIn(zone, server.now());
  const moveTo = (instant: number) => {
    // Within a phone's error of midnight, either date would be right.
    const isAtMidnight = dateIn(zone, instant - STEP_MS) !== dateIn(zone, instant + STEP_MS);
    server.setClock(new Date(instant + (isAtMidnight ? 3 * STEP_MS : 0)).toISOString());
  };

  const download = (phone: SimulatedPhone) =>
    phone.app.download().catch((error) => isTransient(error) || phone.reports.push(String(error)));
  const wake = async (phone: SimulatedPhone) => {
    if (phone.isSignedOut()) {
      phone.isDiskClosed = () => false;
      await phone.signInAgain();
    }
    void phone.app.sync.startRound();
    void download(phone);
  };

  return {
    today,
    download,
    wake,
    moveTo,
    tick: () => moveTo(server.now() + STEP_MS),
    commonSteps: {
      network: ({ phone, fate, script }) => phones[phone]!.setNetwork(fate, [...script]),
      closeDisk: ({ phone, after, fails }) => {
        let uses = 0;
        phones[phone]!.isDiskClosed = () => ++uses > after && uses <= after + fails;
      },
      wake: ({ phone }) => wake(phones[phone]!),
      restart: async ({ phone: index }) => {
        const phone = phones[index]!;
        phone.isDiskClosed = () => false;
        await phone.restart();
        await wake(phone);
      },

      moment: () => sleep(6),
      tokensExpire: () => moveTo(server.now() + 2 * HOUR_MS),
      midnight: () => moveTo(endOfDay(zone, today()) + 60_000),
      toLastMinute: () => moveTo(Math.max(server.now(), endOfDay(zone, today()) - 9_000)),
    },
    /** The network and the disks work again, and each user opens the app and signs in if asked. */
    heal: async () => {
      for (const phone of phones) {
        phone.setNetwork("pass");
        phone.isDiskClosed = () => false;
      }
      // Twice: the first round can meet a request that had already met its fate.
      for (const phone of [...phones, ...phones]) {
        await download(phone);
        if (phone.isSignedOut()) {
          await phone.signInAgain();
          await download(phone);
        }
        await phone.app.sync.startRound();
      }
    },
  };
};
