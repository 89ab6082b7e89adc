// The preview has no share sheet: text goes to the clipboard, and a file is downloaded.
import { copyText } from './clipboard';
import type { SharedFile, SharedImage } from './share';

function download(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function shareText(message: string): Promise<void> {
  return copyText(message);
}

export async function shareImage({ dataUri, message, fileName }: SharedImage): Promise<void> {
  await copyText(message);
  download(dataUri, fileName);
}

export async function shareFile({ text, fileName, mimeType }: SharedFile): Promise<void> {
  const address = URL.createObjectURL(new File([text], fileName, { type: mimeType }));
  download(address, fileName);
  URL.revokeObjectURL(address);
}
