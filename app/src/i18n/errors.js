import { SECOND } from "@living-alone/rules/time";

import { t } from "~/i18n";
import { formatDuration } from "~/i18n/format";

/** Words for what `check` or the server found wrong with a field. */
export const describeProblem = ({ reason, limit }) =>
  t([`common.problems.${reason}`, "common.problems.invalid"], {
    limit: typeof limit === "number" ? limit.toLocaleString("en") : limit,
  });

/** Words for anything that an action can reject with. */
export function describeError({ code, problems = {}, retryAfterSeconds }) {
  const [problem] = Object.values(problems);
  if (code === "invalid" && problem) return describeProblem(problem);
  const message = t([`common.errors.${code}`, "common.errors.unknown"]);
  if (!retryAfterSeconds) return message;
  const wait = formatDuration(Math.ceil(retryAfterSeconds / 60) * 60 * SECOND);
  return t("common.errors.withWait", { message, wait });
}
