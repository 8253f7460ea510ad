import type { ReactElement } from 'react';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import type { LogMode } from '../../navigation/navigation.types';
import { Button } from '../Button';
import { Row } from '../Row';

export function LogButtons(): ReactElement {
  const navigation = useMainNavigation();
  const openLog = (mode: LogMode) =>
    navigation.navigate('Tabs', { screen: 'Log', params: { mode } });
  return (
    <Row align="stretch">
      <Button label="Scan" icon="camera" fill onPress={() => openLog('scan')} />
      <Button
        label="Voice"
        icon="microphone"
        variant="soft"
        fill
        onPress={() => openLog('voice')}
      />
      <Button
        label="Type"
        icon="keyboard-outline"
        variant="soft"
        fill
        onPress={() => openLog('type')}
      />
    </Row>
  );
}
