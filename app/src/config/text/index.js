// The one catalogue of what the app says. The rules' own refusals are in domain/messages.js.
import { account } from './account';
import { common } from './common';
import { privacy } from './privacy';
import { shipment } from './shipment';
import { staff } from './staff';
import { tracking } from './tracking';

export const text = { ...common, ...account, ...shipment, ...tracking, ...staff, privacy };
