// Each file in this folder has a `.web.ts` twin, which the bundler picks for browsers. Both are
// written against the types here.
import type { Alarm, Attachment, NewFile, Ports, Stop, TextEdit } from '@shn/core';
import type * as Transfer from '@shn/core/transfer';
import type { InputFile, Sink, Zips } from '@shn/core/transfer';

export type AppPorts = Ports & { fileAccess: FileAccess };
/** `onWaiting` is called while a browser's other tab keeps the database busy. */
export type OpenPorts = (onWaiting: () => void) => Promise<AppPorts>;

/** What surrounds the app: a phone's system, or a browser's page. */
export interface Host {
  /** The server that served the app, if one did. */
  ownServerUrl: string | null;
  /** False on a page served over plain HTTP, which browsers give no private storage. */
  isSecure: boolean;
  /** It points more finely than a finger, and cannot swipe. */
  hasMouse: boolean;
  /** Makes what the system draws, such as scroll bars, match the theme. */
  applyTheme(theme: { isDark: boolean; page: string; accent: string }): void;
  /**
   * Tells the system the app's language. A phone turns its layout round only as the app starts,
   * so with `mayRestart` it starts the app again if the direction has changed.
   */
  applyLanguage(language: { tag: string; isRtl: boolean; mayRestart: boolean }): void;
  /** Installs the app for offline use. */
  settleIn(): void;
  /** Calls `leave` when the app goes out of sight, after which it may be ended without notice. */
  onLeave(leave: () => void): Stop;
  onReturn(back: () => void): Stop;
  /** Hides the browser's own frame, until the returned function is called. */
  enterFullScreen(): Stop;
}

/** A browser may erase a site's data to make room, unless it has agreed to keep it. A phone never does. */
export interface Keeping {
  /** Shows the user nothing. */
  isAssured: () => Promise<boolean>;
  /** Where the browser leaves it to the user: shows its question, and resolves to the answer. */
  ask?: () => Promise<boolean>;
}

/** Makes a field of several lines as tall as its text, where the system does not. */
export type FitToText = (field: unknown) => void;

/** A browser's tabs, each of which runs the app. A phone has one, which is given time to save. */
export interface Tabs {
  /** Keeps this tab's unsaved edits synchronously, for when there is no time left to reach the database. */
  keepRescued(edits: TextEdit[]): void;
  /**
   * Hands `save` the edits of each tab that has closed, and forgets them once it has resolved.
   * Resolves when those that had closed already are done, to a function that stops the watch.
   */
  saveRescued(save: (edits: TextEdit[]) => Promise<void>): Promise<Stop>;
  /** Resolves once the other tabs that are open now have closed. */
  othersClosed(): Promise<void>;
}

/** Gives Back to `close` for now. The latest to ask goes first. */
export type InterceptBack = (close: () => void) => Stop;

/** Work that the system starts from time to time, even with the app closed. */
export interface BackgroundTask {
  /** Call as the bundle loads: when the system starts it, there may be no screen. */
  define(work: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface Received {
  title?: string;
  /** Words and links. */
  texts: string[];
  files: PickedFile[];
}

/** What another app has handed to this one through the share sheet. */
export interface ShareInbox {
  read(): Promise<Received>;
  clear(): Promise<void>;
}

/** Puts these, with their titles, on the menu of the app's icon. Each leads to `/new?kind=`. */
export type OfferShortcuts = (titles: Record<'note' | 'todo' | 'today', string>) => void;

type Shown = Pick<Attachment, 'filename' | 'mime'> & { localName: string };

/** Hands stored attachments to the things that show them. */
export interface FileAccess {
  /** For an image, sound or film in the editor's page. */
  url(file: Shown): Promise<string>;
  /** Opens it in another app, or lets the user save it. */
  open(file: Shown): Promise<void>;
}

/** Fit to be attached, and to be imported. */
export type PickedFile = NewFile &
  InputFile & {
    /** Removes any copy that was made to read it from. Call when done with it. */
    discard?: () => void;
  };

/** Each gives no files if the user cancels. A browser's one picker offers photos and camera itself. */
export interface Pickers {
  files: () => Promise<PickedFile[]>;
  /** Every file under a folder. */
  folder: () => Promise<PickedFile[]>;
  photos?: () => Promise<PickedFile[]>;
  camera?: () => Promise<PickedFile[] | 'denied'>;
  /** Hears of files and folders that are dropped anywhere but on the editor. */
  onDrop?: (listener: (files: PickedFile[]) => void) => Stop;
}

export type TransferTools = Pick<typeof Transfer, 'importNotes' | 'exportNotes'> & {
  zips: Zips;
  /** Hands the user the file that `write` makes. If that fails, they get nothing. */
  deliver<Result>(
    file: { name: string; mime: string },
    write: (sink: Sink) => Promise<Result>,
  ): Promise<Result>;
};

/** Loads the importers and exporters for one job, and clears up after it. */
export type WithTransferTools = <Result>(
  job: (tools: TransferTools) => Promise<Result>,
) => Promise<Result>;

/** Hands the user a text file: through the share sheet, or as a download. */
export type ShareText = (text: string, filename: string) => Promise<void>;

/** The system and the JavaScript engine, for a report. Never the device's name. */
export type DescribeSystem = () => string;

export type SavePdf = (html: string, title: string) => Promise<void>;

/** With `inexact` they are shown, but Android may hold each back for an hour. */
export type NotificationPermission = 'granted' | 'inexact' | 'unasked' | 'denied';

export interface NotificationListener {
  /** One has fired while the app is open. */
  onDue: (alarm: Omit<Alarm, 'at'>) => void;
  onOpen: (noteId: string) => void;
  onSnooze: (noteId: string) => void;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's question, unless it has been answered. */
  ask(): Promise<void>;
  /** Leads to the setting that ends `inexact`. Resolves when the user is back. */
  askForExactTimes?(): Promise<void>;
  /** Makes these the only ones that are waiting. */
  schedule(alarms: Alarm[], labels: { kind: string; snooze: string }): Promise<void>;
  listen(listener: NotificationListener): Stop;
}

export interface WebPush {
  /** The address at the browser maker's push service that reaches this browser. */
  subscribe(serverKey: string): Promise<string>;
  unsubscribe(): Promise<void>;
}

/** The phone's own fingerprint, face or passcode check. A browser has none. */
export interface DeviceLock {
  ask(reason: string): Promise<'passed' | 'refused' | 'not-set-up'>;
  hideFromSwitcher(): Stop;
}

/** Key combinations are spelled as in CodeMirror, such as `Mod-Shift-f`. */
export interface Keyboard {
  /** As this device's users write a combination. Null where the app cannot hear any. */
  spell: ((keys: string) => string) | null;
  /** `handle` says whether the combination was its own, which nothing else then gets. */
  listen(handle: (keys: string) => boolean): Stop;
}
