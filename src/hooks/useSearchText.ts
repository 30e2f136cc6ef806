import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

export type SearchText = {
  text: string;
  setText(text: string): void;
  /** The `search` parameter of a list: debounced, and absent for an empty text. */
  parameter: string | undefined;
  /** Stays true after the text is cleared, so that a search field does not vanish in use. */
  wasUsed: boolean;
};

/** The state of a `SearchField` above a list that the server searches. */
export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [wasUsed, setWasUsed] = useState(false);
  return {
    text,
    setText(nextText) {
      setText(nextText);
      if (nextText) setWasUsed(true);
    },
    parameter: useDebouncedValue(text.trim()) || undefined,
    wasUsed,
  };
}
