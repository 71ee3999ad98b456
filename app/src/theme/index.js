import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { configureFonts } from "react-native-paper";
// Paper's Babel plugin does not know these two, and would bundle the whole library for them.
import { MD3DarkTheme } from "react-native-paper/lib/module/styles/themes/v3/DarkTheme";
import { MD3LightTheme } from "react-native-paper/lib/module/styles/themes/v3/LightTheme";

import { REGULAR, STRONG } from "~/theme/faces";
import { DARK, LIGHT } from "~/theme/palettes";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { md: 8, lg: 24, round: 999 };
export const TARGET = 48;
export const COLUMN = { width: "100%", maxWidth: 560, alignSelf: "center" };

export const TYPE = StyleSheet.create({
  display: { ...STRONG, fontSize: 34, lineHeight: 44 },
  title: { ...STRONG, fontSize: 24, lineHeight: 32 },
  heading: { ...STRONG, fontSize: 19, lineHeight: 26 },
  label: { ...STRONG, fontSize: 17, lineHeight: 24 },
  body: { ...REGULAR, fontSize: 17, lineHeight: 25 },
  caption: { ...REGULAR, fontSize: 15, lineHeight: 21 },
});

function themeOf({ tones, ...colors }, paper, navigation) {
  return {
    dark: paper.dark,
    colors,
    tones,
    paper: {
      ...paper,
      fonts: configureFonts({ config: REGULAR }),
      colors: {
        ...paper.colors,
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.surface,
        onSurface: colors.text,
        onSurfaceVariant: colors.muted,
        outline: colors.outline,
        outlineVariant: colors.divider,
        error: tones.danger.strong,
      },
    },
    navigation: {
      ...navigation,
      colors: {
        ...navigation.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
      },
    },
  };
}

const THEMES = {
  light: themeOf(LIGHT, MD3LightTheme, DefaultTheme),
  dark: themeOf(DARK, MD3DarkTheme, DarkTheme),
};

const ThemeContext = createContext(THEMES.light);

/** Watches the system's setting once, for the hundreds of texts and icons that follow it. */
export function ThemeProvider({ children }) {
  const theme = THEMES[useColorScheme() === "dark" ? "dark" : "light"];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** `{ dark, colors, tones }` */
export const useTheme = () => useContext(ThemeContext);

/** Makes a hook that gives the styles of the current theme. */
export function themedStyles(stylesOf) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(stylesOf(theme)));
    return sheets.get(theme);
  };
}

/** A tone's strong colour, or one of `colors` by name. */
export const colorOf = ({ colors, tones }, tone) => tones[tone]?.strong ?? colors[tone];

/** A style for each name that `colorOf` takes, with that colour for text. */
export const useInk = themedStyles((theme) =>
  Object.fromEntries(
    Object.keys({ ...theme.colors, ...theme.tones }).map((tone) => [
      tone,
      { color: colorOf(theme, tone) },
    ]),
  ),
);
