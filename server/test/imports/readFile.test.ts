import { IMPORT_LIMITS } from "@athlete-monitor/domain/api/imports";
import { EXPORT_WORDS } from "@athlete-monitor/domain/exportWords";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { SHEETS } from "../../src/export/sheets";
import { inspectFile, readFile } from "../../src/imports/readFile";

const TODAY = "2025-06-01";
const ROSTER = [
  { athleteId: "joao", displayName: "João Silva" },
  { athleteId: "ana", displayName: "Ana" },
  { athleteId: "plus", displayName: "+Bia" },
  { athleteId: "aaaa-1", displayName: "Sam #AAAA" },
  { athleteId: "bbbb-2", displayName: "Sam #BBBB" },
];
const ANSWERS = "Date,Name,Sleep,Fatigue,Soreness,Stress,Mood";
const LOADS = "Date,Name,RPE,Minutes";

const file = (...lines) => Buffer.from(lines.join("\n"));
const read = (bytes, choices = {}) => readFile(bytes, choices, ROSTER, TODAY, "UTC");
const inspect = (bytes, choices = {}) => inspectFile(bytes, choices, ROSTER);
const reasons = ({ skipped }) => skipped.map(({ row, reason }) => `${row} ${reason}`);
const loadsOn = (...dates) => file(LOADS, ...dates.map((date) => `${date},Ana,5,60`));

describe("files as people save them", () => {
  const text = [
    "Carga, março",
    "",
    "Data;Atleta;PSE;Duração;Horas de sono",
    "13/03/25;João Silva;5,5;62,5;7,5",
    "",
    ...Array(8).fill("14/03/25;João Silva;2,4;1:30;8,5"),
  ].join("\r\n");

  it.each([
    ["UTF-8", Buffer.from(text)],
    ["Windows' code page", iconv.encode(text, "windows-1252")],
    ["UTF-16 with tabs", iconv.encode(text.replaceAll(";", "\t"), "utf16le", { addBOM: true })],
    ["old Mac line ends", Buffer.from(text.replaceAll("\n", ""))],
  ])("reads %s below a title, with decimal commas", (_, bytes) => {
    const { loads, skipped } = read(bytes);
    const session = { athleteId: "joao", type: "training" };
    expect(loads.slice(0, 2)).toEqual([
      { ...session, row: 4, date: "2025-03-13", rpe: 6, minutes: 63 },
      { ...session, row: 6, date: "2025-03-14", rpe: 2, minutes: 90 },
    ]);
    expect(skipped).toEqual([]);
  });

  it.each(["utf8", "windows-1252"])("reads one accent far down a file in %s", (encoding) => {
    const rows = [LOADS, ...Array(3000).fill("2025-03-01,Ana,5,60"), "2025-03-01,Zoë,5,60"];
    expect(inspect(iconv.encode(rows.join("\n"), encoding)).names[1].name).toBe("Zoë");
  });

  it.each(["en", "pt"])("reads both of our exports in %s with no choice", (language) => {
    const { headers, delimiter, types } = EXPORT_WORDS[language];
    const exported = (kind, ...rows) => {
      const lines = [headers, ...rows].map((row) =>
        SHEETS[kind].columns.map((key) => `"${row[key] ?? ""}"`).join(delimiter),
      );
      return Buffer.from(`\uFEFF${lines.join("\r\n")}\r\n`);
    };
    const date = "2025-03-01";
    const scores = { sleep: 1, fatigue: 2, soreness: 3, stress: 4, mood: 5 };
    const days = exported(
      "days",
      { date, athlete: "'+Bia", athleteId: "elsewhere", ...scores, sleepHours: "7:09" },
      { date, athlete: "Old name", athleteId: "ana", ...scores, comment: "a,\nb" },
      { date, athlete: "João Silva", athleteId: "joao", dailyLoad: 300 },
    );
    expect(read(days)).toEqual({
      checkIns: [
        { row: 2, date, athleteId: "plus", ...scores, sleepHours: 7.15 },
        { row: 3, date, athleteId: "ana", ...scores, sleepHours: null },
      ],
      loads: [],
      skipped: [{ row: 4, reason: "nothing" }],
    });
    const rated = { date, athleteId: "ana", rpe: 0, minutes: 50 };
    const sessions = exported("sessions", { ...rated, type: types.rehab, plannedMinutes: 90 });
    expect(read(sessions).loads).toEqual([{ ...rated, row: 2, type: "rehab" }]);
    const files = [days, sessions, loadsOn(date)];
    expect(files.map((bytes) => inspect(bytes).isOwnExport)).toEqual([true, true, false]);
  });
});

describe("rows", () => {
  it("gives every row a record or a reason", () => {
    const result = read(
      file(
        `${ANSWERS},RPE,time`,
        "2025-03-01,Ana,1,2,3,4,5,NA,0",
        "2025-03-02,Ana,,,,,,4.5,60",
        "2025-03-03,Ana,1,2,,4,5,,60",
        "2025-03-04,Ana,1,22,3,4,5,5,",
        "2025-03-05,Ana,1,2,3,4,5,5,1.234",
        "2025-03-06,Ana,0,0,0,0,0,0,0",
        "2025-03-07,Ana,1,2,3,4,5,5,5,60",
        "2025-02-30,Ana,1,2,3,4,5,5,60",
        `${TODAY},Ana,1,2,3,4,5,5,60`,
        "2025-03-08,Nobody,1,2,3,4,5,5,60",
        "Total,,9,40,20,30,40,50,400",
      ),
      { reversed: ["sleep", "stress"] },
    );
    expect(result.checkIns).toMatchObject([
      { row: 2, sleep: 5, fatigue: 2, stress: 2 },
      { row: 6 },
    ]);
    expect(result.loads).toMatchObject([{ row: 3, rpe: 5, minutes: 60 }]);
    // prettier-ignore
    expect(reasons(result)).toEqual([
      "4 missingAnswer", "4 noEffort", "5 badValue", "5 noMinutes", "6 badValue", "7 nothing",
      "8 extraCells", "9 badDate", "10 notBeforeToday", "11 unknownAthlete", "12 noName",
    ]);
  });

  it("keeps a day's later check-in, by its timestamp or else its place", () => {
    const result = read(
      file(
        ANSWERS.replace("Date", "Timestamp"),
        "3/13/2025 1:00:00 PM,Ana,1,1,1,1,1",
        "3/13/2025 7:00:00 AM,Ana,2,2,2,2,2",
        "3/14/2025,Ana,3,3,3,3,3",
        "3/14/2025,Ana,4,4,4,4,4",
      ),
    );
    expect(result.checkIns.map(({ mood }) => mood)).toEqual([1, 4]);
    expect(reasons(result)).toEqual(["3 laterRow", "4 laterRow"]);
  });

  it("reads 7.45 hours as a decimal in a column that a program worked out", () => {
    const rows = ["2025-03-01,Ana,3,3,3,3,3,7.45", "2025-03-02,Ana,3,3,3,3,3,6.83"];
    expect(read(file(`${ANSWERS},Sleep hours`, ...rows)).checkIns[0].sleepHours).toBe(7.45);
  });
});

describe("names", () => {
  const names = ["JOAO  SILVA", "Silva, João", "Sam", "Sam #BBBB", "plus", "constructor"];
  const bytes = file(LOADS, ...names.map((name) => `2025-03-01,"${name}",5,60`));

  it("offers a near match, and assumes neither it nor a namesake", () => {
    // prettier-ignore
    expect(inspect(bytes).names.map(({ athleteId, suggestedId }) => [athleteId, suggestedId])).toEqual([
      ["joao", null], [null, "joao"], [null, null], ["bbbb-2", null], ["plus", null], [null, null],
    ]);
  });

  it("follows the coach's choices, within the roster", () => {
    const result = read(bytes, { athletes: { Sam: "aaaa-1", plus: null, "Silva, João": "other" } });
    expect(result.loads.map(({ athleteId }) => athleteId)).toEqual(["joao", "aaaa-1", "bbbb-2"]);
    expect(reasons(result)).toEqual(["3 unknownAthlete", "6 leftOut", "7 unknownAthlete"]);
  });

  it("keeps apart two people whom the file gives one name", () => {
    const two = file(`${LOADS},Player ID`, "2025-03-01,Ana,5,60,7", "2025-03-01,Ana,5,60,9");
    expect(inspect(two).names).toMatchObject([
      { name: "Ana (7)", athleteId: null },
      { name: "Ana (9)", athleteId: null },
    ]);
  });
});

describe("what is never guessed", () => {
  const answers = (...rows) => file(ANSWERS, ...rows.map((row) => `2025-03-01,Ana,${row}`));
  const row = "2025-03-01,Ana,5,60";

  it("asks for the order of day and month only if the whole file leaves it open", () => {
    const open = loadsOn("01/01/25", "02/03/25");
    expect(inspect(open).ambiguousDate).toBe("02/03/25");
    expect(() => read(open)).toThrow(expect.objectContaining({ field: "dateOrder" }));
    expect(read(open, { dateOrder: "mdy" }).loads[1].date).toBe("2025-02-03");
    expect(read(loadsOn("02/03/25", "02/13/25")).loads[0].date).toBe("2025-02-03");
  });

  it("lets the coach choose between columns with one header or none", () => {
    const bytes = file("Date,,RPE,RPE,Minutes", "2025-03-01,Ana,3,8,60");
    expect(inspect(bytes).problem.fields).toEqual(["athlete", "rpe"]);
    expect(read(bytes, { columns: { athlete: "#2", rpe: "RPE #4" } }).loads[0].rpe).toBe(8);
  });

  // prettier-ignore
  it.each([
    ["workbook", Buffer.from("PK\x03\x04sheet"), "file"],
    ["notText", Buffer.from("%PDF-1.7"), "file"],
    ["empty", file(""), "file"],
    ["empty", file(LOADS), "file"],
    ["unreadable", file(LOADS, '2025-03-01,"Ana,5,60', row), "file"],
    ["unreadable", file(`${LOADS},Note`, `${row},"sore`, `${row},`, `${row},6"`), "file"],
    ["twoTables", file(LOADS, row, "Date,Name,Minutes,RPE,Type", "2025-03-02,Ana,10,5,gym"), "file"],
    ["columnPerAthlete", file("Date,Ana,João Silva", "2025-03-01,4,5"), "file"],
    ["columnPerAthlete", file("Name,01/03,02/03", "Ana,4,5"), "file"],
    ["otherScale", answers("3,6,4,4,5", "3,4,7,4,5"), "file"],
    ["otherScale", answers("0,1,2,3,4", "1,0,2,3,4"), "file"],
    ["otherScale", file(`${ANSWERS} (1-10)`, "2025-03-01,Ana,3,3,3,3,3"), "file"],
    ["otherScale", file(LOADS, "2025-03-01,Ana,13,60", "2025-03-01,Ana,17,60"), "file"],
    ["otherUnit", file(LOADS, "2025-03-01,Ana,5,1.5", "2025-03-01,Ana,5,2"), "columns"],
    ["missingColumn", file("Date,Name,RPE,Time", "2025-03-01,Ana,5,9:30"), "columns"],
    ["missingColumn", file(`${LOADS},Mood`, `${row},3`), "columns"],
    ["unknownHeader", file(LOADS, row), "columns", { columns: { rpe: "Effort" } }],
    ["sameColumn", file(LOADS, row), "columns", { columns: { rpe: "RPE", minutes: "RPE" } }],
    ["unclearDates", loadsOn("13/03/25", "14/03/25", "03/15/25", "03/16/25"), "file"],
    ["unclearDates", loadsOn("25-03-01", "25-03-02", "25-03-03"), "file"],
    ["unclearDates", loadsOn("45717"), "file"],
    ["dateOrder", loadsOn("02/03/25", "13/03/25"), "dateOrder", { dateOrder: "mdy" }],
  ])("refuses as %s (case %#)", (kind, bytes, field, choices = {}) => {
    expect(inspect(bytes, choices).problem?.kind).toBe(kind);
    const refusal = expect.objectContaining({ code: "import_unclear", field });
    expect(() => read(bytes, choices)).toThrow(refusal);
  });

  it("refuses a file past either limit", () => {
    const tooMany = Buffer.from(LOADS + `\n${row}`.repeat(IMPORT_LIMITS.rows + 1));
    for (const bytes of [Buffer.alloc(IMPORT_LIMITS.bytes + 1, "a"), tooMany]) {
      expect(() => read(bytes)).toThrow(expect.objectContaining({ statusCode: 413 }));
    }
  });
});
