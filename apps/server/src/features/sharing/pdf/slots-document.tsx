/** @jsxImportSource react */
import { Document, Link, Page, renderToBuffer, Text, View } from '@react-pdf/renderer';
import { PALETTE, PRODUCT_NAME, type PaletteName } from '@repo/design-tokens';
import type { ReactElement } from 'react';
import type { ListedDay, SlotListing } from '../slot-listing';
import { registerFonts } from './fonts';
import { QrCode } from './qr-code';
import { styles } from './styles';
import { UserText } from './user-text';

export interface SlotsPdfInput extends SlotListing {
  hostName: string;
  description: string;
  color: PaletteName;
}

registerFonts();

function Header({ hostName, meetingName, description, details, isPoll, url }: SlotsPdfInput): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.summary}>
          <UserText text={hostName} style={styles.hostName} />
          <UserText text={meetingName} style={styles.meetingName} />
          {description !== '' && <UserText text={description} style={styles.description} />}
        </View>
        <View style={styles.qrCard}>
          <QrCode text={url} size={80} />
          <Text style={styles.caption}>{isPoll ? 'Scan to vote' : 'Scan to book'}</Text>
        </View>
      </View>
      <View style={styles.details} wrap={false}>
        {details.map(({ label, value }) => (
          <View key={label} style={styles.detail}>
            <Text style={styles.caption}>{label}</Text>
            <UserText text={value} style={styles.strong} />
          </View>
        ))}
      </View>
    </>
  );
}

function DayRow({ weekday, date, links }: ListedDay): ReactElement {
  return (
    <View style={styles.day} wrap={false}>
      <View style={styles.dayLabel}>
        <Text style={styles.strong}>{weekday}</Text>
        <Text style={styles.caption}>{date}</Text>
      </View>
      <View style={styles.slots}>
        {links.map(({ label, url }) => (
          <Link key={label} src={url} style={styles.slot}>
            <Text>{label}</Text>
          </Link>
        ))}
      </View>
    </View>
  );
}

function Footer({ url, freshnessNote }: SlotsPdfInput): ReactElement {
  return (
    <>
      <View style={styles.footer} fixed>
        <Link src={url} style={[styles.caption, styles.link]}>
          {url}
        </Link>
        <Text style={styles.caption}>{freshnessNote}</Text>
      </View>
      <Text
        style={[styles.caption, styles.pageNumber]}
        render={({ pageNumber, totalPages }) => `Page ${pageNumber} of ${totalPages}`}
        fixed
      />
    </>
  );
}

function SlotsDocument(input: SlotsPdfInput): ReactElement {
  const { hostName, meetingName, color, isPoll, days, slotCount, hasUnlistedDays, url } = input;
  return (
    <Document title={`${meetingName} with ${hostName}`} author={hostName} creator={PRODUCT_NAME} language="en">
      {/* The default pagination lays out all remaining rows again for each page, which takes quadratic time. */}
      <Page size="A4" style={styles.page} experimentalPagination>
        <View style={[styles.colorBar, { backgroundColor: PALETTE[color].solid }]} fixed />
        <Footer {...input} />
        <Header {...input} />
        <View style={styles.sectionHeader} minPresenceAhead={80}>
          <Text style={styles.sectionTitle}>{isPoll ? 'Proposed times' : 'Available times'}</Text>
          <Text style={styles.caption}>{isPoll ? 'Select a time to vote' : 'Select a time to book it'}</Text>
        </View>
        {days.map((day) => (
          <DayRow key={day.date} {...day} />
        ))}
        {hasUnlistedDays && (
          <Link src={url} style={[styles.link, styles.seeAll]}>
            {`See all ${slotCount} times online`}
          </Link>
        )}
      </Page>
    </Document>
  );
}

export async function renderSlotsDocument(input: SlotsPdfInput): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await renderToBuffer(<SlotsDocument {...input} />));
}
