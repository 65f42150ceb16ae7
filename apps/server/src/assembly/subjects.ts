import { account } from '../subjects/account';
import { attachments, photoHooks } from '../subjects/attachments';
import { auth } from '../subjects/auth';
import { catalogue } from '../subjects/catalogue';
import { documentsSubject } from '../subjects/documents/documentsSubject';
import { friends } from '../subjects/friends';
import { groups, sharingHooks } from '../subjects/groups';
import { limits } from '../foundations/limits/limitsSubject';
import { followAlertTime, notifications } from '../subjects/notifications';
import { safety } from '../subjects/safety';
import type { Subject } from '../foundations/Subject';

export const subjects: Subject[] = [
  limits,
  auth,
  account,
  documentsSubject({
    ...sharingHooks,
    ...photoHooks,
    async documentsWritten(...write) {
      await sharingHooks.documentsWritten(...write);
      await followAlertTime(...write);
    },
  }),
  catalogue,
  groups,
  attachments,
  friends,
  safety,
  notifications,
];
