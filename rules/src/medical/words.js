/** The brief's wording. It is here and not with the app's or the server's, since both show it. */
export const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

const en = {
  labels: {
    name: "Name",
    age: "Age",
    address: "Home address",
    howToGetIn: "How to get in",
    allergies: "Allergies",
    conditions: "Current conditions",
    medications: "Medications",
    bloodType: "Blood type (self-reported)",
    implants: "Implants and devices",
    history: "Medical history",
    doctor: "Doctor",
    careWishes: "Where care wishes are kept",
    dependants: "Pets or dependants",
    reviewed: "Last reviewed",
  },
  noneKnown: "None known",
  notFilledIn: "Not filled in",
  unknownBloodType: "Unknown",
  severities: { severe: "severe", moderate: "moderate", mild: "mild" },
  rhesus: { "+": "positive", "-": "negative" },
  bloodGroup: (group, rhesus) => `${group} ${rhesus}`,
  date: (year, month, day) => `${day} ${MONTHS[month - 1]} ${year}`,
  born: (date) => `born ${date}`,
  years: (age) => `${age}`,
  outOfDate: "over six months ago, so it may have changed",
  aside: (text, note) => `${text} (${note})`,
  comma: ", ",
  semicolon: "; ",
  script: {
    opening: (name, age) =>
      `I need someone to check on ${name}${age === null ? "" : `, aged ${age}`}, who lives alone and is not answering.`,
    address: (address) => `The address is ${address}.`,
    howToGetIn: "I can tell you how to get in.",
    allergies: (names) => `They are allergic to: ${names}.`,
    noKnownAllergies: "They have no known allergies.",
    conditions: (names) => `Their conditions: ${names}.`,
    medications: "I have a list of their medications.",
    andMore: (names, count) => `${names}; and ${count} more that I can read out`,
  },
};

const zhHans = {
  labels: {
    name: "姓名",
    age: "年龄",
    address: "家庭住址",
    howToGetIn: "进门方法",
    allergies: "过敏史",
    conditions: "现有疾病",
    medications: "目前用药",
    bloodType: "血型（本人自述）",
    implants: "体内植入物",
    history: "既往病史",
    doctor: "医生",
    careWishes: "医疗意愿文件存放处",
    dependants: "需要照顾的家人或宠物",
    reviewed: "最近核对日期",
  },
  noneKnown: "据本人所知没有",
  notFilledIn: "未填写",
  unknownBloodType: "不详",
  severities: { severe: "严重", moderate: "中度", mild: "轻微" },
  rhesus: { "+": "Rh阳性", "-": "Rh阴性" },
  bloodGroup: (group, rhesus) => `${group}型，${rhesus}`,
  date: (year, month, day) => `${year}年${month}月${day}日`,
  born: (date) => `${date}出生`,
  years: (age) => `${age}岁`,
  outOfDate: "距今已超过半年，情况可能有变",
  aside: (text, note) => `${text}（${note}）`,
  comma: "，",
  semicolon: "；",
  script: {
    opening: (name, age) =>
      `${name}${age === null ? "" : `今年${age}岁，`}一个人住，现在联系不上，请派人上门看看。`,
    address: (address) => `地址是${address}。`,
    howToGetIn: "我可以告诉你们怎么进门。",
    allergies: (names) => `对${names}过敏。`,
    noKnownAllergies: "没有已知的过敏。",
    conditions: (names) => `目前患有：${names}。`,
    medications: "我这里有用药清单。",
    andMore: (names, count) => `${names}；另外还有${count}项，我可以念给你们`,
  },
};

export const MEDICAL_WORDS = { en, "zh-Hans": zhHans };
