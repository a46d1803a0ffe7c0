import { useEffect, useEffectEvent } from "react";
import type * as Native from "./printing";

const element = <Tag extends keyof HTMLElementTagNameMap>(tag: Tag, content: (Node | string)[]) => {
  const made = document.createElement(tag);
  made.append(...content);
  return made;
};

const drawCell = (tag: "th" | "td", { text, span = 1, shade, startsSet }: Native.PrintedCell) => {
  const cell = element(tag, [element("bdi", [text])]);
  cell.colSpan = span;
  if (shade) cell.classList.add(shade);
  if (startsSet) cell.classList.add("startsSet");
  return cell;
};

const drawTable = ({ title, lines, head, rows }: Native.Printout) => {
  const top = element("td", [element("h1", [title]), ...lines.map((line) => element("p", [line]))]);
  top.colSpan = rows[0]?.length ?? 1;
  const drawRow = (cells: Native.PrintedCell[], isHead: boolean) =>
    element(
      "tr",
      cells.map((cell, index) => drawCell(isHead || index === 0 ? "th" : "td", cell)),
    );
  const table = element("table", [
    element("thead", [element("tr", [top]), ...head.map((cells) => drawRow(cells, true))]),
    element(
      "tbody",
      rows.map((cells) => drawRow(cells, false)),
    ),
  ]);
  table.className = "printout";
  return table;
};

export const startPrinting: typeof Native.startPrinting = () => print();

// A list draws only the rows in sight, so paper gets a table of its own, styled by web/print.css.
export const usePrintout: typeof Native.usePrintout = (build) => {
  const draw = useEffectEvent(() => (build ? drawTable(build()) : undefined));
  const isOffered = build !== null;
  useEffect(() => {
    if (!isOffered) return;
    let table: HTMLElement | undefined;
    // It stays after "afterprint", which a phone's browser may send before it has read the page.
    const prepare = () => {
      table?.remove();
      table = draw();
      if (table) document.body.append(table);
    };
    addEventListener("beforeprint", prepare);
    return () => {
      removeEventListener("beforeprint", prepare);
      table?.remove();
    };
  }, [isOffered]);
};
