import { statusOf } from "@living-alone/rules/memos/delivery";

import { useContacts } from "~/stores/contacts";

const WAITING = { tone: "caution", icon: "cloud-upload-outline" };
const WRONG = { tone: "danger", icon: "alert-octagon-outline" };

export const LOOKS = {
  private: { tone: "info", icon: "cellphone-lock" },
  willBeDelivered: { tone: "safe", icon: "flag-outline" },
  notUploaded: WAITING,
  changesNotUploaded: WAITING,
  stillOnServer: { tone: "caution", icon: "cloud-alert" },
  nobody: { tone: "caution", icon: "account-alert-outline" },
  withdrawn: { tone: "caution", icon: "flag-off-outline" },
  refused: WRONG,
  undeliverable: WRONG,
};

/** One of `LOOKS`, or null without a memo. */
export const useStatus = (memo) =>
  useContacts(({ contacts, known }) => (memo ? statusOf(memo, known ? contacts : null) : null));
