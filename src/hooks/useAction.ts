import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getUserMessage } from '../types/errors';

export interface Action<Input> {
  /** Ignored while an earlier run is pending, so a double tap acts once. */
  run(input: Input): void;
  isPending: boolean;
  error: Error | null;
  /** The user message of the last failure. */
  errorMessage: string | null;
  reset(): void;
}

export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
): Action<Input> {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
    networkMode: 'always',
    onSettled: () => {
      isRunningRef.current = false;
    },
  });
  return {
    run(input) {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutate(input);
      }
    },
    isPending,
    error,
    errorMessage: error && getUserMessage(error),
    reset,
  };
}
