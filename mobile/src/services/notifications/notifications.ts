export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface Notice {
  /** A notice replaces any other with the same id. */
  id: string;
  /** Android lets the lifter silence each channel by itself. */
  channel: 'rest' | 'crew';
  title: string;
  body: string;
  /** The screen that a tap on it opens. */
  path?: string;
}

/** Notices appear only while the app is out of sight. In the foreground it speaks for itself. */
export interface LocalNotifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the phone's settings, where a refusal can be undone. */
  openSettings(): Promise<void>;
  /** Opens the setting that lets a notice come on the second. Null on phones that need none. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  schedule(notice: Notice, at: number): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Takes a notice back, whether it is still to come or already showing. */
  cancel(id: string): Promise<void>;
  onOpened(listener: (path: string) => void): () => void;
}
