import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';

export interface CameraPermission {
  /** Never prompts. */
  isGranted(): Promise<boolean>;
  /** Prompts if the system still allows that, and resolves to whether access is granted. */
  request(): Promise<boolean>;
}

export interface QrScannerProps {
  /** Repeats for as long as a QR code is in view. */
  onScan(text: string): void;
  onError(): void;
}

export interface PendingInvite {
  code: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}

export interface TroupeDevices {
  cameraPermission: CameraPermission;
  /** Fills its parent with the back camera. Needs the camera permission. */
  QrScanner: ComponentType<QrScannerProps>;
  /** The last invite link that opened the app, until its reader resets it to null. */
  pendingInvite: StoreApi<PendingInvite | null>;
}
