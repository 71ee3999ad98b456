/** The `Mailer` of trial mode, the sandbox and tests: it keeps the latest messages in `messages`. */
export function createListMailer(clock, { keep = Infinity } = {}) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push({ ...message, sentAt: clock.now() });
      if (messages.length > keep) messages.shift();
    },
    verify: async () => {},
    close() {},
  };
}
