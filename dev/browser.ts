import type { Device } from '../src/device/device';
import { portable } from '../src/phone/portable';
import { openSqlite } from '../src/phone/sqlite';
import { capture } from './capture';
import { exchange } from './exchange';
import { media } from './mediaFiles';
import { temp } from './tempFiles';

/** The phone's own adapters wherever they run in a browser, and stand-ins for the rest. */
export const browser: Device = {
  ...portable,
  openSqlite: () => openSqlite({}),
  media,
  temp,
  exchange,
  capture,
};
