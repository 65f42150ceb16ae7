export class LocalCatalogueService {}
