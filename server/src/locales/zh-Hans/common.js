/** What emails and pages both say. */
const WEEKDAYS = "日一二三四五六";
const DAY_PARTS = [
  [6, "凌晨"],
  [9, "早上"],
  [12, "上午"],
  [13, "中午"],
  [18, "下午"],
  [24, "晚上"],
];

const partOfDay = (hour) => DAY_PARTS.find(([endHour]) => hour < endHour)[1];

export const product = "独居守护";
export const languageName = "简体中文";
export const notAnEmergencyService = "独居守护不是急救机构，无法派人救援。";
export const labelled = (label, value) => `${label}：${value}`;
export const withAddress = (name, email) => `${name}（${email}）`;
export const listed = (items) => items.join("、");

export const time = {
  minutes: (count) => `${count}分钟`,
  hours: (count) => `${count}小时`,
  days: (count) => `${count}天`,
  betweenUnits: "",
  justNow: "刚刚",
  inAMoment: "不到1分钟后",
  ago: (span) => `${span}前`,
  ahead: (span) => `${span}后`,
  clock: ({ year, month, day, weekday, hour, dial, zone }) =>
    `${zone} ${year ? `${year}年` : ""}${month}月${day}日 周${WEEKDAYS[weekday]} ${partOfDay(hour)}${dial}`,
  full: (clock, relative) => `${clock}（${relative}）`,
};

export const checkIn = {
  done: "已为您报平安。",
  button: "我很平安",
  last: (when) => `上次报平安：${when}。`,
  warningDue: (when) => `如果您没有报平安，我们将在${when}向您的紧急联系人发出预警。`,
};

export const invitation = {
  title: (name) => `${name}想请您做紧急联系人`,
  how: (who) =>
    `${who}一个人住，平时用“独居守护”定时报平安。一旦很久没有消息，我们就会发邮件通知紧急联系人。`,
  role: (name) =>
    `到时请您给${name}打个电话；没人接，就上门或托人去看看；还是联系不上，再拨打急救电话。您不用安装应用，也不用注册。`,
  untilAnswered:
    "确认之前，您可能会收到预警，但收不到紧急通知。如果您拒绝，我们会停止发信，对方30天内也不能再邀请您。",
};

export const alert = {
  warning: "预警",
  emergency: "紧急情况",
  silent: (name, span) => `${name}已有${span}没有报平安`,
  automatic: "这是系统自动发出的通知，有可能是误报，比如手机没电或一时忘了。还请您确认一下。",
  afterOutage: (name) => `我们的服务中断过一段时间，${name}可能报过平安，只是我们没有收到。`,
  whatToDo: "请您这样做",
  call: (name) => `给${name}打电话。`,
  visit: "如果没人接，请上门看看，或请邻居、物业去敲门。",
  ring: (name) => `仍然联系不上，请拨打${name}所在地的急救或报警电话（中国大陆为120、110）。`,
  fromAbroad:
    "如果您身在国外，急救短号打不到对方所在地。请托当地亲友代打，或查找当地警方的完整电话号码。",
  emergencyDue: (when) => `如果一直没有消息，将在${when}转为紧急情况。`,
  unverified: (who) =>
    `${who}把您设为了紧急联系人，但您还没有确认。只有确认过的联系人才会收到紧急通知。`,
  handledBy: (name, when) => `${name}已在${when}表示“我来处理”。`,
  medical: "医疗信息",
  medicalSource: (name) => `以下内容由${name}本人填写，我们未作核实。`,
  medicalUnavailable: "由于我们这边出了故障，医疗信息暂时无法读取。请不要等待，先去联系。",
};

export const ending = {
  checkIn: {
    title: (name) => `${name}已报平安`,
    what: (name, when) => `${name}在${when}点了“我很平安”。`,
  },
  pause: {
    title: (name) => `${name}已暂停守护`,
    what: (name, when) => `${name}于${when}在应用里暂停了守护。`,
  },
  late: (name) => `这次报平安距今已有一段时间。如果此后您还没有${name}的消息，请再打个电话确认。`,
  standDown: "如果您已经请邻居帮忙或拨打了急救电话，请告知他们一声。",
};
