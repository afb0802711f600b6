import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { ErrorState } from '../../../components/ErrorState';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { Sheet } from '../../../components/Sheet';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import type { CallKind } from '../../../services/calls/types';
import { useCallStore } from '../../../stores/callStore';
import { UpgradePrompt } from '../../Room/components/UpgradePrompt';
import { useVideoUpgrade } from '../../Room/hooks/useVideoUpgrade';
import { useCall } from '../hooks/useCall';
import { styles } from '../styles/CallScreen.styles';
import { CallCaptions } from './CallCaptions';
import { CallControls } from './CallControls';
import { InterpretationBar } from './InterpretationBar';
import { MemberGrid } from './MemberGrid';

interface ActiveCallProps {
  room: RoomResponse;
  kind: CallKind;
  onRetry: () => void;
  onLeave: () => void;
}

export function ActiveCall({ room, kind, onRetry, onLeave }: ActiveCallProps) {
  const { t } = useTranslation();
  const { actions, isCameraDenied, dismissCameraDenial } = useCall(room, kind, onLeave);
  const { requestVideo, upgradePromptProps } = useVideoUpgrade(room, actions.startCamera);
  const errorCode = useCallStore((state) => state.errorCode);

  if (errorCode !== null) {
    return (
      <ErrorState
        title={t('calls.status.failed')}
        message={getErrorCodeMessage(errorCode, t)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <>
      <View style={styles.stage}>
        <MemberGrid room={room} />
        <CallCaptions />
      </View>
      <InterpretationBar room={room} />
      <CallControls actions={actions} onRequestVideo={requestVideo} onLeave={onLeave} />
      <UpgradePrompt {...upgradePromptProps} />
      <Sheet isVisible={isCameraDenied} title={t('calls.camera')} onClose={dismissCameraDenial}>
        <PermissionDenied permission="camera" onRetry={() => actions.startCamera()} />
      </Sheet>
    </>
  );
}
