import { RADIUS } from "~/theme";

/** The small signs on a day, which the legend and the day's list repeat. */
export const SIGNS = {
  warning: { name: "alert", tone: "caution" },
  emergency: { name: "alert-octagon", tone: "danger" },
  paused: { name: "pause", tone: "info" },
  unsynced: { name: "cloud-upload", tone: "safe" },
  skipped: { name: "airplane", tone: "muted" },
};

const round = { borderRadius: RADIUS.round };

/** A day's shape, by its state. Each can be told from the others without colour. */
export const shapesOf = ({ colors, tones }) => ({
  checkedIn: { ...round, backgroundColor: tones.safe.strong },
  unsynced: {
    ...round,
    backgroundColor: tones.safe.tint,
    borderColor: tones.safe.strong,
    borderWidth: 2,
  },
  missed: { ...round, borderColor: colors.outline, borderWidth: 2, borderStyle: "dashed" },
  paused: { borderRadius: RADIUS.md, backgroundColor: tones.info.tint },
  today: { ...round, borderColor: colors.primary, borderWidth: 3 },
});
