import assert from "node:assert/strict";
import { AxeBuilder } from "@axe-core/playwright";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Fails with each WCAG 2.2 AA violation that axe finds in the page as it is now. */
export async function assertAccessible(page, label = page.url()) {
  // The legacy mode differs only for cross-origin frames, and saves opening a page for each scan.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_22_AA)
    .setLegacyMode()
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  assert.equal(found.length, 0, `${label} is not accessible:\n\n${found.join("\n\n")}`);
}
