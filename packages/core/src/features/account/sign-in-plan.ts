import type { Keyring } from '@shn/protocol';
import { CoreError } from '../../model';
import { ALL_ITEMS, sql, type Store } from '../../store';
import { listShelves, onShelf } from '../../store/shelves';
import type { Owner } from '../../trust';
import type { Destination, Kinship } from './destination';
import { describeNotesInUse, type NoteSet } from './ownership';

export type NotesChoice = 'add' | 'set-aside' | 'remove';

export interface OtherAccountQuestion {
  /** Null for notes of no account, which are in the way of notes that come back from being set aside. */
  owner: Owner | null;
  noteCount: number;
  /** False if they could not be sealed, or the account has notes of its own set aside here. */
  canAdd: boolean;
}

/** How a caller answers what signing in may ask. A missing answer is a no, and nothing changes. */
export interface SignInAnswers {
  /** `remove` asks no server first, so the caller must have warned. */
  otherAccount?: (question: OtherAccountQuestion) => Promise<NotesChoice | undefined>;
  /** Whether the account may be encrypted, on all its devices, under this device's master password. */
  encryptAccount?: (question: { hasNotes: boolean }) => Promise<boolean>;
}

export interface SignInPlan {
  /** What becomes of the notes in use. Those that `stay` are the account's already. */
  notes: NotesChoice | 'stay';
  /** The account's own notes, which were set aside and now come back. */
  shelfId: number | undefined;
  /** The account's keyring, if encrypted notes are added to it and it is encrypted too. */
  keyring: Keyring | undefined;
  /** The account has taken the place of the one that its notes were last synced with. */
  isSuccessor?: boolean;
}

/** Asks whatever must be asked. Throws `other-account` or `would-encrypt-account` on a no. */
export async function planSignIn(
  store: Store,
  destination: Destination,
  answers: SignInAnswers,
): Promise<SignInPlan> {
  const inUse = await store.read(describeNotesInUse);
  const kinship = await destination.kinshipWith(inUse, ALL_ITEMS);
  if (kinship !== 'other') {
    await agreeOnEncryption(destination, inUse, kinship, answers);
    return {
      notes: 'stay',
      shelfId: undefined,
      keyring: undefined,
      isSuccessor: kinship === 'successor',
    };
  }

  const shelf = await findShelf(store, destination);
  const notes = await chooseFate(inUse, !!shelf, answers);
  if (shelf) await agreeOnEncryption(destination, shelf.label, shelf.kinship, answers);
  if (notes !== 'add' || inUse.encryption === 'off')
    return {
      notes,
      shelfId: shelf?.id,
      keyring: undefined,
      isSuccessor: shelf?.kinship === 'successor',
    };

  await agreeOnEncryption(destination, inUse, kinship, answers);
  const { keyring } = await destination.firstPage();
  return { notes, shelfId: undefined, keyring: keyring?.isOn ? keyring : undefined };
}

async function findShelf(store: Store, destination: Destination) {
  for (const shelf of await store.read(listShelves<NoteSet>)) {
    const kinship = await destination.kinshipWith(
      shelf.label,
      sql`(SELECT id FROM ${onShelf(shelf.id, 'items')})`,
    );
    if (kinship !== 'other') return { ...shelf, kinship };
  }
  return undefined;
}

async function chooseFate(
  { owner, noteCount, isEmpty, encryption }: NoteSet,
  hasShelf: boolean,
  { otherAccount }: SignInAnswers,
): Promise<NotesChoice> {
  if (!owner && !hasShelf) return 'add';
  if (isEmpty) return 'remove';
  const canAdd = !hasShelf && encryption !== 'keyless';
  const choice = await otherAccount?.({ owner, noteCount, canAdd });
  if (!choice) throw new CoreError('other-account', { detail: owner?.email });
  if (choice === 'add' && !canAdd) throw new CoreError(hasShelf ? 'notes-set-aside' : 'locked');
  return choice;
}

async function agreeOnEncryption(
  destination: Destination,
  { owner, encryption }: NoteSet,
  kinship: Kinship,
  { encryptAccount }: SignInAnswers,
): Promise<void> {
  const bringsKey = encryption === 'new' || (encryption === 'on' && kinship !== 'same');
  if (!bringsKey) return;
  const { keyring, items } = await destination.firstPage();
  const hasNotes = items.length > 0;
  const isSomeoneElsesKey = !!owner && kinship === 'other';
  if (keyring?.isOn || !(hasNotes || isSomeoneElsesKey)) return;
  if (!(await encryptAccount?.({ hasNotes }))) throw new CoreError('would-encrypt-account');
}
