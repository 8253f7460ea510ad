import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, noticeColors, type NoticeTone } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Touchable } from './Touchable';

export const NOTICE_ICONS: Record<NoticeTone, { name: IconName; color: ColorName }> = {
  success: { name: 'check-circle-outline', color: 'primary' },
  warning: { name: 'alert-outline', color: 'warning' },
  error: { name: 'alert-circle-outline', color: 'danger' },
  information: { name: 'information-outline', color: 'water' },
};

export interface NoticeProps {
  tone: NoticeTone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Notice({
  tone,
  message,
  title,
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const palette = noticeColors[tone];
  const textStyle = { color: palette.text };
  const toneIcon = NOTICE_ICONS[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette.fill, borderColor: palette.border }]}
    >
      <Icon name={icon ?? toneIcon.name} color={toneIcon.color} />
      <Column fill style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" style={textStyle}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" style={textStyle}>
          {message}
        </AppText>
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" align="center" style={[styles.actionLabel, textStyle]}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color={toneIcon.color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.card, borderWidth: 1 },
  text: { paddingVertical: spacing.sm },
  action: { maxWidth: '35%' },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginHorizontal: -spacing.sm },
});
