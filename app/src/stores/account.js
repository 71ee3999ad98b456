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
import { cancelQuestion } from "~/stores/feedback";
import { loadMedical, unloadMedical } from "~/stores/medical";
import { loadMemos, unloadMemos } from "~/stores/memos";
import { loadNotices, noteLostKey, unloadNotices } from "~/stores/notices";
import { currentAccount, useSession } from "~/stores/session";
import { sync } from "~/stores/sync";
import { loadTaps, sendTaps, unloadTaps } from "~/stores/taps";
import { loadUser, unloadUser } from "~/stores/user";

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
    onUnauthorized: () => leaving || endSession(account, { notice: "expired" }).catch(fail),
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

const endSession = (account, { notice = null, erase = false }) =>
  inTurn(async () => {
    if (useSession.getState().account !== account) return;
    await close({ status: "starting" });
    await removeSecret(SECRET_KEYS.token);
    if (erase) await eraseDatabase(account.id);
    useSession.setState({ status: "signedOut", notice });
    tellOtherTabs("session");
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
    await tellServer(account.api);
    await endSession(account, how).catch(fail);
    await clearNotifications();
    removeSharedCopies();
  } catch (error) {
    if (error.status === 401) await endSession(account, { notice: "expired" });
    throw error;
  } finally {
    leaving = false;
  }
}

/** Works offline too: the token is then forgotten without being revoked. */
export const signOut = ({ erase }) =>
  leave(
    async (api) => {
      await sendTaps();
      await Promise.allSettled([api.delete("/auth/session")]);
    },
    { notice: "signedOut", erase },
  );

export const signOutOtherDevices = () => currentAccount().api.delete("/auth/other-sessions");

/** Wipes nothing here unless the server has erased the account. */
export const deleteAccount = () =>
  leave((api) => api.delete("/me", { retries: 0 }), { notice: "deleted", erase: true });
