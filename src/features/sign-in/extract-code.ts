import { SIGN_IN_CODE_LENGTH } from '../../protocol/auth-schema';

/** Returns the code after the input changed from `previousCode` to `text`. A pasted code replaces it. */
export function extractCode(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const isCodeAppended =
    text.startsWith(previousCode) && digits.length >= previousCode.length + SIGN_IN_CODE_LENGTH;
  const startIndex = isCodeAppended ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
