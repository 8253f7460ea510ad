import type { CoachMessage } from '@katori/core/schemas/coachMessage.schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { Icon } from '../Icon';
import { Row } from '../Row';

const TAIL_RADIUS = 4;

interface BubbleProps {
  sender: CoachMessage['role'];
  children: ReactNode;
}

export function Bubble({ sender, children }: BubbleProps): ReactElement {
  if (sender === 'user') {
    return <View style={[styles.bubble, styles.user]}>{children}</View>;
  }
  return (
    <Row gap="xs" align="flex-start">
      <View style={styles.badge}>
        <Icon name="creation" size={14} color="textOnFill" />
      </View>
      <View testID="coach-reply" style={[styles.bubble, styles.assistant]}>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.dialog,
  },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    borderTopRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  assistant: {
    flexShrink: 1,
    borderTopLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  badge: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.primary },
});
