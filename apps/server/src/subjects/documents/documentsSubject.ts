import { collectionNames } from '@notebook/model';
import type { Subject } from '../../foundations/Subject';
import { changeRoutes } from './routes/changeRoutes';
import { collectionRoutes } from './routes/collectionRoutes';
import { createDocumentTables } from './createDocumentTables';
import type { SharingHooks } from './SharingHooks';
import { createRefillsTable } from './refills/createRefillsTable';

export function documentsSubject(sharing: SharingHooks): Subject {
  return {
    name: 'documents',
    order: 40,
    migrations: [createDocumentTables, createRefillsTable],
    routes(api, context) {
      changeRoutes(api, context, sharing);
      for (const collection of collectionNames) collectionRoutes(api, context, sharing, collection);
    },
  };
}
