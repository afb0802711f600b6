import { CameraView, type CameraType } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Overlay } from '../../../components/overlay/Overlay';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useCameraPermission } from '../../../hooks/useCameraPermission';

const FRAME_POLL_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 50;

/** In a browser, expo-camera reports that it is ready before the video has its first frame. */
async function takePictureWhenReady(camera: CameraView | null): Promise<string | null> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return (await camera?.takePictureAsync())?.uri ?? null;
    } catch (error) {
      const isWaitingForFrame = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
      if (!isWaitingForFrame || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, FRAME_POLL_INTERVAL_MS));
    }
  }
}

interface CameraCaptureProps {
  /** Receives a function that takes the picture and resolves with its URI. */
  onCapture: (takePicture: () => Promise<string | null>) => void;
  onClose: () => void;
}

export function CameraCapture({ onCapture, onClose }: CameraCaptureProps) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useCameraPermission();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const title = t('companion.photo.take');

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  function capturePhoto() {
    setStatus('capturing');
    onCapture(() => takePictureWhenReady(cameraRef.current));
  }

  function renderContent() {
    if (permission === 'denied') return <PermissionDenied permission="camera" onRetry={requestPermission} />;
    if (status === 'failed') {
      return <ErrorState title={t('companion.photo.cameraFailed')} onRetry={() => setStatus('starting')} />;
    }
    return (
      <>
        <View style={styles.viewfinder}>
          {permission === 'granted' && (
            <CameraView
              ref={cameraRef}
              facing={facing}
              onCameraReady={() => setStatus('ready')}
              onMountError={() => setStatus('failed')}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.controls}>
          <View style={styles.spacer} />
          <IconButton
            icon="camera"
            variant="primary"
            size={72}
            accessibilityLabel={title}
            isDisabled={status !== 'ready'}
            onPress={capturePhoto}
          />
          <IconButton
            icon="camera-reverse-outline"
            accessibilityLabel={t('companion.photo.switchCamera')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </>
    );
  }

  return (
    <Overlay accessibilityLabel={title} onRequestClose={onClose}>
      <Screen header={<ScreenHeader title={title} onBack={onClose} />}>{renderContent()}</Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, borderRadius: radii.xl, backgroundColor: colors.black, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  spacer: { width: sizes.touchTarget },
});
