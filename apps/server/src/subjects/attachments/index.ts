import type { Subject } from '../../foundations/Subject';
import type { PhotoHooks } from '../documents';
import { attachmentRoutes } from './attachmentRoutes';
import { createAttachmentTables } from './createAttachmentTables';
import { matchStore } from './files/matchStore';
import { followMentions } from './mentions/followMentions';
import { photoBytesOf } from './mentions/mentionQueries';
import { removeExpired } from './removeAttachments';

export { readFileKey } from './files/fileKeys';
export { removeLooseFiles } from './files/looseFiles';
export { dropAllAttachments, eraseAttachments } from './removeAttachments';

export const attachments: Subject = {
  name: 'attachments',
  order: 65,
  migrations: [createAttachmentTables],
  routes: attachmentRoutes,
  afterRestore: matchStore,
  sweep: removeExpired,
};

export const photoHooks: PhotoHooks = { followMentions, photoBytesOf };
