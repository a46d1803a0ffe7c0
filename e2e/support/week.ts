import { addDays } from "@athlete-monitor/domain/calendar";
import { answer, answersOf, checkIn } from "./checkIn";
import type { Phone, PhoneOptions } from "./phone";
import { MONDAY, type Club } from "./world";

interface WeekOptions extends PhoneOptions {
  theme: "dark" | "light";
}

/** Takes a new athlete through every state of the check-in, in either language, pausing at each. */
export const liveAWeek = async (
  club: Club,
  { theme, ...options }: WeekOptions,
  pause: (state: string, phone: Phone) => Promise<void>,
) => {
  const phone = await club.openPhone({ as: club.athlete, ...options });
  const at = async (state: string, text: RegExp) => {
    await phone.sees(text);
    await pause(state, phone);
  };
  const tap = (name: RegExp) => phone.button(name).tap();
  const morningOf = async (day: number) => {
    await club.travelTo(`${addDays(MONDAY, day)}T08:10:00Z`);
    await phone.wake();
  };
  const openTab = (name: RegExp) => phone.tab(name).tap();
  const FORM = /How did you sleep|Como você dormiu/;

  if (theme === "light") {
    await openTab(/Settings|Ajustes/);
    await phone.page.getByRole("radio", { name: /Light|Claro/ }).tap();
  }
  await openTab(/Hist/);
  await at("empty history", /No check-ins yet|Ainda sem/);
  await openTab(/Check-in/);
  await at("blank", FORM);
  await answer(phone, [1, 4, 3]);
  await tap(/^(Submit|Enviar)$/);
  await at("gap", /Still to answer|Falta responder/);
  await answer(phone, [4, 3, 3, 4, 5]);
  await tap(/Report pain|Relatar dor/);
  await tap(/^(Knee|Joelho)$/);
  await tap(/^(Left|Esquerdo)$/);
  await at("pain", /Where does it hurt|Onde dói/);
  await tap(/Add comment|Comentar/);
  await phone.field(/^Com/).fill("Twisted it in the last drill");
  await at("comment", /28\/280/);
  await tap(/^(Submit|Enviar)$/);
  await at("first result", /Sent to staff|Enviado à/);
  await tap(/No thanks|Agora não/);

  const { cards } = await club.coach.ok("GET", "/dashboard");
  await club.coach.ok("POST", `/flags/${cards[0].flags[0].id}/acknowledge`);
  await at("seen", /Seen by staff|Visto pela/);
  await tap(/^Edit(ar)?$/);
  await answer(phone, [2]);
  await at("edit", FORM);
  await morningOf(1);
  await at("left over", /Unsent answers|Respostas não enviadas/);
  await tap(/^(Discard|Descartar)$/);
  await at("second morning", /Still the left knee|Ainda com dor/);

  for (const day of [1, 2, 3, 4, 5, 6]) {
    await morningOf(day);
    const scores = [3 + (day % 3), 4, 3, 2 + (day % 4), 4];
    await club.athlete.ok("PUT", `/wellness/${addDays(MONDAY, day)}`, answersOf(scores));
  }
  await morningOf(7);
  const session = { date: addDays(MONDAY, 6), type: "match", plannedMinutes: 90 };
  await club.coach.ok("POST", "/sessions", { ...session, athleteIds: [club.athlete.id] });
  await phone.sees(/to rate|para avaliar/);
  if (await phone.text(/Unsent|não enviadas/).count()) throw new Error("An empty form was offered");
  await phone.goOffline();
  await phone.wake();
  await at("offline form", /Can't reach|Sem conexão/);
  await checkIn(phone, [2, 2, 3, 2, 2]);
  await at("offline result", /Saved offline|Salvo offline/);
  await openTab(/Hist/);
  await tap(/Waiting|Aguardando/);
  await at("history", /Waiting to be sent|Aguardando/);

  await openTab(/Check-in/);
  await morningOf(40);
  await phone.goOnline();
  await at("not sent", /Not sent|Não enviado/);
};
