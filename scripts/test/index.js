import { availableParallelism } from "node:os";
import { installPackages } from "../lib/install.js";
import { CommandError, main, throwIfStopped } from "../lib/processes.js";
import { buildWebApp } from "../lib/webBuild.js";
import { startPostgres } from "../postgres.js";
import { suites } from "./suites.js";
import { adviceIfMissing, installPrograms } from "./systemPackages.js";

function chooseSuites(names) {
  const known = suites.map((suite) => suite.name);
  const unknown = names.filter((name) => !known.includes(name));
  if (unknown.length > 0) {
    throw new CommandError(`No suite is called ${unknown[0]}. There are: ${known.join(", ")}.`);
  }
  return suites.filter((suite) => names.length === 0 || names.includes(suite.name));
}

const sum = (results, key) => results.reduce((total, result) => total + (result[key] ?? 0), 0);

function describeCounts(results) {
  const [passed, failed, skipped] = ["passed", "failed", "skipped"].map((key) => sum(results, key));
  return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ""}`;
}

async function runJob(job, shared) {
  const started = Date.now();
  const outcome = await job.run(shared).catch((error) => ({ failed: 1, output: error.message }));
  throwIfStopped();
  const result = { ...job, ...outcome, seconds: Math.round((Date.now() - started) / 1000) };
  const mark = result.failed > 0 ? "FAIL" : "ok  ";
  console.log(`${mark} ${job.suite.padEnd(8)} ${job.label} (${result.seconds} s)`);
  return result;
}

/** Runs one job on each core until none is left. What they share is started once, when needed. */
async function runJobs(jobs) {
  let postgres, webBuild;
  const shared = {
    postgres: () => (postgres ??= startPostgres()),
    webBuild: () => (webBuild ??= buildWebApp({ quiet: true })),
  };
  const waiting = [...jobs];
  const results = [];
  async function work() {
    while (waiting.length > 0) results.push(await runJob(waiting.shift(), shared));
  }
  // Begun now, so that the browser's jobs don't hold their cores waiting. They report its failure.
  if (jobs.some((job) => job.suite === "browser")) shared.webBuild().catch(() => {});

  await Promise.allSettled(Array.from({ length: availableParallelism() }, work));
  await postgres?.then(
    (cluster) => cluster.stop(),
    () => {},
  );
  throwIfStopped();
  return results;
}

function report(chosen, results) {
  const failures = results.filter((result) => result.failed > 0 && result.output);
  for (const [output, alike] of groupByOutput(failures)) {
    const titles = alike.map(({ suite, label }) => `━━━ FAIL ${suite}: ${label}`);
    console.log(`\n${titles.join("\n")}\n\n${output.trim()}`);
  }
  console.log();
  for (const { name } of chosen) {
    const own = results.filter((result) => result.suite === name);
    const advice = own.find((result) => result.advice)?.advice;
    const summary = advice ? `NOT RUN. ${advice}` : describeCounts(own);
    console.log(`${name.padEnd(8)} | ${summary}`);
  }
  console.log(`\n${describeCounts(results)}`);
}

/** A broken web build fails every browser job with the same text, which is shown once. */
function groupByOutput(failures) {
  const groups = new Map();
  for (const failure of failures) {
    groups.set(failure.output, [...(groups.get(failure.output) ?? []), failure]);
  }
  return groups;
}

await main(async () => {
  const chosen = chooseSuites(process.argv.slice(2));
  await installPackages();
  await installPrograms([...new Set(chosen.flatMap((suite) => suite.needs ?? []))]);

  const jobs = [];
  const notRun = [];
  for (const { name, needs = [], jobs: listJobs } of chosen) {
    const advice = needs.map(adviceIfMissing).filter(Boolean).join(" ");
    const counts = process.env.CI === "true" ? { failed: 1 } : { skipped: 1 };
    if (advice) notRun.push({ suite: name, advice, ...counts });
    else jobs.push(...listJobs().map((job) => ({ ...job, suite: name })));
  }

  console.log(`Testing: ${chosen.map((suite) => suite.name).join(", ")}.`);
  const results = [...(await runJobs(jobs)), ...notRun];
  report(chosen, results);
  return sum(results, "failed") > 0 ? 1 : 0;
});
