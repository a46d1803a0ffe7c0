// An invite in the phone app, which learns its server from the link.
import { inviteLink, phoneAppLink } from "@athlete-monitor/domain/links";
import { USUAL_WEEK } from "@athlete-monitor/domain/teamWeek";
import { ATHLETE, NOTHING_STORED, SERVER, TOKENS, launch } from "./launch";

const AT = "2026-03-09T07:00:00Z";
const CODE = "ACE347";
const team = { ...ATHLETE.team, ...USUAL_WEEK, weeks: [], breaks: [], contact: null };
const linkTo = (serverUrl: string) => phoneAppLink({ kind: "invite", secret: CODE, serverUrl });

const clubRoutes = () => ({
  "POST /join/preview": () => ({ team, role: "athlete" }),
  "POST /auth/signup": jest.fn(() => ({ ...TOKENS, user: ATHLETE.user })),
  "GET /me": () => ({ ...ATHLETE, team, dataDeletedAt: null, teamErasedAt: null }),
});

test("a pasted invite joins with no server typed", async () => {
  const routes = clubRoutes();
  const { screen, fire } = await launch(AT, { stored: NOTHING_STORED, routes });
  await fire.press(await screen.findByRole("button", { name: "Paste a link or code" }));
  await fire.changeText(screen.getByLabelText("Link or code"), inviteLink(SERVER, CODE));
  await fire.press(screen.getByRole("button", { name: "Continue" }));
  expect(await screen.findByText(team.name)).toBeOnTheScreen();
  expect(screen.getByText(`On the server ${SERVER}`)).toBeOnTheScreen();

  await fire.changeText(screen.getByLabelText("Your name"), "Athlete 01");
  await fire.changeText(screen.getByLabelText("E-mail"), "Athlete01@müller.test");
  await fire.changeText(screen.getByLabelText("Password"), "a long test password");
  await fire.press(screen.getByRole("button", { name: "Join" }));
  expect(await screen.findByText("How did you sleep?")).toBeOnTheScreen();
  expect(routes["POST /auth/signup"].mock.calls.map(([body]) => body)).toMatchObject([
    { code: CODE, email: "athlete01@xn--mller-kva.test" },
  ]);
});

test("a bare code asks for the server", async () => {
  const { screen, fire } = await launch(AT, { stored: NOTHING_STORED, routes: clubRoutes() });
  await fire.press(await screen.findByRole("button", { name: "Paste a link or code" }));
  await fire.changeText(screen.getByLabelText("Link or code"), CODE);
  await fire.press(screen.getByRole("button", { name: "Continue" }));
  expect(await screen.findByText("Fill this in")).toBeOnTheScreen();
  await fire.changeText(screen.getByLabelText("Server address"), "monitor.example.test");
  await fire.press(screen.getByRole("button", { name: "Continue" }));
  expect(await screen.findByText(team.name)).toBeOnTheScreen();
});

test.each([
  ["https://other.example.test", "This invite is for another server"],
  ["http://other.example.test", "This invite cannot be used"],
])("while someone is signed in, an invite to %s sends it nothing", async (other, title) => {
  const { screen } = await launch(AT, { link: linkTo(other) });
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(fetch.mock.calls.filter(([url]) => !url.startsWith(`${SERVER}/`))).toEqual([]);
});
