import { Linking } from "react-native";
import { create } from "zustand";

import { publicApi } from "~/network/api";
import { serverUrl } from "~/network/serverUrl";
import { readPreference, writePreference } from "~/storage/preferences";

/** In trial mode the server sends no email, which the user must know. */
export const useService = create(() => ({ trialMode: false }));

export async function refreshService() {
  useService.setState({ ...(await readPreference("service")) });
  const answer = await publicApi.get("/service").catch(() => null);
  if (!answer) return;
  const service = { trialMode: answer.trialMode };
  useService.setState(service);
  await writePreference("service", service);
}

export const openTrialInbox = () => Linking.openURL(`${serverUrl()}/inbox`);
