import { TextDecoder } from '@exodus/bytes/encoding.js';
import { createImportError } from '../importErrors';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument } from '../layout/layoutDocument';
import { RtfInterpreter } from './RtfInterpreter';

const TOKEN_BATCH_SIZE = 4000;

export async function readRtf(
  bytes: Uint8Array,
  task: ImportTask,
): Promise<LayoutDocument> {
  // A single-byte decoding keeps string indexes equal to byte offsets.
  const source = new TextDecoder('windows-1252').decode(bytes);
  // A control word, a hexadecimal byte, a control symbol, a brace or plain text.
  const tokenPattern =
    /\\([a-zA-Z]{1,32})(-?\d{1,10})? ?|\\'([\da-fA-F]{2})|\\([^])|[{}]|[^\\{}\r\n]{1,4096}/g;
  const interpreter = new RtfInterpreter();

  for (let tokenCount = 1; ; tokenCount++) {
    const match = tokenPattern.exec(source);
    if (!match) {
      throw createImportError(
        'import-corrupt',
        'the RTF root group is not closed',
      );
    }
    const { 0: token, 1: word, 2: parameter, 3: hexByte, 4: symbol } = match;
    if (word === 'bin') {
      tokenPattern.lastIndex += Math.max(0, Number(parameter ?? 0));
    } else if (word ?? symbol) {
      interpreter.applyControl((word ?? symbol)!, Number(parameter ?? 1));
    } else if (hexByte) {
      interpreter.addByte(parseInt(hexByte, 16));
    } else if (token === '{') {
      interpreter.openGroup();
    } else if (token !== '}') {
      bytes
        .subarray(match.index, tokenPattern.lastIndex)
        .forEach(byte => interpreter.addByte(byte));
    } else if (interpreter.closeGroup() === 0) {
      return interpreter.collector.createDocument();
    }
    if (tokenCount % TOKEN_BATCH_SIZE === 0) {
      await task.yieldControl();
    }
  }
}
