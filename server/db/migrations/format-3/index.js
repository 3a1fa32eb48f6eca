import { bySubject } from '../by-subject.js';
import { mail } from './mail.js';
import { names } from './names.js';
import { requests } from './requests.js';
import { sailings } from './sailings.js';
import { timeline } from './timeline.js';

export const format3 = bySubject(3, { requests, timeline, sailings, mail, names });
