import type { PushSource } from './push';

/** With no push vendor, messages ride our own socket, so a closed app hears nothing until it is opened. */
export const socketPush: PushSource = ({ events, notifications, foreground, wants }) => ({
  async register() {
    if ((await notifications.permission()) === 'unasked') await notifications.requestPermission();
  },
  onMessage: (listener) =>
    events.on('push:message', (message) => {
      if (!wants(message)) return;
      if (foreground.current()) return listener(message);
      const { title, body, path } = message;
      void notifications.show({ id: path, channel: 'crew', title, body, path });
    }),
});
