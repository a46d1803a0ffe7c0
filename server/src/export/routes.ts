import { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import { exportFileName } from "@athlete-monitor/domain/exportFileName";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { stringify, type Options } from "csv-stringify/sync";
import { isStillMember } from "../access/caller";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { SHEETS } from "./sheets";
import { readWhose } from "./whose";
import { EXPORT_WORDS, type ExportWords } from "@athlete-monitor/domain/exportWords";

/** Without it Excel reads the file in the region's old code page. */
const BYTE_ORDER_MARK = "\uFEFF";

const forExcel = ({ delimiter, decimalMark }: ExportWords): Options => ({
  delimiter,
  record_delimiter: "windows",
  quote_record_delimiter: true,
  escape_formulas: true,
  cast: {
    number: (value) => String(value).replace(".", decimalMark),
    // This covers every separator, as an import may split on several. Options on each cell are slow.
    string: (value) => (/[,;\t]/.test(value) ? { value, quoted: true } : value),
  },
});

export const exportRoutes = ({ db, now }: RouteContext) =>
  ({
    exportCsv: async ({ caller: { signInId }, member: reader, query }, reply) => {
      const { kind, language, from, to } = query;
      const { id: teamId, timezone } = reader.team;
      const { columns, pages } = SHEETS[kind];
      const words = EXPORT_WORDS[language];
      const options = forExcel(words);
      const today = dateIn(timezone, now());
      const { athletes, name } = await readWhose(db, teamId, query);

      // An error here cuts the connection before the last chunk, so no client takes it for whole.
      const chunks = async function* () {
        yield BYTE_ORDER_MARK + stringify([columns.map((key) => words.headers[key])], options);
        for (const athlete of athletes) {
          for await (const rows of pages(db, athlete, words, { from, to, today, timezone })) {
            yield stringify(rows, options);
            // SQLite answers at once, so nothing else here gives other requests a turn.
            await nextTurn();
          }
          if (!(await isStillMember(db, signInId, reader, now()))) throw new Refusal("forbidden");
        }
      };

      return reply
        .type("text/csv; charset=utf-8")
        .header(
          "content-disposition",
          `attachment; filename="${exportFileName(query, name, today)}"`,
        )
        .send(Readable.from(chunks(), { objectMode: false }));
    },
  }) satisfies Routes;
