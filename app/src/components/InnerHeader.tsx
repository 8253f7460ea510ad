import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface InnerHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** Replaces the default of going back one screen. */
  onBack?: () => void;
}

export function InnerHeader({ title, trailing, onBack }: InnerHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon="chevron-left"
        label="Back"
        variant="outline"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText role="heading" variant="title" fill>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});
