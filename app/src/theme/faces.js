export const REGULAR = { fontFamily: "OpenSans_400Regular" };
export const STRONG = { fontFamily: "OpenSans_600SemiBold" };
