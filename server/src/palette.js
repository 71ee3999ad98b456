/** The fills of emails and pages, by level of alarm. Each keeps 4.5:1 with its `ink`, light or dark. */
export const TONES = {
  info: { fill: "#1864ab", ink: "#fff" },
  safe: { fill: "#1e6f3a", ink: "#fff" },
  warning: { fill: "#ffd24d", ink: "#3b2a00" },
  emergency: { fill: "#b3261e", ink: "#fff" },
};
