import { useState } from 'react';
import type { z } from 'zod';

type Texts = Record<string, string>;

export interface Form<Values extends Texts> {
  /** The props of the `Field` for one value. */
  field(name: keyof Values): { value: string; onChangeText(text: string): void; problem?: string };
  submit(): void;
}

/** Text fields under the schema that the server checks too. Problems show from the first submit. */
export function useForm<Values extends Texts>(
  schema: z.ZodType<Values>,
  onValid: (values: Values) => unknown,
  initial: NoInfer<Values>,
): Form<Values> {
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const checked = schema.safeParse(typed);
  const issues = tried ? checked.error?.issues : undefined;
  return {
    field: (name) => ({
      value: typed[name]!,
      onChangeText: (text) => setTyped((before) => ({ ...before, [name]: text })),
      problem: issues?.find(({ path }) => path[0] === name)?.message,
    }),
    submit() {
      setTried(true);
      if (checked.success) onValid(checked.data);
    },
  };
}
