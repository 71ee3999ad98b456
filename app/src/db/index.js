import { openFile, removeFile } from "~/db/file";
import { migrate } from "~/db/migrations";
import { Failure } from "~/lib/failure";
import { withLock } from "~/lib/lock";
import { databaseKeyOf, removeKeysOf } from "~/storage/accountKeys";
import { databaseName } from "~/storage/keys";

const queriesOn = (sqlite) => ({
  all: (sql, params = []) => sqlite.getAllAsync(sql, params),
  first: (sql, params = []) => sqlite.getFirstAsync(sql, params),
  run: (sql, params = []) => sqlite.runAsync(sql, params),
  exec: (script) => sqlite.execAsync(script),
});

// There is one connection, on which overlapping transactions would undo each other, so all work
// takes turns.
function takingTurns(name, file) {
  let closed = false;

  const inTurn = (work) =>
    withLock(name, async () => {
      if (closed) throw new Failure("accountClosed");
      return work({ ...queriesOn(await file.connect()), ...file.attachments });
    });

  /** `work(tx)` must use `tx` alone, and never wait for the network: a tap may be next in line. */
  const transaction = (work) =>
    inTurn(async (tx) => {
      await tx.exec("BEGIN IMMEDIATE");
      let result;
      try {
        result = await work(tx);
        await tx.exec("COMMIT");
      } catch (error) {
        // After some errors, such as a full disk, SQLite has rolled back already and refuses this.
        await Promise.allSettled([tx.exec("ROLLBACK")]);
        throw error;
      }
      await file.save();
      return result;
    });

  return {
    all: (sql, params) => inTurn((tx) => tx.all(sql, params)),
    first: (sql, params) => inTurn((tx) => tx.first(sql, params)),
    /** A large value, as given to `tx.writeAttachment(id, bytes)`. Null bytes remove it. */
    readAttachment: (id) => inTurn((tx) => tx.readAttachment(id)),
    run: (sql, params) => transaction((tx) => tx.run(sql, params)),
    transaction,
    close: () =>
      withLock(name, () => {
        closed = true;
        return file.close();
      }),
  };
}

/**
 * Opens an account's encrypted database. `keyWasLost` says that an earlier one could never be read
 * again, as on a phone restored without its keystore, and has been replaced by an empty one.
 */
export async function openDatabase(userId) {
  const name = databaseName(userId);
  const key = await databaseKeyOf(userId);
  const { file, keyWasLost } = await withLock(name, async () => {
    const existing = await openFile(name, key);
    if (existing) return { file: existing, keyWasLost: false };
    await removeFile(name);
    return { file: await openFile(name, key), keyWasLost: true };
  });
  const db = takingTurns(name, file);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return { db, keyWasLost };
}

/** The database must be closed. */
export async function eraseDatabase(userId) {
  const name = databaseName(userId);
  await withLock(name, () => removeFile(name));
  await removeKeysOf(userId);
}
