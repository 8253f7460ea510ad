import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, noticeColors } from '../constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  trailing,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && (
        <View style={[styles.iconFrame, isDestructive && styles.destructiveIconFrame]}>
          <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <Column fill>
        <AppText variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      aria-label={description ? `${title}, ${description}` : title}
      disabled={disabled}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xxs },
  iconFrame: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
  destructiveIconFrame: { backgroundColor: noticeColors.error.fill },
});
