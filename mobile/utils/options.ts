export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Turns a table of labels into the options of a select or a set of choices. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
