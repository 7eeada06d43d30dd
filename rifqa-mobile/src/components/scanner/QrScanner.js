import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../feedback/Banner';
import { Button } from '../forms/Button';
import { IconButton } from '../forms/IconButton';
import { loadQrDecoder } from './qrDecoder';
import { useRepeatFilter } from './repeatFilter';
import { Viewfinder } from './Viewfinder';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const MIN_HEIGHT = 170;
const MAX_HEIGHT = 320;
// Leaves room for a header above the camera and a result below it.
const RESERVED_HEIGHT = 470;
const VIEWFINDER_RATIO = 0.76;

function CameraNotice({ title, message, action }) {
  return (
    <Banner tone="coin" icon="videocam-off" title={title} message={message}>
      <Button isCompact variant="secondary" {...action} />
    </Banner>
  );
}

function CameraFrame({ isActive, onBarcodeScanned, ...viewfinderProps }) {
  const { t } = useTranslation();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.max(MIN_HEIGHT, Math.min(availableHeight, MAX_HEIGHT));
  const [status, setStatus] = useState('loading');
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (!isActive || status !== 'loading') return;
    loadQrDecoder().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [isActive, status]);

  if (status === 'failed') {
    return (
      <CameraNotice
        title={t('scanner.failedTitle')}
        message={t('scanner.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
      />
    );
  }
  return (
    <View className="overflow-hidden rounded-dialog bg-black" style={{ height }}>
      <View accessible role="img" aria-label={t('scanner.preview')} className="flex-1">
        {isActive && status === 'ready' ? (
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={onBarcodeScanned}
            onMountError={() => setStatus('failed')}
          />
        ) : null}
        <Viewfinder size={height * VIEWFINDER_RATIO} {...viewfinderProps} />
      </View>
      <View className="absolute bottom-3 end-3">
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          isPrimary={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

/**
 * A framed camera that asks for its permission and calls `onScan(text)` once per QR shown to it.
 * `deniedMessage` says what to do without the camera. `tone` and `caption` show a result over it.
 */
export function QrScanner({ onScan, isPaused = false, deniedMessage, tone, caption }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });
  const handleBarcode = useRepeatFilter({ onScan, isPaused });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return undefined;
    // The user may come back from the system settings with the permission granted.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [isDenied, readPermission]);

  if (isDenied) {
    return (
      <CameraNotice
        title={t('scanner.deniedTitle')}
        message={deniedMessage ?? t('scanner.deniedMessage')}
        action={
          permission.canAskAgain
            ? { label: t('scanner.allow'), onPress: requestPermission }
            : { label: t('scanner.openSettings'), onPress: () => Linking.openSettings() }
        }
      />
    );
  }
  return (
    <CameraFrame
      isActive={isFocused && Boolean(permission)}
      tone={tone}
      caption={caption}
      onBarcodeScanned={handleBarcode}
    />
  );
}
