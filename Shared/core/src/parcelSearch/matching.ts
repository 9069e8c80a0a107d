import { addMembers, type Block } from './block';
import type { Condition } from './plan';
import { addSlot, allSlots, forEachSlot, keepShared, noSlots, type Slots } from './slots';
import { forEachHolding, mayHold } from './textList';

// These run for every block and tier of each keystroke, so they are plain loops.
function mayMeet({ keys, texts }: Block, { inNumber, inText }: Condition): boolean {
  for (let i = 0; i < inNumber.length; i++) if (mayHold(keys, inNumber[i])) return true;
  for (let i = 0; i < inText.length; i++) if (mayHold(texts, inText[i])) return true;
  return false;
}

export function mayMeetAll(block: Block, conditions: Condition[]): boolean {
  for (let i = conditions.length - 1; i >= 0; i--) if (!mayMeet(block, conditions[i])) return false;
  return true;
}

// Making a typed array costs more than searching a block, so these two are used again and again.
const meetingAll = noSlots();
const meetingNext = noSlots();

/** With `among`, only those parcels' numbers are read: a digit is in most of the others too. */
function slotsMeeting(block: Block, { inNumber, inText }: Condition, among?: Slots): Slots {
  const { keys, texts } = block;
  const slots = (among ? meetingNext : meetingAll).fill(0);
  for (let i = 0; i < inText.length; i++) {
    const needle = inText[i];
    if (!mayHold(texts, needle)) continue;
    forEachHolding(texts, needle.text, (value) => addMembers(slots, block, value));
  }
  for (let i = 0; i < inNumber.length; i++) {
    const needle = inNumber[i];
    if (!mayHold(keys, needle)) continue;
    if (!among) forEachHolding(keys, needle.text, (slot) => addSlot(slots, slot));
    else if (keys.text.includes(needle.text)) {
      forEachSlot(among, (slot) => {
        const key = keys.text.slice(keys.starts[slot], keys.starts[slot + 1] + 1);
        if (key.includes(needle.text)) addSlot(slots, slot);
      });
    }
  }
  return slots;
}

/** The result holds only until the next call. */
export function slotsMeetingAll(block: Block, conditions: Condition[]): Slots | undefined {
  if (conditions.length === 0) return allSlots(block.count);
  const slots = slotsMeeting(block, conditions[0]);
  for (let i = 1; i < conditions.length; i++) {
    if (!keepShared(slots, slotsMeeting(block, conditions[i], slots))) return undefined;
  }
  return slots;
}
