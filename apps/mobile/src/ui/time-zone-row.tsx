import { matchesSearch, normalizeSearchText } from '@repo/contracts';
import { createTimeFormatter, formatTimeZone, formatUtcOffset, getTimeZoneCity, listTimeZoneOptions } from '@repo/time';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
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
        searchText: normalizeSearchText([option.city, option.timeZone, ...option.countryNames].join(' ')),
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
        renderItem={({ timeZone, city, countryNames }) => (
          <ListRow
            title={city}
            subtitle={[countryNames[0], formatUtcOffset(now, timeZone)].filter(Boolean).join(' · ')}
            value={createTimeFormatter({ ...deviceLocale, timeZone }).formatTime(now)}
            aria-selected={city === selectedCity}
            trailing={city === selectedCity && <Icon icon={Check} color="accent" />}
            onPress={() => selectTimeZone(timeZone)}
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
  return (
    <>
      <ListRow
        title={props.label ?? 'Time zone'}
        value={props.value ? formatTimeZone(now, props.value) : 'Not set'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimeZoneSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
