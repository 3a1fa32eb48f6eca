import { bySubject } from '../by-subject.js';
import { mail } from './mail.js';
import { requests } from './requests.js';

export const format3 = bySubject(3, { requests, mail });
