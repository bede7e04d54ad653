import { useCallback } from 'react';
import { useStore } from 'zustand';
import type {
  StoredValue,
  StoredValueDefinition,
} from '../services/storage/StoredValue';
import { useSession } from './useServices';
import { useToast } from './useToast';

export interface StoredValueBinding<Value> {
  isLoaded: boolean;
  value: Value;
  /** Shows a toast if the value cannot be stored. */
  update(fields: Partial<Value>): void;
}

export function useStoredValue<Value extends object>(
  storedValue: StoredValue<Value>,
): StoredValueBinding<Value> {
  const { showError } = useToast();
  const update = useCallback(
    (fields: Partial<Value>) =>
      void storedValue.update(fields).catch(showError),
    [storedValue, showError],
  );
  return { ...useStore(storedValue.state), update };
}

/** Binds one of the account's values that stay on this phone, such as a screen's settings. */
export function useLocalValue<Value extends object>(
  definition: StoredValueDefinition<Value>,
): StoredValueBinding<Value> {
  return useStoredValue(useSession().localValues.getValue(definition));
}
