import type { Reading } from '../../../domain/near_me/position';

export interface Locator {
  /** The phone's own location switch, whatever this app is allowed. */
  isSwitchedOn(): Promise<boolean>;
  mayUseGps(): Promise<boolean>;
  read(options: {
    enableHighAccuracy: boolean;
    timeout: number;
    maximumAge: number;
  }): Promise<Reading>;
  openSettings(failure: 'blocked' | 'off'): Promise<void>;
}
