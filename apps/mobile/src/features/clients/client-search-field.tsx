import { startTransition, useState, type ReactNode } from 'react';
import { SearchField } from '../../ui/text-field';

interface ClientSearchFieldProps {
  initialSearch: string;
  onSearch: (search: string) => void;
}

/** Holds the typed text itself, so that a key press does not wait for the list to render. */
export function ClientSearchField({ initialSearch, onSearch }: ClientSearchFieldProps): ReactNode {
  const [text, setText] = useState(initialSearch);

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onSearch(nextText));
  }

  return <SearchField placeholder="Name, email or phone" value={text} onChangeText={changeText} />;
}
