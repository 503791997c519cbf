import type { DeviceLocale } from '@/domain/deviceLocale';

export interface System {
  getDeviceLocale(): DeviceLocale;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
