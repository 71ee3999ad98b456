/** Opens and closes the account, and with it every store that holds its data. */
import { jwtDecode } from "jwt-decode";

import { eraseDatabase, openDatabase } from "~/db";
import { currentLanguage, loadLanguage } from "~/i18n";
import { loadClock } from "~/lib/clock";
import { withLock } from "~/lib/lock";
import { logUnexpected } from "~/lib/logger";
import { tellOtherTabs } from "~/lib/otherTabs";
import { removeSharedCopies } from "~/lib/saveFile";
import { createApi, publicApi } from "~/network/api";
import { clearNotifications } from "~/notifications/clear";
import { SECRET_KEYS } from "~/storage/keys";
import { readSecret, removeSecret, writeSecret } from "~/storage/secrets";
import { unloadAlerts } from "~/stores/alerts";
import { loadCalendar, unloadCalendar } from "~/stores/calendar";
import { loadContacts, unloadContacts } from "~/stores/contacts";
import { askedForDeletion, noteDeletionAsked } from "~/stores/deletion";
import { cancelQuestion } from "~/stores/feedback";
import { loadMedical, unloadMedical } from "~/stores/medical";
import { loadMemos, unloadMemos } from "~/stores/memos";
import { loadNotices, noteLostKey, unloadNotices } from "~/stores/notices";
import { currentAccount, useSession } from "~/stores/session";
import { sync } from "~/stores/sync";
import { loadTaps, sendTaps, unloadTaps } from "~/stores/taps";
import { loadUser, refreshUser, unloadUser } from "~/stores/user";

const LOADERS = [
  loadUser,
  loadTaps,
  loadContacts,
  loadNotices,
  loadMedical,
  loadMemos,
  loadCalendar,
];
const UNLOADERS = [
  unloadUser,
  unloadTaps,
  unloadContacts,
  unloadNotices,
  unloadAlerts,
  unloadMedical,
  unloadMemos,
  unloadCalendar,
  cancelQuestion,
];

let requests = null;
// While we end the session ourselves, the 401s that follow from it are expected.
let leaving = false;

const inTurn = (work) => withLock("session", work);

// One store that can't load must not keep the user from checking in.
const loadStores = (account) =>
  Promise.all(LOADERS.map((load) => load(account).catch((error) => logUnexpected(error, "load"))));

async function open(token) {
  const id = jwtDecode(token).sub;
  const { db, keyWasLost } = await openDatabase(id);
  requests = new AbortController();
  const { signal } = requests;
  const api = createApi({
    signal,
    getToken: () => useSession.getState().token,
    onUnauthorized: (failure) => leaving || endRefusedSession(account, failure),
  });
  const account = { id, db, api, signal };
  if (keyWasLost) await noteLostKey(account);
  useSession.setState({ account, token });
  await loadStores(account);
  useSession.setState({ status: "open", error: null, notice: null });
}

async function close(next) {
  const { account } = useSession.getState();
  useSession.setState({ ...next, account: null, token: null });
  if (!account) return;
  requests.abort();
  await account.db.close();
  UNLOADERS.forEach((unload) => unload());
}

function fail(error) {
  logUnexpected(error, "account");
  useSession.setState({ status: "unavailable", error });
}

async function openStored() {
  try {
    const [token] = await Promise.all([readSecret(SECRET_KEYS.token), loadClock(), loadLanguage()]);
    if (token) await open(token);
    else useSession.setState({ status: "signedOut" });
  } catch (error) {
    fail(error);
  }
}

/** Opens the stored account if it is not open yet, and resolves with the session's status. */
export async function openAccount() {
  if (useSession.getState().status !== "open") {
    await inTurn(() => useSession.getState().account || openStored());
  }
  return useSession.getState().status;
}

/** Forgets what is in memory and leaves what is stored, as when the app is closed. */
export const closeAccount = () => inTurn(() => close({ status: "starting", notice: null }));

/** Reads the database again after another tab has written to it. */
export async function reloadAccount() {
  if (useSession.getState().status === "open") await loadStores(currentAccount());
}

const DELETED = { notice: "deleted", erase: true, byChoice: true };

/** `decide()` gives `{ notice, erase, byChoice }`, and is asked only if the account is still open. */
const endSession = (account, decide) =>
  inTurn(async () => {
    if (useSession.getState().account !== account) return;
    const { notice, erase, byChoice } = await decide();
    await close({ status: "starting" });
    // Someone who did not choose to leave must still be reminded, and so find out.
    if (byChoice) await clearNotifications();
    // The token goes last, so that an app killed in between comes back to finish a deletion.
    if (erase) await eraseDatabase(account.id);
    await removeSecret(SECRET_KEYS.token);
    useSession.setState({ status: "signedOut", notice });
    tellOtherTabs("session");
    if (byChoice) removeSharedCopies();
  }).catch(fail);

// A server restored from an older backup lacks the account too, and that must not cost any memo.
const endRefusedSession = (account, { code }) =>
  endSession(account, async () => {
    if (code !== "accountDeleted") return { notice: "expired" };
    return (await askedForDeletion(account)) ? DELETED : { notice: "gone" };
  });

export const requestCode = (email) =>
  publicApi.post("/auth/code", { email, locale: currentLanguage() }, { retries: 0 });

export async function signIn({ email, code }) {
  const { token } = await publicApi.post("/auth/verify", { email, code });
  await writeSecret(SECRET_KEYS.token, token);
  tellOtherTabs("session");
  await openAccount();
  sync();
}

async function leave(tellServer, how) {
  const account = currentAccount();
  leaving = true;
  try {
    await tellServer(account);
    await endSession(account, () => how);
  } catch (error) {
    if (error.status === 401) await endRefusedSession(account, error);
    throw error;
  } finally {
    leaving = false;
  }
}

/** Works offline too: the token is then forgotten without being revoked. */
export const signOut = ({ erase }) =>
  leave(
    async ({ api }) => {
      await sendTaps();
      await Promise.allSettled([api.delete("/auth/session")]);
    },
    { notice: "signedOut", erase, byChoice: true },
  );

export const signOutOtherDevices = () => currentAccount().api.delete("/auth/other-sessions");

/** Wipes nothing here unless the server has erased the account. */
export const deleteAccount = () =>
  leave(async (account) => {
    await noteDeletionAsked(account);
    await account.api.delete("/me").catch((error) => {
      if (error.code !== "accountDeleted") throw error;
    });
  }, DELETED).catch((error) => {
    // Only the answer may have been lost. This keeps asking until it knows.
    refreshUser();
    throw error;
  });
