import { matchesSearch } from '@repo/contracts';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../../ui/empty-state';
import { GroupedList } from '../../../ui/grouped-list';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { SearchField } from '../../../ui/text-field';
import { SPACING } from '../../../ui/theme';
import { listPhoneCountries, type PhoneCountry } from '../phone-numbers';

interface CountryListProps {
  countries: PhoneCountry[];
  selectedCountry: PhoneCountry | undefined;
  onSelect: (country: PhoneCountry) => void;
}

function CountryList({ countries, selectedCountry, onSelect }: CountryListProps): ReactNode {
  const [search, setSearch] = useState('');
  const groups = search.trim()
    ? [{ key: 'results', items: countries.filter(({ searchText }) => matchesSearch(searchText, search)) }]
    : [
        { key: 'selected', items: selectedCountry ? [selectedCountry] : [] },
        { key: 'all', title: 'All countries', items: countries },
      ];
  return (
    <>
      <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        <SearchField placeholder="Country or code" value={search} onChangeText={setSearch} />
      </Column>
      <GroupedList
        groups={groups}
        getItemKey={({ countryCode }) => countryCode}
        emptyState={<EmptyState icon={SearchX} title="No matching country" message="Try its code, like +44." />}
        renderItem={(country) => (
          <ListRow
            title={country.name}
            value={country.callingCode}
            aria-selected={country === selectedCountry}
            trailing={country === selectedCountry && <Icon icon={Check} color="accent" />}
            onPress={() => onSelect(country)}
          />
        )}
      />
    </>
  );
}

interface PhoneCountryRowProps {
  value: string | null | undefined;
  onChange: (countryCode: string) => void;
}

/** A row that shows the country of a local phone number and opens the searchable picker. */
export function PhoneCountryRow({ value, onChange }: PhoneCountryRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const countries = useMemo(() => listPhoneCountries(), []);
  const selectedCountry = countries.find(({ countryCode }) => countryCode === value);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectCountry({ countryCode }: PhoneCountry): void {
    setIsOpen(false);
    onChange(countryCode);
  }

  return (
    <>
      <ListRow
        title="Country code"
        value={selectedCountry ? `${selectedCountry.name} ${selectedCountry.callingCode}` : 'Not set'}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title="Country code" onClose={() => setIsOpen(false)} isFullHeight>
          <CountryList countries={countries} selectedCountry={selectedCountry} onSelect={selectCountry} />
        </Sheet>
      )}
    </>
  );
}
