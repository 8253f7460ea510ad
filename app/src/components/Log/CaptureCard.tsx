import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface CaptureCardProps {
  title: string;
  hint: string;
  icon: IconName;
  buttonLabel: string;
  /** From 0 to 1. Widens the ring around the button. */
  level?: number;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

const BUTTON_SIZE = 112;
const MIN_RING_SCALE = 1.16;
const MAX_RING_SCALE = 1.4;

/** The large round button of Scan and Voice, with its heading. */
export function CaptureCard({
  title,
  hint,
  icon,
  buttonLabel,
  level = 0,
  isBusy,
  disabled,
  onPress,
  children,
}: CaptureCardProps): ReactElement {
  const scale = MIN_RING_SCALE + level * (MAX_RING_SCALE - MIN_RING_SCALE);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="title" color="primary" align="center">
        {title}
      </AppText>
      <AppText variant="detail" color="textMuted" align="center">
        {hint}
      </AppText>
      <Touchable
        aria-label={buttonLabel}
        aria-busy={isBusy}
        disabled={disabled || isBusy}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.circleFrame}>
          <View style={[styles.circle, styles.ring, { transform: [{ scale }] }]} />
          <View style={styles.circle}>
            {isBusy ? (
              <ActivityIndicator size="large" color={colors.textOnFill} aria-hidden />
            ) : (
              <Icon name={icon} size={48} color="textOnFill" />
            )}
          </View>
        </View>
        <AppText variant="rowTitle" weight="bold" align="center">
          {buttonLabel}
        </AppText>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  target: { alignSelf: 'center', alignItems: 'center', paddingBottom: spacing.xs },
  circleFrame: { marginTop: spacing.lg, marginBottom: spacing.xl },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  ring: { position: 'absolute', backgroundColor: colors.primarySurface },
});
