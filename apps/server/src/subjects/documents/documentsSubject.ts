import { collectionNames } from '@notebook/model';
import type { Subject } from '../../foundations/Subject';
import { changeRoutes } from './routes/changeRoutes';
import { collectionRoutes } from './routes/collectionRoutes';
import { createDocumentTables } from './createDocumentTables';
import type { DocumentHooks } from './DocumentHooks';
import { compactWriteLog } from './log/compactWriteLog';
import { addOwnQuota } from './quota/addOwnQuota';
import { addPhotoFlag } from './quota/addPhotoFlag';
import { addStoredBytes } from './quota/addStoredBytes';
import { addUnknownDeletions } from './quota/unknownDeletions';
import { createRefillsTable } from './refills/createRefillsTable';

export function documentsSubject(hooks: DocumentHooks): Subject {
  return {
    name: 'documents',
    order: 40,
    migrations: [
      createDocumentTables,
      createRefillsTable,
      addStoredBytes,
      addPhotoFlag,
      addUnknownDeletions,
      compactWriteLog,
      addOwnQuota,
    ],
    routes(api, context) {
      changeRoutes(api, context, hooks);
      for (const collection of collectionNames) collectionRoutes(api, context, hooks, collection);
    },
  };
}
