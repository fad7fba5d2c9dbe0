const SCAN_INTERVAL_MS = 150;

function captureFrame(
  video: HTMLVideoElement,
  canvas: HTMLCanvasElement,
): ImageData | undefined {
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context?.drawImage(video, 0, 0);
  return context?.getImageData(0, 0, canvas.width, canvas.height);
}

/** Shows the camera in `video` and resolves to the text of the first QR code. Rejects once `signal` aborts. */
export async function scanQrCode(
  video: HTMLVideoElement,
  signal: AbortSignal,
): Promise<string> {
  const { default: decodeQrCode } = await import('jsqr');
  signal.throwIfAborted();
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 640 },
  });
  const canvas = document.createElement('canvas');
  try {
    video.srcObject = stream;
    await video.play();
    while (true) {
      signal.throwIfAborted();
      const frame = captureFrame(video, canvas);
      const text =
        frame && decodeQrCode(frame.data, frame.width, frame.height)?.data;
      if (text) {
        return text;
      }
      await new Promise(resolve => setTimeout(resolve, SCAN_INTERVAL_MS));
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}
