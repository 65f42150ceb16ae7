export type CatalogueService = object;
