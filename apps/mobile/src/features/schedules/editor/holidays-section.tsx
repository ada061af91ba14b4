import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { Card, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useHolidayCountriesQuery, useHolidaysQuery } from '../queries';
import { HolidayCountrySheet } from './holiday-country-sheet';
import { HolidayDatesSheet } from './holiday-dates-sheet';
import type { OverridesProps } from './override-sheet';

interface HolidaysSectionProps extends OverridesProps {
  countryCode: string | null;
  onChangeCountry: (countryCode: string | null) => void;
}

export function HolidaysSection({ countryCode, onChangeCountry, ...props }: HolidaysSectionProps): ReactNode {
  const country = useHolidayCountriesQuery().data?.items.find(({ alpha3 }) => alpha3 === countryCode);
  const holidays = useHolidaysQuery(countryCode ?? '').data;
  const [openSheet, setOpenSheet] = useState<'country' | 'dates'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const openDates = new Set(props.overrides.filter(({ closed }) => !closed).map(({ date }) => date));
  const closedHolidays = holidays?.items.filter(({ date }) => !openDates.has(date));

  return (
    <Section title="Holidays">
      <Card>
        <ListRow
          title="Close on public holidays"
          value={country?.name ?? countryCode ?? 'Off'}
          onPress={() => setOpenSheet('country')}
        />
        {countryCode && (
          <ListRow
            title="Holiday dates"
            value={closedHolidays && `${closedHolidays.length} closed`}
            onPress={() => setOpenSheet('dates')}
          />
        )}
      </Card>
      {holidays && holidays.missingYears.length > 0 && (
        <Banner
          icon={TriangleAlert}
          message={`Holidays not applied in ${holidays.missingYears.join(' and ')}: we don’t have this country’s dates. Close them with date overrides.`}
        />
      )}
      {openSheet === 'country' && (
        <HolidayCountrySheet value={countryCode} onChange={onChangeCountry} onClose={closeSheet} />
      )}
      {openSheet === 'dates' && countryCode && (
        <HolidayDatesSheet countryCode={countryCode} onClose={closeSheet} {...props} />
      )}
    </Section>
  );
}
