import type { DeviceBody } from "@athlete-monitor/domain/api/devices";
import type { Language } from "@athlete-monitor/domain/languages";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import type { Client } from "../../api/client";
import { onWake } from "../../device/connectivity";
import { deviceTimeZone } from "../../device/locale";
import { endPush, onPushOpened, pushAddress } from "../../device/push";
import { schedulesLocally } from "../../device/reminders";
import { Refusal } from "../../helpers/failures";
import { freshStartsAtom } from "../dashboard/freshStart";
import { permissionAtom } from "./permission";
import { preferences } from "../preferences";
import { keepTrying } from "../network/recovery";
import { signedInAtom } from "../account/signedIn";
import { inBackground, store } from "../store";
import { useSignedIn } from "../account/useSignedIn";

/** Returns what tells the server of this device, when anything has changed since it last did. */
const createRegistration = (client: Client, language: Language, isAthlete: boolean) => {
  let registered = "";
  const readServerKey = async () => (await client.call("pushKey")).publicKey;
  // With nothing coming from anywhere, the banner must stand in. Waking tries again.
  const doWithoutPush = () => {
    if (!(isAthlete && schedulesLocally)) store.set(permissionAtom, "denied");
  };

  return async () => {
    const address = await pushAddress(readServerKey);
    if (!address) return doWithoutPush();
    const body: DeviceBody = { address, timezone: deviceTimeZone(), language, schedulesLocally };
    if (JSON.stringify(body) === registered) return;
    try {
      await client.call("registerDevice", { body });
      registered = JSON.stringify(body);
    } catch (error) {
      // The server does not send to this browser's push service.
      if (error instanceof Refusal && error.status === 400) return doWithoutPush();
      throw error;
    }
  };
};

/** Keeps the server's record of a member's device in step with its address, zone and language. */
export const usePushRegistration = (): void => {
  const navigation = useNavigation();
  const { client, me } = useSignedIn();
  const userId = me.user.id;
  const isAthlete = me.role === "athlete";
  const { language } = useAtomValue(preferences.atom);
  const isAllowed = useAtomValue(permissionAtom) === "granted";

  useEffect(() => {
    if (!isAllowed) return;
    const { run, stop } = keepTrying(createRegistration(client, language, isAthlete), {
      isOnScreen: false,
    });
    run();
    const stopWaking = onWake(run);
    return () => {
      stopWaking();
      stop();
    };
  }, [client, isAllowed, isAthlete, language]);

  useEffect(
    () => () => {
      if (store.get(signedInAtom)?.me.user.id !== userId) inBackground(endPush());
    },
    [userId],
  );

  useEffect(
    () =>
      onPushOpened((kind) => {
        // A notification can outlast the role that it was sent to.
        if (isAthlete && kind === "rating") return navigation.navigate("RateSession");
        if (!isAthlete) store.set(freshStartsAtom, (starts) => starts + 1);
        navigation.navigate("Tabs", { screen: isAthlete ? "CheckIn" : "Dashboard" }, { pop: true });
      }),
    [isAthlete, navigation],
  );
};
