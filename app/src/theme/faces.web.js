// A browser falls back on a serif face for Chinese unless it is told otherwise.
const FALLBACK = '"PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", sans-serif';

export const REGULAR = { fontFamily: `OpenSans_400Regular, ${FALLBACK}` };

// The weight is for the fallback: Open Sans is strong already, and must not be thickened again.
export const STRONG = {
  fontFamily: `OpenSans_600SemiBold, ${FALLBACK}`,
  fontWeight: "600",
  fontSynthesis: "none",
};
