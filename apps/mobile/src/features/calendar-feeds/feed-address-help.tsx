import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { Card, Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';

const STEPS_BY_PROVIDER = {
  google: [
    'Open calendar.google.com on a computer. The phone app doesn’t show the address.',
    'Under “My calendars”, open the menu beside your calendar and choose “Settings and sharing”.',
    'Under “Integrate calendar”, copy “Secret address in iCal format”.',
  ],
  outlook: [
    'Open Outlook in a browser and go to Settings, Calendar, Shared calendars.',
    'Under “Publish a calendar”, choose your calendar and “Can view when I’m busy”, then Publish.',
    'Copy the ICS link, not the HTML link.',
  ],
  icloud: [
    'Open the Calendar app on your iPhone or iPad and tap Calendars.',
    'Tap the info button beside your calendar and turn on Public Calendar.',
    'Tap Share Link, then Copy.',
  ],
};

const PROVIDER_OPTIONS = [
  { value: 'google', label: 'Google' },
  { value: 'outlook', label: 'Outlook' },
  { value: 'icloud', label: 'iCloud' },
] as const;

export function FeedAddressHelp(): ReactNode {
  const [provider, setProvider] = useState<keyof typeof STEPS_BY_PROVIDER>('google');
  return (
    <Section
      title="Where to find the address"
      footer="Any calendar with an iCal (ICS) address works. Keep the address private: whoever has it can read the calendar."
    >
      <SegmentedControl options={PROVIDER_OPTIONS} value={provider} onChange={setProvider} />
      <Card isPadded>
        {STEPS_BY_PROVIDER[provider].map((step, stepIndex) => (
          <Row key={step} gap="md" style={styles.step}>
            <Row style={styles.stepNumber}>
              <Badge tone="accent" label={String(stepIndex + 1)} />
            </Row>
            <Text style={styles.stepText}>{step}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  stepNumber: { justifyContent: 'center', minWidth: 26 },
  stepText: { flex: 1 },
});
