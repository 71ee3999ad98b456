import enCalendar from "./en/calendar.json";
import enCommon from "./en/common.json";
import enContacts from "./en/contacts.json";
import enHandsFree from "./en/handsFree.json";
import enHome from "./en/home.json";
import enMedical from "./en/medical.json";
import enMemos from "./en/memos.json";
import enReminders from "./en/reminders.json";
import enSettings from "./en/settings.json";
import enSetup from "./en/setup.json";
import zhCalendar from "./zh-Hans/calendar.json";
import zhCommon from "./zh-Hans/common.json";
import zhContacts from "./zh-Hans/contacts.json";
import zhHandsFree from "./zh-Hans/handsFree.json";
import zhHome from "./zh-Hans/home.json";
import zhMedical from "./zh-Hans/medical.json";
import zhMemos from "./zh-Hans/memos.json";
import zhReminders from "./zh-Hans/reminders.json";
import zhSettings from "./zh-Hans/settings.json";
import zhSetup from "./zh-Hans/setup.json";

export default {
  en: {
    calendar: enCalendar,
    common: enCommon,
    contacts: enContacts,
    handsFree: enHandsFree,
    home: enHome,
    medical: enMedical,
    memos: enMemos,
    reminders: enReminders,
    settings: enSettings,
    setup: enSetup,
  },
  "zh-Hans": {
    calendar: zhCalendar,
    common: zhCommon,
    contacts: zhContacts,
    handsFree: zhHandsFree,
    home: zhHome,
    medical: zhMedical,
    memos: zhMemos,
    reminders: zhReminders,
    settings: zhSettings,
    setup: zhSetup,
  },
};
