import { useState, type Dispatch, type SetStateAction } from 'react';

/** State that returns to `initialValue` whenever `key` changes. */
export function useKeyedState<Value>(key: string, initialValue: Value): [Value, Dispatch<SetStateAction<Value>>] {
  const [value, setValue] = useState(initialValue);
  const [previousKey, setPreviousKey] = useState(key);
  if (key === previousKey) return [value, setValue];
  setPreviousKey(key);
  setValue(initialValue);
  return [initialValue, setValue];
}
