import { Platform } from 'react-native';
import { Buffer } from 'react-native-quick-crypto';
import Share, { type ShareOptions } from 'react-native-share';

export interface SharedImage {
  /** A PNG, as `captureView` makes. */
  dataUri: string;
  message: string;
  /** With its extension. */
  fileName: string;
}

export interface SharedFile {
  text: string;
  /** With its extension. */
  fileName: string;
  mimeType: string;
}

/** Closing the share sheet is not an error. */
async function openSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

function attachment(url: string, type: string, fileName: string): ShareOptions {
  // The library uses the name as a path, and on Android appends the extension itself.
  const name = fileName.replace(/[/\\:]/g, '-');
  const filename = Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name;
  // Its Android file provider does not cover the external cache, which is its default.
  return { url, type, filename, useInternalStorage: true };
}

export function shareText(message: string): Promise<void> {
  return openSheet({ message });
}

export function shareImage({ dataUri, message, fileName }: SharedImage): Promise<void> {
  return openSheet({ message, ...attachment(dataUri, 'image/png', fileName) });
}

export function shareFile({ text, fileName, mimeType }: SharedFile): Promise<void> {
  const base64 = Buffer.from(text).toString('base64');
  return openSheet(attachment(`data:${mimeType};base64,${base64}`, mimeType, fileName));
}
