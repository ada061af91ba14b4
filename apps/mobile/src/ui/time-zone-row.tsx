import { matchesSearch, normalizeSearchText } from '@repo/contracts';
import {
  createTimeFormatter,
  formatTimeZone,
  formatUtcOffset,
  getTimeZoneCity,
  listTimeZoneOptions,
  type TimeZoneOption,
} from '@repo/time';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../device/device-services';
import { EmptyState } from './empty-state';
import { GroupedList } from './grouped-list';
import { Icon } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { SearchField } from './text-field';
import { SPACING } from './theme';
import { useNow } from './use-now';

interface TimeZoneSelectProps {
  label?: string;
  value: string | null | undefined;
  onChange: (timeZone: string) => void;
}

/** Names the city that `search` matched when the zone has another name, and otherwise the country. */
function describeLocation({ city, otherCities, countryNames }: TimeZoneOption, search: string): string | undefined {
  const matchedCity = [city, ...otherCities].find((name) => matchesSearch(normalizeSearchText(name), search));
  return matchedCity && matchedCity !== city ? `Also ${matchedCity}` : countryNames[0];
}

function TimeZoneSheet({
  label = 'Time zone',
  value,
  onChange,
  onClose,
}: TimeZoneSelectProps & { onClose: () => void }): ReactNode {
  const deviceLocale = useDeviceServices().getLocale();
  const now = useNow();
  const [search, setSearch] = useState('');
  const options = useMemo(
    () =>
      listTimeZoneOptions().map((option) => ({
        ...option,
        searchText: normalizeSearchText(
          [option.city, option.timeZone, ...option.otherCities, ...option.countryNames].join(' '),
        ),
      })),
    [],
  );
  // Compared by city, so that a former zone name matches its current one.
  const selectedCity = value && getTimeZoneCity(value);
  const suggestedCities = [selectedCity, getTimeZoneCity(deviceLocale.timeZone)];
  const groups = search.trim()
    ? [{ key: 'results', items: options.filter(({ searchText }) => matchesSearch(searchText, search)) }]
    : [
        { key: 'suggested', title: 'Suggested', items: options.filter(({ city }) => suggestedCities.includes(city)) },
        { key: 'all', title: 'All time zones', items: options },
      ];

  function selectTimeZone(timeZone: string): void {
    onClose();
    onChange(timeZone);
  }

  return (
    <Sheet title={label} onClose={onClose} isFullHeight>
      <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
        <SearchField placeholder="City or country" value={search} onChangeText={setSearch} />
      </Column>
      <GroupedList
        groups={groups}
        getItemKey={({ timeZone }) => timeZone}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No matching time zone"
            message="Try the nearest large city, or the country."
          />
        }
        renderItem={(option) => (
          <ListRow
            title={option.city}
            subtitle={[describeLocation(option, search), formatUtcOffset(now, option.timeZone)]
              .filter(Boolean)
              .join(' · ')}
            value={createTimeFormatter({ ...deviceLocale, timeZone: option.timeZone }).formatTime(now)}
            aria-selected={option.city === selectedCity}
            trailing={option.city === selectedCity && <Icon icon={Check} color="accent" />}
            onPress={() => selectTimeZone(option.timeZone)}
          />
        )}
      />
    </Sheet>
  );
}

/** A row that shows a time zone and opens the searchable picker. */
export function TimeZoneRow(props: TimeZoneSelectProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const now = useNow();

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        title={props.label ?? 'Time zone'}
        value={props.value ? formatTimeZone(now, props.value) : 'Not set'}
        onPress={openSheet}
      />
      {isOpen && <TimeZoneSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
