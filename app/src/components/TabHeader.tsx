import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { MAX_FIXED_FONT_SCALE } from '../constants/typography';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useSession } from '../hooks/useSession';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

interface TabHeaderProps {
  caption: string;
  title: string;
  trailing?: ReactNode;
}

function Avatar(): ReactElement {
  const initial = useSession().account?.email?.charAt(0).toUpperCase();
  return (
    <View aria-hidden style={styles.avatar}>
      {initial ? (
        <AppText variant="title" color="primary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {initial}
        </AppText>
      ) : (
        <Icon name="account" size={24} />
      )}
    </View>
  );
}

export function TabHeader({ caption, title, trailing }: TabHeaderProps): ReactElement {
  const isAvatarShown = !useIsNarrowScreen();
  return (
    <Row style={styles.header}>
      {isAvatarShown && <Avatar />}
      <Column fill>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <AppText role="heading" variant="rowTitle" weight="bold">
          {title}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 62,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.brand,
  },
});
