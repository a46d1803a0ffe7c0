import type { CallName, ReadCallName } from "@athlete-monitor/domain/api/request";
import { inviteLink } from "@athlete-monitor/domain/links";
import type { Locator } from "playwright-core";
import type { startMailServer } from "../../server/test/support/mailServer";
import { PASSWORD } from "../../server/test/support/person";
import { answers, markCard, planSession } from "../../server/test/support/records";
import {
  checkbox,
  dialogButton,
  markButton,
  openAthlete,
  openMember,
  openSetting,
  radio,
  undoButton,
} from "../staff/screens";
import type { Phone } from "../support/phone";
import { MONDAY, type Club } from "../support/world";

type WriteName = Exclude<CallName, ReadCallName | "exportCsv" | "stream">;

/** A write that is one tap away. */
interface Ready {
  phone: Phone;
  button: Locator;
  /** What is on the screen once it reads as a success. */
  success: Locator;
}

export interface Way {
  prepare: (club: Club, mail: Awaited<ReturnType<typeof startMailServer>>) => Promise<Ready>;
  /** The screen cannot go on until `/me` has answered too. */
  needsMe?: boolean;
  /** The screen goes on without an answer, so there is nothing to tap again. */
  needsNoAnswer?: boolean;
}

const form = (phone: Phone) => phone.page.getByRole("slider").first();
/** Visible only while no dialog is open. */
const behindDialog = ({ page }: Phone, text: string | RegExp) =>
  page.locator("body:not(:has([role=dialog]))").getByText(text).filter({ visible: true }).first();

const fill = async (phone: Phone, fields: Record<string, string>) => {
  for (const [label, text] of Object.entries(fields)) await phone.field(label).fill(text);
};

const openSession = async (club: Club) => {
  await planSession(club.coach, MONDAY, club.athletes);
  const phone = await club.openPhone({ as: club.coach });
  await phone.tab("Sessions").click();
  await phone.button(/^Training/).click();
  return phone;
};

const openNotes = async (club: Club) => {
  const phone = await club.openPhone({ as: club.coach });
  await openAthlete(phone);
  await phone.tab("Notes").click();
  return phone;
};

const chooseForMember = async (club: Club, choice: string) => {
  const phone = await club.openPhone({ as: club.coach });
  await openMember(phone, "Athlete 01", choice);
  await phone.sees(/^Athlete 01 (will|loses)/);
  return { phone, button: dialogButton(phone, choice) };
};

const reportPain = (club: Club) =>
  club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(20, { painAreas: ["head"] }));

const askForDeletion = async (club: Club, { closeAccount }: { closeAccount: boolean }) => {
  const phone = await club.openPhone({ as: club.athlete });
  await openSetting(phone, "Request deletion of my data");
  if (closeAccount) await checkbox(phone, "Close my account too").click();
  const success = behindDialog(
    phone,
    closeAccount ? "your account closed" : "Deletion request received",
  );
  return { phone, button: dialogButton(phone, "Delete my data"), success };
};

/** For each write of the API: the ways to make it on a screen, or why no lost reply is tried here. */
export const WAYS: Record<WriteName, Way | Way[] | string> = {
  signUp: [
    {
      needsMe: true,
      prepare: async (club) => {
        const phone = await club.openPhone();
        await phone.tab("Create account").click();
        await fill(phone, {
          "E-mail": "newcomer@example.test",
          Password: PASSWORD,
          "Your name": "Newcomer",
        });
        return {
          phone,
          button: phone.button("Create account"),
          success: phone.text("Join a team"),
        };
      },
    },
    {
      needsMe: true,
      prepare: async (club) => {
        const { code } = await club.coach.ok("POST", "/invites", { role: "athlete" });
        const phone = await club.openPhone();
        phone.page = await phone.openTab(inviteLink("", code));
        await fill(phone, {
          "Your name": "Newcomer",
          "E-mail": "newcomer@example.test",
          Password: PASSWORD,
        });
        return {
          phone,
          button: phone.button("Join"),
          success: behindDialog(phone, "How did you sleep?"),
        };
      },
    },
  ],
  previewInvite: "It changes nothing, and is a POST only to keep the code out of logs",
  logIn: {
    needsMe: true,
    prepare: async (club) => {
      const phone = await club.openPhone();
      await fill(phone, { "E-mail": club.athlete.email, Password: PASSWORD });
      return { phone, button: phone.button("Sign in"), success: form(phone) };
    },
  },
  refresh:
    "A refresh token stays valid until its successor is used. The queue simulation loses these",
  logOut: {
    needsNoAnswer: true,
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.athlete });
      await phone.tab("Settings").click();
      return { phone, button: phone.button("Sign out"), success: phone.text("Daily check-ins") };
    },
  },
  endSignIn: "No tap makes it, and a second one changes nothing. signOut.test.ts loses its reply",
  sendLink: {
    prepare: async (club) => {
      const phone = await club.openPhone();
      await phone.button("Forgot your password?").click();
      await phone.button("E-mail me a sign-in link").waitFor();
      await fill(phone, { "E-mail": club.athlete.email });
      const button = phone.button("E-mail me a sign-in link");
      return { phone, button, success: phone.text("Check your e-mail") };
    },
  },
  redeemLink: {
    needsMe: true,
    prepare: async (club, mail) => {
      const { email } = club.athlete;
      await club.server.inject("POST", "/auth/magic-link", { body: { email } });
      const { pathname, hash } = new URL((await mail.waitForMail(email)).link);
      const phone = await club.openPhone();
      phone.page = await phone.openTab(pathname + hash);
      const success = phone.text("removed your old password");
      return { phone, button: phone.button("Sign in here"), success };
    },
  },
  changeName: {
    needsMe: true,
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.athlete });
      await openSetting(phone, /^Athlete 01/);
      await fill(phone, { Name: "Newcomer" });
      return {
        phone,
        button: dialogButton(phone, "Save"),
        success: behindDialog(phone, /^Newcomer$/),
      };
    },
  },
  changePassword: [
    {
      prepare: async (club) => {
        const { code } = await club.coach.ok("POST", `/members/${club.athlete.id}/sign-in-code`);
        const phone = await club.openPhone();
        phone.page = await phone.openTab(`/app/#sign-in=${code}`);
        await phone.button("Sign in here").click();
        await fill(phone, { "New password": "another long password" });
        return {
          phone,
          button: dialogButton(phone, "Save"),
          success: phone.text("Password changed"),
        };
      },
    },
    {
      prepare: async (club) => {
        const phone = await club.openPhone({ as: club.athlete });
        await openSetting(phone, "Change password");
        await fill(phone, {
          "Current password": PASSWORD,
          "New password": "another long password",
        });
        const success = behindDialog(phone, "Password changed");
        return { phone, button: dialogButton(phone, "Save"), success };
      },
    },
  ],

  createTeam: {
    needsMe: true,
    prepare: async (club) => {
      const phone = await club.openPhone({ as: await club.server.signUp() });
      await phone.tab("Create a team").click();
      await fill(phone, { "Team name": "Seniors", Sport: "Rugby" });
      return { phone, button: phone.button("Create team"), success: phone.tab("Dashboard") };
    },
  },
  changeTeam: {
    needsMe: true,
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      await openSetting(phone, /Reminder and cut-off/);
      await fill(phone, { Reminder: "07:15" });
      return { phone, button: dialogButton(phone, "Save"), success: behindDialog(phone, "07:15") };
    },
  },
  createInvite: {
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      await phone.button("Invite").click();
      return { phone, button: phone.button("Create code"), success: phone.text("Valid until") };
    },
  },
  joinTeam: {
    needsMe: true,
    prepare: async (club) => {
      const { code } = await club.coach.ok("POST", "/invites", { role: "athlete" });
      const phone = await club.openPhone({ as: await club.server.signUp() });
      await fill(phone, { "Invite code": code });
      return { phone, button: phone.button("Join"), success: form(phone) };
    },
  },
  changeRole: {
    prepare: async (club) => {
      const ready = await chooseForMember(club, "Make staff");
      return { ...ready, success: behindDialog(ready.phone, /^Staff$/) };
    },
  },
  removeMember: [
    {
      prepare: async (club) => {
        const ready = await chooseForMember(club, "Remove from team");
        return { ...ready, success: behindDialog(ready.phone, "No athletes yet") };
      },
    },
    {
      needsMe: true,
      prepare: async (club) => {
        const phone = await club.openPhone({ as: club.athlete });
        await openSetting(phone, "Leave team");
        return {
          phone,
          button: dialogButton(phone, "Leave team"),
          success: phone.text("Join a team"),
        };
      },
    },
  ],
  cancelInvite: {
    prepare: async (club) => {
      await club.coach.ok("POST", "/invites", { role: "athlete" });
      const phone = await club.openPhone({ as: club.coach });
      await phone.button("Invite").click();
      await phone.button(/^One athlete/).click();
      await phone.button("Cancel this code").click();
      const success = behindDialog(phone, "no longer works");
      return { phone, button: dialogButton(phone, "Cancel this code"), success };
    },
  },
  createSignInCode: {
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      await openMember(phone, "Athlete 01", "Sign-in code");
      const success = phone.page.getByTestId("sign-in-code");
      return { phone, button: dialogButton(phone, "Create sign-in code"), success };
    },
  },
  renameAthlete: {
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      await openMember(phone, "Athlete 01", "Rename");
      await fill(phone, { Name: "Athlete 99" });
      return {
        phone,
        button: dialogButton(phone, "Save"),
        success: behindDialog(phone, "Athlete 99"),
      };
    },
  },
  handOverTeam: {
    prepare: async (club) => {
      await club.server.join(club.coach, "Staff 01", "staff");
      const phone = await club.openPhone({ as: club.coach });
      await openMember(phone, "Staff 01", "Hand over the team");
      await phone.sees("becomes the owner");
      const success = behindDialog(phone, "You have handed");
      return { phone, button: dialogButton(phone, "Hand over the team"), success };
    },
  },

  saveCheckIn:
    "It is queued, with a writeId. network.test.ts and the queue simulation lose its replies",
  markCard: [
    {
      prepare: async (club) => {
        await reportPain(club);
        const phone = await club.openPhone({ as: club.coach });
        return { phone, button: markButton(phone), success: undoButton(phone) };
      },
    },
    {
      prepare: async (club) => {
        await reportPain(club);
        const phone = await club.openPhone({ as: club.coach });
        await phone.button("Reply").click();
        await fill(phone, { "Your reply": "See the physio" });
        const success = behindDialog(phone, "Coach replied · See the physio");
        return { phone, button: dialogButton(phone, "Send reply"), success };
      },
    },
  ],
  undoMark: {
    prepare: async (club) => {
      await reportPain(club);
      await markCard(club.coach, club.athlete);
      const phone = await club.openPhone({ as: club.coach });
      return { phone, button: undoButton(phone), success: markButton(phone) };
    },
  },
  setStatus: {
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      await phone.button("Status").click();
      await dialogButton(phone, "Out").click();
      const success = behindDialog(phone, /^Out$/);
      return { phone, button: dialogButton(phone, "Save status"), success };
    },
  },
  remind: {
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      return { phone, button: phone.button("Remind"), success: phone.text("no notifications") };
    },
  },
  acknowledgeFlag: "No screen makes it: the app marks whole cards",
  addNote: {
    prepare: async (club) => {
      const phone = await openNotes(club);
      await fill(phone, { "New note": "Bike only" });
      const cleared = phone.page.getByRole("main").filter({ hasText: /\D0\/\d+.*Bike only/ });
      return { phone, button: phone.button("Save note"), success: cleared };
    },
  },
  deleteNote: {
    prepare: async (club) => {
      await club.coach.ok("POST", `/athletes/${club.athlete.id}/notes`, { text: "Bike only" });
      const phone = await openNotes(club);
      await phone.button("Delete note").click();
      const success = behindDialog(phone, "No notes");
      return { phone, button: dialogButton(phone, "Delete note"), success };
    },
  },

  createSession: {
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      await phone.tab("Sessions").click();
      await phone.button("New session").click();
      await checkbox(phone, "Athlete 01").click();
      return { phone, button: phone.button("Save session"), success: phone.text("Not rated") };
    },
  },
  correctSession: "No screen makes it: the app sends only what has changed",
  changeSession: {
    prepare: async (club) => {
      const phone = await openSession(club);
      await phone.button("Correct session").click();
      await fill(phone, { "Planned minutes": "45" });
      return { phone, button: phone.button("Save session"), success: phone.text(/^45$/) };
    },
  },
  deleteSession: {
    prepare: async (club) => {
      const phone = await openSession(club);
      await phone.button("Delete session").click();
      const success = behindDialog(phone, "No sessions yet");
      return { phone, button: dialogButton(phone, "Delete session"), success };
    },
  },
  // Staff's. An athlete's is queued, as a check-in is.
  saveRating: {
    prepare: async (club) => {
      const phone = await openSession(club);
      await phone.button(/^Athlete 01/).click();
      await radio(phone, /^7/).click();
      const success = behindDialog(phone, "Load 630");
      return { phone, button: dialogButton(phone, "Save rating"), success };
    },
  },

  askForInsight: {
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      await phone.tab("Insights").click();
      return { phone, button: phone.button("Team summary"), success: phone.text("Advisory only") };
    },
  },

  requestDeletion: [
    { prepare: (club) => askForDeletion(club, { closeAccount: false }) },
    { prepare: (club) => askForDeletion(club, { closeAccount: true }) },
  ],
  deleteTeam: {
    needsMe: true,
    prepare: async (club) => {
      const phone = await club.openPhone({ as: club.coach });
      await openSetting(phone, "Delete team");
      await fill(phone, { "Team name": club.team.name });
      const success = behindDialog(phone, "Create a team");
      return { phone, button: dialogButton(phone, "Delete team"), success };
    },
  },
  registerDevice: "No tap makes it, and a second one replaces the first",
};
