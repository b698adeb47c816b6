import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** A file that another app provides. */
export interface Document {
  uri: string;
  /** As the user sees it. In a listing, its path from the picked folder's own name on. */
  name: string;
  /** A provider need not know either of these. */
  size?: number | null;
  lastModified?: number | null;
}

export interface AndroidSystem {
  packageName: string;
  canScheduleExactAlarms(): boolean;
  describeDocument(uri: string): Promise<Document>;
  /** Every file under a folder that the user has picked. */
  listDocuments(tree: string): Promise<Document[]>;
  copyDocument(from: string, to: string): Promise<void>;
}

/** The app's own native module, in `modules/android-system`. Null on iOS. */
export const androidSystem =
  Platform.OS === 'android' ? requireNativeModule<AndroidSystem>('AndroidSystem') : null;
