/**
 * `alarms` and `warnings` are silent, because the Sounder plays for them. The phone itself sounds
 * the others, of which `stopped` is for when the app is not running to play anything.
 */
export type Channel = 'alarms' | 'warnings' | 'stopped' | 'messages' | 'reminders';

export interface Words {
  title: string;
  body: string;
}

/** What a notification says shows on a locked phone: never a resident's name or typed text. */
export interface Notice extends Words {
  /** A notice takes the place of any other with its id. */
  id: string;
  channel: Channel;
  color?: string;
}

export interface Press {
  noticeId: string;
  action: 'open' | 'hush';
}

/** The phone's local notifications. Calls take effect in the order that they were made. */
export interface Notifier {
  show(notice: Notice): Promise<void>;
  /** Leaves a notice with the system, which shows it even if the app has been killed. */
  showLater(notice: Notice, delayMs: number): Promise<void>;
  /** Removes a notice, shown or still to come. */
  remove(id: string): Promise<void>;
  removeAllBut(id: string): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that stops it. */
  onPress(handler: (press: Press) => void): () => void;
  isAlarmChannelOff(): Promise<boolean>;
  openAlarmChannelSettings(): Promise<void>;
  openSettings(): Promise<void>;
}
