import { bySubject } from '../by-subject.js';
import { accounts } from './accounts.js';
import { lineage } from './lineage.js';
import { mail } from './mail.js';
import { mend } from './mend.js';
import { names } from './names.js';
import { requests } from './requests.js';
import { sailings } from './sailings.js';
import { timeline } from './timeline.js';

export const format3 = bySubject(3, {
  mend,
  lineage,
  requests,
  timeline,
  sailings,
  mail,
  names,
  accounts,
});
