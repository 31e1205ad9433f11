import {
  CameraView,
  useCameraPermissions,
  type BarcodeScanningResult,
  type BarcodeType,
} from 'expo-camera';
import { use, useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { colors, radii, space, type Tone } from '@/constants/tokens';
import { Button } from './Button';
import { CoveredContext } from './covered';

// prettier-ignore
const barcodeTypes: BarcodeType[] = [
  'qr', 'ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14', 'codabar',
  'datamatrix', 'aztec', 'pdf417',
];

export type CameraFault = 'denied' | 'broken';

interface Props extends PropsWithChildren {
  tone: Tone;
  onScan(value: string): void;
  fallback(fault: CameraFault): ReactNode;
}

/** A viewfinder with a torch. What it reads is only ever text: nothing is opened. */
export function Scanner({ tone, onScan, fallback, children }: Props) {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const [isBroken, setBroken] = useState(false);
  const [torch, setTorch] = useState(false);
  const isCovered = use(CoveredContext);

  useEffect(() => {
    requestPermission().catch(() => setBroken(true));
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => returning.remove();
  }, [requestPermission, readPermission]);

  // The camera may keep the first handler that it was given.
  const latestOnScan = useRef(onScan);
  useEffect(() => {
    latestOnScan.current = onScan;
  });
  // Android's `data` is a tidied display value, and `raw` is what the code really holds.
  const handleScan = ({ raw, data }: BarcodeScanningResult) => latestOnScan.current(raw || data);

  if (permission?.granted === false) return fallback('denied');
  if (isBroken) return fallback('broken');
  return (
    <>
      <View style={styles.window}>
        {permission && !isCovered && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <CameraView
              facing="back"
              enableTorch={torch}
              barcodeScannerSettings={{ barcodeTypes }}
              onBarcodeScanned={handleScan}
              onMountError={() => setBroken(true)}
              style={styles.camera}
            />
          </View>
        )}
        <View
          role="img"
          aria-label="Camera viewfinder"
          style={[styles.finder, { borderColor: colors[tone] }]}
        />
        <Button
          compact
          kind={torch ? 'primary' : 'plain'}
          icon={torch ? 'zap' : 'zap-off'}
          label="Torch"
          role="switch"
          aria-checked={torch}
          onPress={() => setTorch(!torch)}
        />
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  camera: { flex: 1 },
  finder: { width: 220, height: 200, borderRadius: radii.bar, borderWidth: 3 },
});
