import { MAX_RECORDING_SECONDS } from '@katori/core/schemas/limits';
import type { ReactElement } from 'react';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

export function RecordingBar({ recorder }: { recorder: VoiceRecorder }): ReactElement {
  return (
    <Row>
      <IconButton
        icon="close"
        label="Cancel recording"
        variant="outline"
        onPress={recorder.cancelRecording}
      />
      <Column fill align="center">
        <AppText variant="rowTitle" color="primary">
          Listening…
        </AppText>
        <AppText role="timer" variant="caption" color="textMuted" align="center">
          Speak in English · {MAX_RECORDING_SECONDS - recorder.elapsedSeconds} s left
        </AppText>
      </Column>
      <IconButton
        icon="stop"
        label="Finish recording"
        variant="solid"
        onPress={recorder.stopRecording}
      />
    </Row>
  );
}
