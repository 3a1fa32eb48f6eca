import { readFileSync } from 'node:fs';
import { OperatorError } from '../operator-error.js';

/** The text of a UTF-8 file. `advice` says what to do about any other, such as a workbook. */
export function readText(file, advice) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
  } catch (error) {
    const reason = error.syscall ? error.message : `it is not UTF-8 text. ${advice}`;
    throw new OperatorError(`Cannot read ${file}: ${reason}`);
  }
}
