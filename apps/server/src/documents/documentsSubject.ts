import { collectionNames } from '@notebook/model';
import type { Subject } from '../Subject';
import { changeRoutes } from './changeRoutes';
import { collectionRoutes } from './collectionRoutes';
import { createDocumentTables } from './createDocumentTables';
import type { NoteSharing } from './NoteSharing';
import { createRefillsTable } from './refills/createRefillsTable';

export function documentsSubject(sharing: NoteSharing): Subject {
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
