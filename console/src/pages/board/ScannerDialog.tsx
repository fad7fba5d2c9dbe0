import { useEffect, useEffectEvent, useRef, useState } from 'react';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import styles from './Board.module.css';
import { scanQrCode } from './scanQrCode';

interface ScannerDialogProps {
  onScan: (text: string) => void;
  onClose: () => void;
}

export default function ScannerDialog({ onScan, onClose }: ScannerDialogProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const handleScan = useEffectEvent(onScan);

  useEffect(() => {
    const abortController = new AbortController();
    if (videoRef.current) {
      scanQrCode(videoRef.current, abortController.signal).then(
        text => handleScan(text),
        () => setHasFailed(!abortController.signal.aborted),
      );
    }
    return () => abortController.abort();
  }, []);

  return (
    <Dialog
      title="Scan a pickup code"
      description="Point the camera at the QR code on the traveler's phone."
      size="small"
      onClose={onClose}
    >
      {hasFailed ? (
        <Notice tone="error" title="The camera is not available">
          Allow camera access in this browser's site settings, or type the code
          instead.
        </Notice>
      ) : (
        <video
          ref={videoRef}
          aria-label="Camera preview"
          className={styles.cameraPreview}
          muted
          playsInline
        />
      )}
    </Dialog>
  );
}
