import { use, useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';
import { useStore } from 'zustand';
import type { Param } from '@vialdesk/domain/contracts/lab-tests';
import type { Result } from '@vialdesk/domain/contracts/order-parts';
import { needsNote } from '@vialdesk/domain/results/rows';
import { readValue, type Flagged } from '@vialdesk/domain/results/values';
import { ShowInForm } from '@/components/ui/FormScroll';
import { useDevice } from '@/contexts/DeviceContext';
import { useDebounced } from '@/hooks/useDebounced';
import { valueProblem, type ResultSheet } from '@/services/resultSheet';
import { withSignToggled, type Cursor } from './cursor';

export interface RowSetting {
  param: Param;
  result: Result | undefined;
  sheet: ResultSheet;
  cursor: Cursor;
  /** From 0, down the whole sheet. */
  place: number;
  isLocked: boolean;
}

interface RowEntry {
  text: string;
  note: string;
  read: Flagged | null;
  problem: string | undefined;
  /** A panic value that the typing has come to rest on, not one that it is passing through. */
  isPanic: boolean;
  cardRef: RefObject<View | null>;
  valueRef: RefObject<TextInput | null>;
  noteRef: RefObject<TextInput | null>;
  commit(): void;
  advance(): void;
  choose(option: string): void;
}

const REST_MS = 900;

export function useRowEntry({
  param,
  result,
  sheet,
  cursor,
  place,
  isLocked,
}: RowSetting): RowEntry {
  const { vibrate } = useDevice();
  const typed = useStore(sheet.typed, (rows) => rows.get(param.key));
  const show = use(ShowInForm);
  const cardRef = useRef<View>(null);
  const valueRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);
  const [noteRequests, setNoteRequests] = useState(0);
  const [committed, setCommitted] = useState<string>();

  const agreed = result?.rivals.length ? undefined : result;
  const text = typed?.value ?? agreed?.value ?? '';
  const reading = readValue(param, text);
  const read = reading.ok ? reading.value : null;
  const note =
    typed?.ackNote ?? (agreed && read?.value === agreed.value ? agreed.ackNote : null) ?? '';
  const rested = useDebounced(text, REST_MS);
  const isPanic =
    read?.flag === 'panic' && (typed?.value === undefined || text === rested || text === committed);
  const panicValue = isPanic ? read.value : null;
  const felt = useRef(panicValue);

  function commit(): void {
    setCommitted(text);
    void sheet.save();
  }

  function advance(): void {
    commit();
    const wantsNote =
      needsNote({ flag: read?.flag ?? null, ackNote: note }) && !noteRef.current?.isFocused();
    if (wantsNote) setNoteRequests(noteRequests + 1);
    else cursor.moveOn(place);
  }

  function choose(option: string): void {
    Keyboard.dismiss();
    cursor.arriveAt(place);
    if (option === text) return;
    sheet.type(param.key, { value: option });
    void sheet.save();
  }

  useEffect(() => {
    if (noteRequests > 0) noteRef.current?.focus();
  }, [noteRequests]);

  useEffect(() => {
    if (panicValue && panicValue !== felt.current) vibrate('panic');
    felt.current = panicValue;
  }, [panicValue, vibrate]);

  useEffect(() => {
    // Next passes over what is settled, and stops at chips that are still unchosen.
    if (isLocked || (param.kind === 'choice' && result && !isPanic)) return;
    return cursor.join(place, {
      advance,
      focus() {
        cursor.arriveAt(place);
        if (valueRef.current) return valueRef.current.focus();
        Keyboard.dismiss();
        show(cardRef.current);
      },
      toggle(sign) {
        if (param.kind !== 'numeric' || noteRef.current?.isFocused()) return;
        sheet.type(param.key, { value: withSignToggled(text, sign) });
        if (!valueRef.current?.isFocused()) valueRef.current?.focus();
      },
    });
  });

  const problem = typed?.problem && (valueProblem(param, typed.value) ?? typed.problem);
  return {
    text,
    note,
    read,
    problem,
    isPanic,
    cardRef,
    valueRef,
    noteRef,
    commit,
    advance,
    choose,
  };
}
