// On iOS a Modal, a picker and a share sheet are view controllers, each presented on the one below.
// Dismissing one takes all that are above it along, and their owners are never told.
import { Platform } from 'react-native';

export interface ViewController {
  isClosing: boolean;
}

/** Nobody picks a file in less time than a sheet needs to slide away. */
const PICKING_MS = 600;

let modals: ViewController[] = [];
let isWaitingForLostPicker = false;

export function resetViewControllers(): void {
  modals = [];
  isWaitingForLostPicker = false;
}

/** Null if it is refused, because `parent` still presents another. With no parent, the app's own. */
export function presentModal(parent: ViewController | null): ViewController | null {
  if ((modals.at(-1) ?? null) !== parent) return null;
  const modal = { isClosing: false };
  modals.push(modal);
  return modal;
}

/** UIKit finishes on a later turn of its run loop, even without an animation. */
export function dismissModal(modal: ViewController, onDismissed: () => void): void {
  modal.isClosing = true;
  setTimeout(() => {
    modals = modals.filter((other) => other !== modal);
    onDismissed();
  }, 20);
}

/**
 * Shows a picker or a share sheet, whose answer `show` gives. One that goes down with a Modal never
 * answers, and since its module still waits for it, later ones are refused until the app restarts.
 */
export async function present<Result>(show: () => Promise<Result>): Promise<Result> {
  if (Platform.OS !== 'ios') return show();
  if (isWaitingForLostPicker) throw new Error('Different document picking in progress');
  const below = modals.at(-1);
  if (!below) return show();
  await new Promise((resolve) => setTimeout(resolve, PICKING_MS));
  if (!below.isClosing) return show();
  isWaitingForLostPicker = true;
  return new Promise(() => undefined);
}
