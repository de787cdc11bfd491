/**
 * A thing as one device has it, and the fields that this device changed. Only those fields replace what the
 * receiver holds, so two devices can edit different fields. The rest lets a receiver that has nothing create it.
 */
export interface Edit<Value> {
  value: Value;
  edited: string[];
}

const isSame = (one: unknown, other: unknown) =>
  one === other || (typeof one === 'object' && JSON.stringify(one) === JSON.stringify(other));

export function editBetween<Value extends object>(before: Value | undefined, value: Value): Edit<Value> {
  const fields = Object.keys(value) as (keyof Value & string)[];
  return { value, edited: fields.filter((field) => !before || !isSame(before[field], value[field])) };
}

export function applyEdit<Value extends object>(
  held: Value | undefined,
  { value, edited }: Edit<Value>,
): Value {
  if (!held) return value;
  return {
    ...held,
    ...Object.fromEntries(Object.entries(value).filter(([field]) => edited.includes(field))),
  };
}
