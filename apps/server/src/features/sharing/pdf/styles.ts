import { StyleSheet } from '@react-pdf/renderer';
import { LIGHT_COLORS, RADIUS, SPACING } from '@repo/design-tokens';

const PAGE_MARGIN = 48;
const RULE = `0.75 solid ${LIGHT_COLORS.border}`;

/** Lengths are in points. */
export const styles = StyleSheet.create({
  page: { padding: PAGE_MARGIN, paddingBottom: 72, fontFamily: 'Inter', fontSize: 10, color: LIGHT_COLORS.text },
  colorBar: { position: 'absolute', top: 0, left: 0, right: 0, height: 6 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xxl },
  summary: { flex: 1, gap: SPACING.sm },
  hostName: { fontSize: 12, fontWeight: 600, color: LIGHT_COLORS.textMuted },
  meetingName: { fontSize: 22, fontWeight: 600 },
  description: { maxLines: 6, textOverflow: 'ellipsis', lineHeight: 1.5, fontSize: 10, color: LIGHT_COLORS.textMuted },
  qrCard: { alignItems: 'center', gap: SPACING.md, padding: SPACING.md, border: RULE, borderRadius: RADIUS.chip },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xxl,
    rowGap: SPACING.md,
    marginTop: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.chip,
    backgroundColor: LIGHT_COLORS.background,
  },
  detail: { gap: 2, maxWidth: '100%' },
  strong: { fontWeight: 600 },
  caption: { fontSize: 8.5, color: LIGHT_COLORS.textMuted },
  link: { color: LIGHT_COLORS.accent, textDecoration: 'none' },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: SPACING.xl,
    marginBottom: SPACING.sm,
  },
  sectionTitle: { fontSize: 14, fontWeight: 600 },
  day: { flexDirection: 'row', paddingVertical: SPACING.sm, borderTop: RULE },
  dayLabel: { width: 80 },
  slots: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.xs },
  slot: {
    minWidth: 48.5,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderRadius: 6,
    backgroundColor: LIGHT_COLORS.accentSoft,
    color: LIGHT_COLORS.accent,
    fontSize: 9,
    fontWeight: 600,
    textDecoration: 'none',
  },
  seeAll: { paddingTop: SPACING.md, borderTop: RULE, fontWeight: 600 },
  footer: { position: 'absolute', left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: 32, gap: 2 },
  pageNumber: { position: 'absolute', right: PAGE_MARGIN, bottom: 32 },
});
