import type { Device } from '../device/device';
import { prepareAppFolder } from './appFolder';
import { capture } from './capture';
import { exchange } from './exchange';
import { media } from './mediaFiles';
import { portable } from './portable';
import { openSqlite } from './sqlite';
import { temp } from './tempFiles';

export const phone: Device = {
  ...portable,
  openSqlite: async () => openSqlite({ location: prepareAppFolder() }),
  media,
  temp,
  exchange,
  capture,
};
