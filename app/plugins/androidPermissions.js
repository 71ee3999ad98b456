const android = (...names) => names.map((name) => `android.permission.${name}`);

const used = android(
  "ACCESS_NETWORK_STATE",
  "INTERNET",
  "NFC",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  // Without it a reminder may be an hour late. USE_EXACT_ALARM is for alarm clocks and calendars.
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WAKE_LOCK",
);

// The template or a library asks for each of these, for a feature that this app doesn't use.
const blocked = [
  ...android(
    "ACCESS_WIFI_STATE",
    "FOREGROUND_SERVICE",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "WRITE_EXTERNAL_STORAGE",
  ),
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.gms.permission.AD_ID",
  // Icon badges, on each maker's launcher.
  ...android("READ_APP_BADGE"),
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

module.exports = { used, blocked };
