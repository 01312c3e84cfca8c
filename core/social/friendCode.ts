export const FRIEND_CODE_LENGTH = 8;
/** Crockford's base 32: no letter can be mistaken for a digit. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE = new RegExp(`^[${ALPHABET}]{${FRIEND_CODE_LENGTH}}$`);

export function friendCodeFrom(randomBytes: Uint8Array): string {
  return Array.from(
    randomBytes.subarray(0, FRIEND_CODE_LENGTH),
    (byte) => ALPHABET[byte % ALPHABET.length],
  ).join('');
}

/** "ABCD-EFGH". */
export function formatFriendCode(code: string): string {
  return `${code.slice(0, FRIEND_CODE_LENGTH / 2)}-${code.slice(FRIEND_CODE_LENGTH / 2)}`;
}

/** The app's page for a code. A QR code holds this link, so a phone's own camera app can open it too. */
export function friendPath(code: string): string {
  return `/friend/${code}`;
}

/** The code in what was typed, pasted or scanned: any case, with spaces or dashes, or in a link. */
export function readFriendCode(text: string): string | null {
  const code = (/\/friend\/([\w-]+)/i.exec(text)?.[1] ?? text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200b\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE.test(code) ? code : null;
}
