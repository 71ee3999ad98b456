import { spawn } from "node:child_process";
import { once } from "node:events";
import { constants } from "node:os";

const children = new Set();
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];
let stopSignal = null;

/** A failure whose message says all that the user needs, so that no stack is printed. */
export class CommandError extends Error {
  constructor(message, exitCode = 1) {
    super(message);
    this.exitCode = exitCode;
  }
}

const exitCodeOf = (signal) => 128 + constants.signals[signal];

export function throwIfStopped() {
  if (stopSignal) throw new CommandError("Stopped.", exitCodeOf(stopSignal));
}

/** Runs a program to its end. Its output is shown, or with `capture` returned. */
export async function run(command, args, { capture = false, ...options } = {}) {
  throwIfStopped();
  const stdio = capture ? ["ignore", "pipe", "pipe"] : "inherit";
  const child = spawn(command, args, { stdio, ...options });
  const chunks = [];
  child.stdout?.on("data", (chunk) => chunks.push(chunk));
  child.stderr?.on("data", (chunk) => chunks.push(chunk));
  children.add(child);
  try {
    const [code, signal] = await once(child, "close");
    return { code: code ?? exitCodeOf(signal), output: Buffer.concat(chunks).toString() };
  } finally {
    children.delete(child);
  }
}

/** As `run`, but throws `failure`, after any captured output, unless the program succeeds. */
export async function runOrFail(failure, command, args, options) {
  const { code, output } = await run(command, args, options);
  throwIfStopped();
  if (code !== 0) throw new CommandError(output + failure, code);
  return output;
}

function passOn(signal) {
  stopSignal = signal;
  for (const child of children) child.kill(signal);
}

/**
 * Runs the body of a command, whose result is the exit code, and says whether it succeeded.
 * Meanwhile a signal is passed on to the running programs, so that none outlives the command.
 */
export async function main(body) {
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  try {
    process.exitCode = (await body()) ?? 0;
    throwIfStopped();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exitCode = error.exitCode;
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  }
  return process.exitCode === 0;
}
