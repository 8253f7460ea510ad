import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon, type IconName } from '../Icon';
import { Screen } from '../Screen';

interface MessagePageProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function MessagePage({ icon, title, message, children }: MessagePageProps): ReactElement {
  return (
    <Screen>
      <Column gap="md" style={styles.content}>
        <View style={styles.iconFrame}>
          <Icon name={icon} size={44} />
        </View>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center" aria-live="polite" style={styles.message}>
          {message}
        </AppText>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  iconFrame: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
  message: { marginBottom: spacing.md },
});
