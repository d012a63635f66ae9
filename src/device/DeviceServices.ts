import type { ComponentType } from 'react';
import type { ThemeSetting } from '../models/settings';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all values in one transaction. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Keychain {
  getToken(): Promise<string | undefined>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface ExportFile {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

export interface FileService {
  /** Writes to the export directory. Rejects with StorageFullError when the disk is full. */
  writeFile(file: Omit<ExportFile, 'uri'>, base64Content: string): Promise<ExportFile>;
  /** Returns a multipart body with the file under fieldName. */
  createFormData(fieldName: string, file: ExportFile): Promise<FormData>;
}

export interface ShareSheet {
  /** Also resolves when the user cancels. */
  shareFile(file: ExportFile): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  weekStart: number;
  uses24HourClock: boolean;
  isDark: boolean;
  accentColor: string;
  /** An inline picker calls it on each change; a dialog calls it once, on confirmation. */
  onChange(value: Date): void;
  /** Called when the user cancels a dialog. */
  onDismiss(): void;
}

export interface DateTimePickerService {
  /** A dialog opens its own window when mounted; the app puts an inline picker in a sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

export interface NetworkMonitor {
  /** Calls listener with the current status, then on each change. */
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tag. */
  languageTag: string;
  /** IANA name. */
  timeZone: string;
  uses24HourClock: boolean;
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface LocaleService {
  getLocale(): DeviceLocale;
}

export interface Haptics {
  playFeedback(type: 'selection' | 'success' | 'error'): void;
}

export interface ScheduledNotification {
  id: string;
  metricId: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
}

export interface NotificationService {
  hasPermission(): Promise<boolean>;
  /** Prompts at most once per launch. Resolves to whether notifications are then permitted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Makes the pending notifications equal to the list. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPress(listener: (metricId: string) => void): Unsubscribe;
}

export interface SystemInterface {
  hideSplash(): void;
  /** Applies the theme to native views such as pickers and the keyboard. */
  setTheme(theme: ThemeSetting): void;
}

/** The native capabilities that an entry point passes to App. */
export interface DeviceServices {
  storage: KeyValueStorage;
  keychain: Keychain;
  files: FileService;
  shareSheet: ShareSheet;
  dateTimePicker: DateTimePickerService;
  network: NetworkMonitor;
  locale: LocaleService;
  haptics: Haptics;
  notifications: NotificationService;
  systemInterface: SystemInterface;
}
