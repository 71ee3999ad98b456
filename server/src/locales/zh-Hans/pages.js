export const confirm = "我愿意做紧急联系人";
export const decline = "拒绝，不再接收邮件";
export const ifWorried =
  "如果您担心某位亲友，请直接打电话；联系不上，请拨打对方所在地的急救或报警电话。";

export const invite = {
  verified: {
    title: (name) => `您已成为${name}的紧急联系人`,
    what: "谢谢您。现在不需要再做什么，可以关闭本页了。",
  },
  declined: {
    title: (name) => `您已拒绝做${name}的紧急联系人`,
    what: "我们会告知对方并停止发信，对方30天内也不能再邀请您。",
  },
  changeOfMind: "改变主意了？",
};

export const alert = {
  callButton: (phone) => `拨打 ${phone}`,
  handleTitle: "告诉其他联系人",
  handle: "我来处理",
  handleTells: "点了之后，我们会告知其他联系人。本人报平安后，警报才会解除。",
  handleStopsRepeats:
    "点了之后，我们会告知其他联系人，并停止重复发信。本人报平安后，警报才会解除。",
  handledByMeTitle: "您正在处理",
  handledByMe: (when) => `您已在${when}表示会处理。警报解除后，我们会发邮件通知您。`,
  handlersTitle: "还有谁在处理",
  unverifiedTitle: "您愿意做紧急联系人吗？",
  newerEmailTitle: "请打开最新的邮件",
  newerEmail:
    "这个链接来自预警邮件，不显示私密内容。如有留给您的医疗信息或备忘录，请通过标有“紧急情况”的那封邮件里的链接查看。",
  scriptTitle: "打急救电话时，可以这样说",
  scriptLastHeard: (relative) => `最后一次报平安是在${relative}。`,
  printHint: "可以打印本页交给急救人员，备忘录不会印出。",
  asOf: (clock) => `信息截至${clock}。`,
  phone: "电话",
  memos: (count) => `留给您的${count}条备忘录`,
  unreadableMemo: "这条备忘录已损坏，无法打开。",
};

export const alertEnded = {
  label: "本次警报已解除",
  when: (when) => `警报已于${when}解除。`,
  nothingPrivate: "本页不再显示医疗信息和备忘录。",
  anotherTitle: (name) => `${name}有新的警报尚未解除`,
  another: (name) => `请马上给${name}打电话，并打开我们最新一封邮件里的链接。`,
};

export const expired = {
  title: "链接已过期",
  why: "为保护隐私，链接只在7天内有效。",
  instead:
    "请使用我们最新一封邮件里的链接。如果这是一份邀请，可以请邀请人重新发送；如果要报平安，请打开应用。",
  stillOpen: "紧急情况尚未解除。我们可以把新链接发到您原来的邮箱。",
  renew: "给我发送新链接",
  renewedTitle: "新链接正在发送",
  renewed: "请查看收件箱，也请留意垃圾邮件。",
  wait: (span) => `我们不久前已给您发过新链接，请查看收件箱和垃圾邮件，或在${span}后再试。`,
};

export const notFound = {
  title: "这个链接打不开",
  why: "链接可能已失效，或者不完整。请试试我们最新一封邮件里的链接。",
};

export const error = {
  title: "抱歉，我们这边出了故障",
  retry: "请过一分钟再试。如果您刚才在报平安，这一次可能没有成功。",
};

export const checkIn = {
  ready: (name) => `${name}，您还好吗？`,
  willTell: "如果已经通知了您的紧急联系人，我们会马上转告他们您已报平安。",
  doneTitle: "已报平安",
  next: (when) => `下次请在${when}之前报平安。`,
  close: "现在可以关闭本页了。",
  usedTitle: "这个链接已失效",
  used: "邮件发出后，您已经报过平安。如果现在要报平安，请打开应用，或使用我们最新一封邮件里的链接。",
};

export const tag = {
  ready: "点一下按钮，报个平安",
};

export const inbox = {
  title: "试用收件箱",
  about: "邮件不会真的发出。本该发给任何人的邮件，都在这里。",
  empty: "还没有邮件。请先在应用里获取验证码，再刷新本页。",
  refresh: "刷新",
  openApp: "打开应用",
  back: "全部邮件",
  to: (address) => `发给 ${address}`,
  plainText: "纯文本版本",
  clock: "服务器时间",
  next: "跳到下一步",
  nextHelp: "直接跳到下一次提醒、预警或紧急情况。",
  advance: (span) => `+${span}`,
};
