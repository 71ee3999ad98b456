/** Facts about the database as a whole. The first value recorded under a name stays. */

export const recordFact = (db, name, value) =>
  db
    .insertInto("facts")
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const readFact = async (db, name) =>
  (await db.selectFrom("facts").select("value").where("name", "=", name).executeTakeFirst())?.value;

export const forgetFact = (db, name) => db.deleteFrom("facts").where("name", "=", name).execute();
