import { addDays } from "@athlete-monitor/domain/calendar";
import { answer, answersOf, checkIn, markCard } from "./checkIn";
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
  const morningOf = async (day: number, time = "08:10") => {
    await club.travelTo(`${addDays(MONDAY, day)}T${time}:00Z`);
    await phone.wake();
  };
  const saveElsewhere = (day: number, scores: number[], more = {}) =>
    club.athlete.ok(
      "PUT",
      `/wellness/${addDays(MONDAY, day)}`,
      answersOf(scores, { basedOn: null, ...more }),
    );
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
  await tap(/All staff can read|Toda a comissão pode ler/);
  await at("readers", /For anything private|assuntos particulares/);
  await tap(/^(Got it|Entendi)$/);
  await answer(phone, [1, 4, 3]);
  await tap(/^(Submit|Enviar)$/);
  await at("gap", /Still to answer|Falta responder/);
  await answer(phone, [4, 3, 3, 4, 5]);
  await tap(/^(I feel ill|Estou doente)$/);
  await at("ill", /Can you train|Consegue treinar/);
  await tap(/^(Pain|Dor)$/);
  await tap(/^(Left knee|Joelho esquerdo \(Esq\.\))$/);
  await tap(/^(Right hamstring|Posterior da coxa direita \(Dir\.\))$/);
  await phone.field(/own words|suas palavras/).fill("Since the match");
  await at("pain", /Where does it hurt|Onde dói/);
  await tap(/^(With limits|Com limites)$/);
  await tap(/^(I'd like to talk|Quero conversar)$/);
  await tap(/^(Comment|Comentar)$/);
  await phone.field(/^Coment|^Comment/).fill("Twisted it in the last drill");
  await at("comment", /28\/280/);
  await tap(/^(Submit|Enviar)$/);
  await at("first result", /Sent to staff|Enviado à/);
  await tap(/No thanks|Agora não/);

  await markCard(club);
  await at("seen", /Seen by staff|Visto pela/);
  await tap(/^Edit(ar)?$/);
  await answer(phone, [2]);
  await at("edit", FORM);
  await morningOf(1);
  await at("left over", /Unsent answers|Respostas não enviadas/);
  await tap(/^(Discard|Descartar)$/);
  await at("second morning", /Hurt on|Doía em/);
  await answer(phone, [2, 3]);
  await tap(/^(Worse: Left knee|Pior: Joelho esquerdo)$/);
  await tap(/^(Gone: Right|Passou: Posterior)/);
  await at("worse and gone", /Hurt on|Doía em/);
  await saveElsewhere(1, [4, 4, 3, 3, 4]);
  await at("gave way", /on this device|neste aparelho/);
  await tap(/^(Discard|Descartar)$/);

  const scoresOf = (day: number) => [3 + (day % 3), 4, 3, 2 + (day % 4), 4];
  // These three days only fill the charts, so the phone is not woken for them.
  for (const day of [2, 3, 4]) {
    club.server.setClock(`${addDays(MONDAY, day)}T08:10:00Z`);
    await saveElsewhere(day, scoresOf(day));
  }
  for (const day of [5, 6]) {
    await morningOf(day);
    const scores = scoresOf(day);
    // Two saves that know nothing of each other: first the phone's is the newer, then the other.
    // A reply during the jump in time sets the phone's clock wrong, until the next one.
    const date = String(Number(addDays(MONDAY, day).slice(-2)));
    await phone.page.getByRole("banner").getByText(date).waitFor();
    await phone.goOffline();
    if (day === 5) await saveElsewhere(day, scores, { wantsToTalk: true, comment: "Exams" });
    await morningOf(day, "08:20");
    await checkIn(phone, [3, 3, 3, 3, 3]);
    await morningOf(day, "08:30");
    if (day === 6) await saveElsewhere(day, scores);
    await phone.goOnline();
    if (day === 5) await at("merged", /Also in your|Também no seu/);
    else await at("superseded", /Newer answers|mais novas/);
    await tap(/^OK$/);
  }
  await morningOf(7);
  const session = { date: addDays(MONDAY, 6), type: "match", plannedMinutes: 90 };
  await club.coach.ok("POST", "/sessions", { ...session, athleteIds: [club.athlete.id] });
  await phone.sees(/to rate|para avaliar/);
  if (await phone.text(/Unsent|não enviadas/).count()) throw new Error("An empty form was offered");
  await phone.goOffline();
  await phone.wake();
  await at("offline form", /Can't reach|Sem conexão/);
  await tap(/^(I feel ill|Estou doente)$/);
  await tap(/^(No|Não)$/);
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
