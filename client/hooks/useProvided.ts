import { use, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A screen was rendered outside its provider.');
  return value;
}
