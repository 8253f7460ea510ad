import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';

export const SYNC_MARKS = {
  synced: { label: 'Synced', icon: 'cloud-check-outline', color: 'textMuted' },
  pending: { label: 'Waiting to sync', icon: 'cloud-upload-outline', color: 'textMuted' },
  error: { label: 'Not synced yet. Katori will try again', icon: 'cloud-alert', color: 'danger' },
} satisfies Record<string, { label: string; icon: IconName; color: ColorName }>;

interface SyncMarkProps {
  syncState: keyof typeof SYNC_MARKS;
  isLabelHidden?: boolean;
}

export function SyncMark({ syncState, isLabelHidden }: SyncMarkProps): ReactElement {
  const { label, icon, color } = SYNC_MARKS[syncState];
  return (
    <Row gap="xs">
      <Icon name={icon} size={18} color={color} />
      {!isLabelHidden && (
        <AppText variant="detail" color={color}>
          {label}
        </AppText>
      )}
    </Row>
  );
}
