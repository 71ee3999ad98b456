/** Each tone is a strong colour and the tint behind it, at 4.5:1 or more. */
export const LIGHT = {
  header: "#1864ab",
  onHeader: "#ffffff",
  primary: "#1864ab",
  onPrimary: "#ffffff",
  background: "#f0f4f8",
  surface: "#ffffff",
  text: "#2e4d7b",
  muted: "#526785",
  outline: "#74839a",
  divider: "#d5dde8",
  backdrop: "rgba(9, 22, 40, 0.55)",
  tones: {
    info: { strong: "#1864ab", tint: "#e1eefb" },
    safe: { strong: "#1b6e35", tint: "#e3f5e8" },
    caution: { strong: "#7a5200", tint: "#fff3d1" },
    danger: { strong: "#b3261e", tint: "#fde9e7" },
  },
};

export const DARK = {
  header: "#16324f",
  onHeader: "#ffffff",
  primary: "#8fc1f7",
  onPrimary: "#082440",
  background: "#10151c",
  surface: "#1b232e",
  text: "#e6edf6",
  muted: "#a9b8cb",
  outline: "#7f8fa5",
  divider: "#333f4f",
  backdrop: "rgba(0, 0, 0, 0.7)",
  tones: {
    info: { strong: "#8fc1f7", tint: "#172d45" },
    safe: { strong: "#86dba0", tint: "#16301f" },
    caution: { strong: "#f5cf6b", tint: "#352b0f" },
    danger: { strong: "#ffaaa3", tint: "#421b19" },
  },
};
