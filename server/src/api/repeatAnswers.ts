import { describeFlag } from "@athlete-monitor/domain/flags/chips";
import { isStaff } from "@athlete-monitor/domain/roles";
import type { Caller, TeamCaller } from "../access/caller";
import type { RepeatAnswers } from "../access/serveCalls";
import { addTokens } from "../access/signIns";
import { describeCaller } from "../auth/accountRoutes";
import type { Context } from "../context/context";
import { describeRequest } from "../deletion/routes";
import { findFlag } from "../flags/queries";
import { Refusal } from "../http/refusal";
import { answerAgain, previewUpload } from "../imports/readUpload";
import { keyOfAthletes, keyOfOwn } from "../load/ownSessionRoutes";
import { readOwnSession } from "../load/ownSessions";
import { describeLoad } from "../load/ratings";
import { readSession } from "../load/sessionQueries";
import { replaceCode } from "../magicLink/codes";
import { readCard } from "../monitoring/dashboard";
import { readNote } from "../monitoring/noteRoutes";
import { readGroup } from "../teams/groups";
import { findMissing } from "../week/remind";
import { readEntry } from "../wellness/storeCheckIn";

/** What the first try made has been deleted since, or is in a team that the caller has left. */
const gone = () => new Refusal("forbidden");

const membershipIn = ({ member }: Caller, teamId: string) => {
  if (member?.team.id !== teamId) throw gone();
  return member;
};

/** Each reads only what its caller may read at this moment. */
export const repeatAnswersOf = ({ db, transact, now, settings }: Context): RepeatAnswers => {
  const tokens = (_: unknown, signInId: string) =>
    transact((trx) => addTokens(trx, signInId, now()));
  const card = ({ member, params }: { member: TeamCaller; params: { id: string } }) =>
    readCard(db, member.team, params.id, now());
  const session = ({ member }: { member: TeamCaller }, id: string) =>
    readSession(db, member.team.id, id);

  return {
    signUp: tokens,
    logIn: tokens,
    redeemLink: tokens,
    refresh: "runAgain",
    previewInvite: "runAgain",
    changeName: ({ caller }) => describeCaller(db, caller),
    createSignInCode: ({ member, params }, expiresAt) =>
      transact((trx) => replaceCode(trx, member.userId, params.userId, expiresAt)),

    createTeam: async ({ caller }, teamId) => membershipIn(caller, teamId).team,
    joinTeam: async ({ caller }, teamId) => membershipIn(caller, teamId),
    changeTeam: async ({ caller, params }) => membershipIn(caller, params.id).team,
    createInvite: async ({ member, body }, code) => {
      const { expiresAt } = await db
        .selectFrom("invites")
        .select("expiresAt")
        .where((eb) => eb.and({ code, teamId: member.team.id }))
        .executeTakeFirstOrThrow(gone);
      return { ...body, code, expiresAt: new Date(expiresAt).toISOString() };
    },
    createGroup: ({ member }, id) => readGroup(db, member.team.id, id),
    changeGroup: ({ member, params }) => readGroup(db, member.team.id, params.id),

    saveCheckIn: async ({ member: { team, userId }, params }) => {
      const entry = await readEntry(db, { teamId: team.id, athleteId: userId, date: params.date });
      if (!entry) throw gone();
      return { applied: false, entry };
    },
    markCard: card,
    undoMark: card,
    markTalked: card,
    undoTalked: card,
    setStatus: card,
    removeAbsence: card,
    acknowledgeFlag: async ({ member, params }) =>
      describeFlag(await findFlag(db, member.team.id, params.id)),
    remind: async ({ member, query }) =>
      (await findMissing(db, settings, member.team, now(), query.group)).counts,
    addNote: ({ member }, id) => readNote(db, member.team.id, id),

    createSession: session,
    correctSession: session,
    changeSession: session,
    saveRating: async ({ member: { team, role, userId }, params: { id } }) => {
      const load = await db
        .selectFrom("sessionLoads")
        .selectAll()
        .where((eb) =>
          eb.and({ id, teamId: team.id, ...(!isStaff(role) && { athleteId: userId }) }),
        )
        .executeTakeFirstOrThrow(gone);
      return { applied: false, sessionLoad: describeLoad(load) };
    },
    saveOwnSession: async ({ member, params }) => ({
      applied: false,
      session: await readOwnSession(db, keyOfOwn(member, params)),
    }),
    correctAthleteSession: async ({ member, params }) => {
      const session = await readOwnSession(db, keyOfAthletes(member, params));
      if (!session) throw gone();
      return session;
    },

    askForInsight: ({ member }, id) =>
      db
        .selectFrom("insights")
        .select(["id", "status"])
        .where((eb) => eb.and({ id, teamId: member.team.id }))
        .executeTakeFirstOrThrow(gone),
    inspectImport: "runAgain",
    importHistory: ({ member, body }, id) =>
      body.dryRun
        ? previewUpload(db, member.team, body, now())
        : answerAgain(db, member.team, id, body),
    requestDeletion: async (_, id) =>
      describeRequest(
        await db
          .selectFrom("deletionRequests")
          .select(["id", "scope", "status", "createdAt"])
          .where("id", "=", id)
          .executeTakeFirstOrThrow(gone),
      ),
  };
};
