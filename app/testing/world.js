/** A real sandbox server and a signed-in phone, for tests with or without screens. */
import path from "node:path";

import { peopleOf } from "../../server/testing/people";
import { startServer } from "../../server/testing/remote";
import { openLine } from "./line";
import { phone } from "./phone";

import { SECRET_KEYS } from "~/storage/keys";
import { closeAccount, openAccount } from "~/stores/account";
import { sync } from "~/stores/sync";

let accounts = 0;

async function signUp(server, { me, contacts = [{}], checkedIn = true } = {}) {
  accounts += 1;
  const settings = { windowHours: 24, timeZone: phone.timeZone, ...me };
  const user = await peopleOf(server).signUp(`mei${accounts}@example.com`, settings);
  user.contacts = [];
  for (const [index, fields] of contacts.entries()) {
    const email = `ann${accounts}-${index}@example.com`;
    user.contacts.push(await user.addContact({ name: "Ann", email, ...fields }));
  }
  if (checkedIn) await user.checkIn();
  return user;
}

/** Call it at the top of a test file. The server is shared by the file's tests; the phone is not. */
export function setUpWorld() {
  const world = {
    /**
     * A user of `peopleOf`, with their `contacts`: by default a 24 h window, one verified contact and
     * a check-in. The phone is not signed in to it.
     */
    signUp: (options) => signUp(world.server, options),

    /** The same, with the phone signed in to it, open and synced. */
    async signIn(options) {
      const user = await world.signUp(options);
      phone.secrets.set(SECRET_KEYS.token, user.token);
      await openAccount();
      await sync();
      return user;
    },

    /** Moves the server's clock. The app learns of it at its next sync. */
    advance: (span) => world.server.setClock({ advanceSeconds: span / 1000 }),

    mailTo: (address, kind) => peopleOf(world.server).mailTo(address, kind),

    /** Drops what the app has in memory, and opens the account again from the phone's storage. */
    async restart() {
      await closeAccount();
      return openAccount();
    },
  };

  beforeAll(async () => {
    world.server = await startServer("sandbox", { root: path.join(__dirname, "../..") });
  });
  beforeEach(async () => {
    // A jump makes the sandbox's clock stand still.
    await world.advance(1000);
    world.line = await openLine(world.server);
    process.env.EXPO_PUBLIC_API_URL = world.line.url;
  });
  afterEach(async () => {
    await closeAccount();
    world.line.close();
  });
  afterAll(() => world.server.stop());
  return world;
}
