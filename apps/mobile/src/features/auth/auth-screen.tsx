import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../api/error-texts';
import { isTemporaryError } from '../../api/request-error';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  hasLogo?: boolean;
  /** A failure that belongs to no field. */
  error?: Error | null;
}

function getAuthErrorMessage(error: Error): string {
  if (isTemporaryError(error)) return 'Can’t reach sign-in, try again.';
  const { title, message } = getErrorText(error);
  return `${title}. ${message}`;
}

export function AuthScreen({
  title,
  subtitle,
  hasLogo,
  error,
  children,
}: PropsWithChildren<AuthScreenProps>): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollContent>
      <Column gap="lg" style={styles.content}>
        {hasLogo && (
          <View style={[styles.logo, { backgroundColor: colors.accent }]}>
            <Icon icon={CalendarCheck} size={30} color="onAccent" />
          </View>
        )}
        <Column gap="sm" style={styles.heading}>
          <Text role="heading" size="largeTitle">
            {title}
          </Text>
          <Text color="textMuted">{subtitle}</Text>
        </Column>
        {error && <Banner icon={CircleAlert} tone="danger" message={getAuthErrorMessage(error)} />}
        {children}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.sm },
  logo: {
    width: 60,
    height: 60,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  heading: { marginBottom: SPACING.sm },
});
