import { matchesSearch, normalizeSearchText, type HolidayCountry } from '@repo/contracts';
import { listCountryNames } from '@repo/time';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { EmptyState } from '../../../ui/empty-state';
import { GroupedList, type ItemGroup } from '../../../ui/grouped-list';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { QueryView } from '../../../ui/query-view';
import { Sheet } from '../../../ui/sheet';
import { SearchField } from '../../../ui/text-field';
import { SPACING } from '../../../ui/theme';
import { useHolidayCountriesQuery } from '../queries';

interface CountryOption {
  alpha3: string | null;
  name: string;
}

const NO_COUNTRY: CountryOption = { alpha3: null, name: 'Stay open on holidays' };

function buildSearchText({ name, alpha2, alpha3 }: HolidayCountry): string {
  return normalizeSearchText([name, alpha3, ...listCountryNames(alpha2)].join(' '));
}

interface HolidayCountrySheetProps {
  value: string | null;
  onChange: (countryCode: string | null) => void;
  onClose: () => void;
}

export function HolidayCountrySheet({ value, onChange, onClose }: HolidayCountrySheetProps): ReactNode {
  const query = useHolidayCountriesQuery();
  const { countryCode: deviceCountryCode } = useDeviceServices().getLocale();
  const [search, setSearch] = useState('');

  function groupCountries(countries: HolidayCountry[]): ItemGroup<CountryOption>[] {
    if (search.trim())
      return [
        { key: 'results', items: countries.filter((country) => matchesSearch(buildSearchText(country), search)) },
      ];
    const suggestedCountries = countries.filter(
      ({ alpha2, alpha3 }) => alpha3 === value || alpha2 === deviceCountryCode,
    );
    return [
      { key: 'suggested', items: [NO_COUNTRY, ...suggestedCountries] },
      { key: 'all', title: 'All countries', items: countries },
    ];
  }

  function selectCountry({ alpha3 }: CountryOption): void {
    onClose();
    onChange(alpha3);
  }

  return (
    <Sheet title="Close on public holidays" onClose={onClose} isFullHeight>
      <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        <SearchField placeholder="Search countries" value={search} onChangeText={setSearch} />
      </Column>
      <QueryView query={query}>
        {({ items }) => (
          <GroupedList
            groups={groupCountries(items)}
            getItemKey={({ name }) => name}
            emptyState={
              <EmptyState
                icon={SearchX}
                title="No holidays for that country"
                message="Check the spelling, or close its holidays with date overrides."
              />
            }
            renderItem={(country) => (
              <ListRow
                title={country.name}
                aria-selected={country.alpha3 === value}
                trailing={country.alpha3 === value && <Icon icon={Check} color="accent" />}
                onPress={() => selectCountry(country)}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
