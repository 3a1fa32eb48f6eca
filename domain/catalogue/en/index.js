import { account } from './account.js';
import { change } from './change.js';
import { common } from './common.js';
import { desk } from './desk.js';
import { errors } from './errors.js';
import { mail } from './mail.js';
import { news } from './news.js';
import { port } from './port.js';
import { privacy } from './privacy.js';
import { rules } from './rules.js';
import { sailingDesk } from './sailingDesk.js';
import { shipment } from './shipment.js';
import { staff } from './staff.js';
import { timeline } from './timeline.js';
import { tracking } from './tracking.js';
import { vehicle } from './vehicle.js';

export const en = {
  ...common,
  ...account,
  ...shipment,
  ...vehicle,
  ...tracking,
  ...timeline,
  ...news,
  ...port,
  ...staff,
  change,
  ...desk,
  ...sailingDesk,
  privacy,
  mail,
  messages: { ...rules, ...errors },
};
