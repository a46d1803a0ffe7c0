import axe from "axe-core";
import type { Page } from "playwright-core";

// Describing the thousands of nodes that pass, and sending them here, would be most of the work.
const RUN = `axe.run({ resultTypes: ["violations"] }).then(({ violations }) => ({ violations }))`;

/** Everything axe-core objects to on the screen, best practices included, as readable lines. */
export const accessFaults = async (page: Page): Promise<string[]> => {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<Pick<axe.AxeResults, "violations">>(RUN);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
  );
};
