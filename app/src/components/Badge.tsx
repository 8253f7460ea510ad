import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { noticeColors, type NoticeTone } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { NOTICE_ICONS } from './Notice';
import { Row } from './Row';

interface BadgeProps {
  label: string;
  tone?: NoticeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'success', icon }: BadgeProps): ReactElement {
  const palette = noticeColors[tone];
  return (
    <Row
      gap="xxs"
      style={[styles.badge, { backgroundColor: palette.fill, borderColor: palette.border }]}
    >
      {icon && <Icon name={icon} size={14} color={NOTICE_ICONS[tone].color} />}
      <AppText variant="caption" weight="bold" style={{ color: palette.text }}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
