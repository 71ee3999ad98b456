export const greeting = (name) => `${name}，您好：`;
export const link = (label) => `${label}：`;
export const unverifiedSubject = (subject) => `【未经验证的发件人】${subject}`;
export const unverifiedSender = "这封邮件来自未经验证的发件人。";
export const answerInvitation = "前往确认或拒绝";
export const whyContact = (who) => `您收到这封邮件，是因为${who}把您设为了联系人。`;
export const checkInButton = "打开报平安页面";
export const checkInHow = "请在应用里或下面的页面上点“我很平安”。用任何设备都能打开，不用登录。";

export const code = {
  subject: (digits) => `${digits} 是您的独居守护验证码`,
  title: "您的登录验证码",
  how: "请在10分钟内输入，不要告诉任何人。",
  notYou: "如果不是您本人操作，忽略这封邮件即可。",
};

export const nudge = {
  title: "您还好吗？请报个平安",
};

export const contactsAlerted = {
  warning: "已向您的紧急联系人发出预警，请报个平安",
  emergency: "已按紧急情况通知您的联系人，请尽快报平安",
  nobody: "您没有按时报平安，目前也没有人可以通知",
  told: (names) => `一直没有您的消息，我们正在发邮件通知${names}。您一报平安，我们会马上转告。`,
  toldNobody: "一直没有您的消息，也没有可以通知的联系人。请先报平安，再到应用里添加紧急联系人。",
  afterOutage: "我们的服务中断过一段时间，可能没有收到您报的平安，非常抱歉。",
  needHelp: "如果您需要帮助，请立即拨打急救电话。",
};

export const alert = {
  repeatSubject: (subject) => `${subject}（仍无消息）`,
  repeat: "到现在仍然没有消息，所以再次通知您。",
  nowEmergency: "现在已转为紧急情况。",
  openPage: "打开警报页面",
  pageHelp: "请在警报页面上点“我来处理”，好让其他联系人知道。链接7天内有效，请勿转发。",
  howToGetIn: "进门方法请在警报页面查看。",
  memos: (name, count) => `${name}给您留了${count}条备忘录，请在警报页面查看。`,
};

export const handling = {
  title: (handler, name) => `${handler}正在联系${name}`,
  stillOpen: (handler, name) =>
    `${name}还没有报平安，警报尚未解除。如果您能帮上忙，请与${handler}联系。警报解除后，我们会再通知您。`,
};

export const resolved = {
  label: "警报解除",
  over: "警报已解除，谢谢您的关心。",
};

export const test = {
  label: "测试",
  title: (name) => `${name}正在测试通知能否送达`,
  onlyATest: (name) => `这只是${name}发起的一次测试，不是真正的警报。`,
  real: "真正的警报也会从这个地址发出，到时请您先打电话，再上门查看，必要时拨打急救电话。",
  spam: "如果这封邮件进了垃圾箱，请标记为“不是垃圾邮件”，并把我们加入通讯录。",
};

export const ended = {
  title: (name) => `对${name}的守护已终止`,
  what: (who) => `${who}的账号在警报解除前被删除了。这是最后一封邮件，之前的链接均已失效。`,
  unknown: (name) => `我们无法确定${name}是否平安。如果您还没有联系上，请继续联系。`,
};

export const contactConfirmed = {
  title: (name) => `${name}已成为您的紧急联系人`,
  what: (who) => `${who}已经确认。如果您长时间没有报平安，我们会发邮件通知对方。`,
  wrongAddress:
    "请核对一下邮箱地址。紧急情况下，您共享的信息会发到这个邮箱；如果地址有误，请在应用里修改或删除这位联系人。",
};

export const contactDeclined = {
  title: (name) => `${name}没有接受您的紧急联系人邀请`,
  what: (who) => `${who}拒绝了邀请。即使您没有报平安，我们也不会通知对方。`,
  next: "请打开应用看看，确保至少有一位已确认的紧急联系人。",
};

export const timersRestarted = {
  title: "请报个平安，并检查一下您的设置",
  what: "我们的服务刚从备份中恢复，您最近的报平安记录和修改可能已经丢失，非常抱歉。为避免误报，我们已为您重新计时。",
  next: "请打开应用点“我很平安”，再检查一下紧急联系人、检测时长、暂停守护、医疗信息和备忘录。",
};
