export interface QrCameraProps {
  active: boolean;
  torch: boolean;
  /** Called for frame after frame while a QR is in sight. */
  onRead: (texts: string[]) => void;
  onReady: (camera: { hasTorch: boolean }) => void;
  /** There is no camera, or it would not start. Keep this function's identity stable. */
  onUnavailable: () => void;
}
