import { createStackNavigator } from "@react-navigation/stack";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import Header from "~/components/Header";
import CrashGuard from "~/layout/CrashGuard";
import Tabs from "~/navigation/Tabs";
import AlertHistory from "~/scenes/AlertHistory";
import Code from "~/scenes/Code";
import Contact from "~/scenes/Contact";
import Contacts from "~/scenes/Contacts";
import handsFreeScreens from "~/scenes/HandsFree/screens";
import medicalScreens from "~/scenes/Medical/screens";
import memoScreens from "~/scenes/Memos/screens";
import settingsScreens from "~/scenes/Settings/screens";
import Setup from "~/scenes/Setup";
import Starting from "~/scenes/Starting";
import Welcome from "~/scenes/Welcome";
import LanguageButton from "~/scenes/Welcome/LanguageButton";

const Stack = createStackNavigator();

const OWN_HEADER = { title: "common.appName", headerShown: false };

/**
 * A screen is `{ name, getComponent, title }`, with `title` a locale key, and any other stack
 * options. Behind `getComponent`, its code is not loaded until it is opened.
 */
const SCREENS = {
  starting: [{ name: "Starting", getComponent: () => Starting, title: "common.appName" }],
  signedOut: [
    {
      name: "Welcome",
      getComponent: () => Welcome,
      title: "common.appName",
      headerRight: () => <LanguageButton />,
    },
    { name: "Code", getComponent: () => Code, title: "setup.code.title" },
  ],
  setup: [{ name: "Setup", getComponent: () => Setup, ...OWN_HEADER }],
  ready: [
    { name: "Tabs", getComponent: () => Tabs, ...OWN_HEADER },
    { name: "Contacts", getComponent: () => Contacts, title: "contacts.title" },
    { name: "NewContact", getComponent: () => Contact, title: "contacts.add" },
    { name: "Contact", getComponent: () => Contact, title: "contacts.edit" },
    { name: "AlertHistory", getComponent: () => AlertHistory, title: "contacts.history.title" },
    ...settingsScreens,
    ...medicalScreens,
    ...memoScreens,
    ...handsFreeScreens,
  ],
};

const header = ({ options, back, navigation }) => (
  <Header
    title={options.title}
    onBack={back && (() => navigation.goBack())}
    right={options.headerRight?.()}
  />
);

export default function RootStack({ stage }) {
  const { t } = useTranslation();
  const still = useReducedMotion();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      screenOptions={{
        header,
        headerMode: "screen",
        cardStyle: { flex: 1 },
        ...(still && { animation: "none" }),
      }}
    >
      {SCREENS[stage].map(({ name, getComponent, title, ...options }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ title: t(title), ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}
