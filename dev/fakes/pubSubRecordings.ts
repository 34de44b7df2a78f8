import { hex, utf8 } from '@scure/base';

import jsonRecordings from '../recordings/json.json';
import uadpRecordings from '../recordings/uadp.json';

/** The messages of each recording in dev/recordings by its name, in the order of transmission. */
const RECORDED_MESSAGES = {
  uadp: new Map(
    uadpRecordings.map((recording) => [
      recording.name,
      [...(recording.precedingHex ?? []), recording.hex].map((text) => hex.decode(text)),
    ]),
  ),
  json: new Map(jsonRecordings.map(({ name, text }) => [name, [utf8.decode(text)]])),
};

export function getRecordedMessages(encoding: 'uadp' | 'json', name: string): Uint8Array[] {
  const messages = RECORDED_MESSAGES[encoding].get(name);
  if (!messages) throw new Error(`no ${encoding} recording has the name ${name}`);
  return messages;
}
