import { t } from 'i18next';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns "184 KB" or "2.4 MB". It rounds up, so a file over a limit never reads as within it. */
export function formatByteCount(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('attachments.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('attachments.megabytes', {
        size: Math.ceil((sizeBytes / MEGABYTE) * 10) / 10,
      });
}

/** Makes `text` safe as part of a file name. 50 characters fit the 255-byte limit in any script. */
export function sanitizeFileName(text: string): string {
  const characters = [...text.replace(/[<>:"/\\|?*\s]+/g, ' ')];
  return characters.slice(0, 50).join('').trim();
}
