import { account } from './account';
import { auth } from './auth';
import { catalogue } from './catalogue';
import { documentsSubject } from './documents/documentsSubject';
import { friends } from './friends';
import { groups, noteSharing } from './groups';
import { limits } from './limits';
import { safety } from './safety';
import type { Subject } from './Subject';

export const subjects: Subject[] = [
  limits,
  auth,
  account,
  documentsSubject(noteSharing),
  catalogue,
  groups,
  friends,
  safety,
];
