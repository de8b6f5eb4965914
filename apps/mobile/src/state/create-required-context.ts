import { type Context, createContext, use } from 'react';

/** Creates a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = use(context);
    if (value === null) {
      throw new Error(`context=${name} has no provider above this component`);
    }
    return value;
  }
  return [context, useValue];
}
