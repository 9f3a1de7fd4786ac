import { useCallback, useRef, useState } from 'react';

type Prompt<Options> = { key: number; options: Options; resolve: (answer: string | null) => void };

type PromptQueue<Options> = {
  /** The oldest unanswered prompt, which is the one to show. */
  current: Prompt<Options> | undefined;
  enqueue: (options: Options) => Promise<string | null>;
  cancelAll: () => void;
};

/** Turns prompts that are rendered one at a time into promises of their answers. */
export function usePromptQueue<Options>(): PromptQueue<Options> {
  const lastKey = useRef(0);
  const pendingPrompts = useRef(new Set<Prompt<Options>>());
  const [current, setCurrent] = useState<Prompt<Options>>();

  const enqueue = useCallback((options: Options) => {
    const prompts = pendingPrompts.current;
    const showOldest = (): void => setCurrent([...prompts][0]);

    return new Promise<string | null>((resolvePromise) => {
      const prompt: Prompt<Options> = {
        key: ++lastKey.current,
        options,
        resolve: (answer) => {
          prompts.delete(prompt);
          showOldest();
          resolvePromise(answer);
        },
      };
      prompts.add(prompt);
      showOldest();
    });
  }, []);

  const cancelAll = useCallback(
    () => pendingPrompts.current.forEach((prompt) => prompt.resolve(null)),
    [],
  );

  return { current, enqueue, cancelAll };
}
