import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Header from "~/components/Header";
import Icon from "~/components/Icon";
import Tappable from "~/components/Tappable";
import Text from "~/components/Text";
import CrashGuard from "~/layout/CrashGuard";
import useDrawnAhead from "~/navigation/useDrawnAhead";
import Calendar from "~/scenes/Calendar";
import TodayButton from "~/scenes/Calendar/TodayButton";
import Home from "~/scenes/Home";
import ContactsButton from "~/scenes/Home/ContactsButton";
import Info from "~/scenes/Info";
import Settings from "~/scenes/Settings";

const Tab = createBottomTabNavigator();

const TABS = [
  {
    id: "home",
    name: "Home",
    getComponent: () => Home,
    icon: "home",
    headerRight: () => <ContactsButton />,
  },
  {
    id: "calendar",
    name: "Calendar",
    getComponent: () => Calendar,
    icon: "calendar-check",
    headerRight: () => <TodayButton />,
  },
  { id: "info", name: "Info", getComponent: () => Info, icon: "clipboard-text" },
  { id: "settings", name: "Settings", getComponent: () => Settings, icon: "cog" },
];

// Settings, the last, is opened too seldom to be worth drawing ahead.
const DAILY_TABS = 3;

// Four labels share the screen's width, so they can grow only this far.
const LABEL_SCALE = 1.2;

// The library's own shows no press outside Android, and a tab's first opening takes a moment.
const tabBarButton = ({ role, onPress, style, testID, children, ...props }) => (
  <Tappable
    role={role}
    label={props["aria-label"]}
    aria-selected={props["aria-selected"]}
    accessibilityShowsLargeContentViewer={props.accessibilityShowsLargeContentViewer}
    accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
    onPress={onPress}
    style={style}
    testID={testID}
  >
    {children}
  </Tappable>
);

function optionsOf({ id, icon, headerRight }, t) {
  const label = t(`common.tabs.${id}`);
  const toneOf = (focused) => (focused ? "primary" : "muted");
  return {
    title: id === "home" ? t("common.appName") : label,
    headerRight,
    tabBarButtonTestID: `tab-${id}`,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={26} tone={toneOf(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text variant="caption" tone={toneOf(focused)} maxFontSizeMultiplier={LABEL_SCALE}>
        {label}
      </Text>
    ),
  };
}

export default function Tabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const drawn = useDrawnAhead(DAILY_TABS);
  const height = 42 + 22 * Math.min(fontScale, LABEL_SCALE) + bottom;
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      screenOptions={{
        header: ({ options }) => <Header title={options.title} right={options.headerRight?.()} />,
        tabBarButton,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height },
      }}
    >
      {TABS.map((tab, index) => (
        <Tab.Screen
          key={tab.id}
          name={tab.name}
          getComponent={tab.getComponent}
          options={{ ...optionsOf(tab, t), lazy: index >= drawn }}
        />
      ))}
    </Tab.Navigator>
  );
}
