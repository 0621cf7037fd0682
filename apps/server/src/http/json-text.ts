/** Headers for JSON that is already text, as stored, and need not be parsed to be sent. */
export const JSON_TEXT = { 'Content-Type': 'application/json' } as const;
