import {
  compareNames,
  findBook,
  newSavedTheme,
  referenceSpan,
  starterThemes,
  timestampOf,
  type List,
  type Theme,
} from '@notebook/model';
import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { isServerDown } from '../../ports';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { JsonCache } from '../JsonCache';
import type { ListStore } from '../lists';
import { foldForSearch, matchesQuery, parseQuery } from '../search';

type Dependencies = Pick<WorkspaceCore, 'ports' | 'area' | 'replica' | 'preferences' | 'onClose'>;

/** The catalogue: the server's latest word, else the one cached, else the starter themes. */
export class ThemeStore {
  /** How the last attempt to reach the server ended. Null until one has. */
  freshness: 'current' | 'offline' | 'server-down' | null = null;
  private catalogue: Theme[] | null = null;
  private refreshing: Promise<void> | null = null;
  private readonly cache: JsonCache;

  constructor(
    private readonly workspace: Dependencies,
    private readonly lists: ListStore,
  ) {
    makeObservable<this, 'catalogue' | 'savedIds'>(this, {
      freshness: observable,
      catalogue: observableRef,
      all: computed,
      savedIds: computed,
    });
    this.cache = new JsonCache(workspace.area, 'catalogue/');
    const unsubscribe = workspace.ports.lifecycle.subscribe((event) => {
      if (event === 'online' && this.freshness === 'offline') void this.refresh();
    });
    workspace.onClose(() => {
      this.cache.close();
      unsubscribe();
    });
  }

  /** False until the first `refresh` has read the device's copy. */
  get loaded(): boolean {
    return this.catalogue !== null;
  }

  /** By title, in the interface language. */
  get all(): Theme[] {
    const { language } = this.workspace.preferences;
    return [...(this.catalogue ?? [])].sort((a, b) =>
      compareNames(a.title[language], b.title[language], language),
    );
  }

  find(id: string): Theme | undefined {
    return this.catalogue?.find((theme) => theme.id === id);
  }

  /** Read as the Notebook's search reads: words, phrases, passages and their names. Titles come first. */
  search(text: string): Theme[] {
    const { language, psalms } = this.workspace.preferences;
    const query = parseQuery(text, language, psalms);
    const matching = (partsOf: (theme: Theme) => string[]) =>
      this.all.filter((theme) =>
        matchesQuery(query, {
          holds: (term) => foldForSearch(partsOf(theme).join('\n')).includes(term),
          spans: theme.references.map(referenceSpan),
        }),
      );
    const byTitle = matching(({ title }) => [title[language]]);
    // With its books' names, a name that is half typed finds it already.
    const byRest = matching(({ title, description, references }) => [
      title[language],
      description[language],
      ...references.map(({ bookCode }) => findBook(bookCode)!.names[language]),
    ]);
    return [...new Set([...byTitle, ...byRest])];
  }

  isSaved(themeId: string): boolean {
    return this.savedIds.has(themeId);
  }

  save(themeId: string): void {
    if (this.isSaved(themeId)) return;
    const { replica, ports } = this.workspace;
    replica.save('savedThemes', newSavedTheme(themeId, timestampOf(ports.clock.now())));
  }

  unsave(themeId: string): void {
    const { replica } = this.workspace;
    for (const saved of replica.all('savedThemes')) {
      if (saved.themeId === themeId) replica.remove('savedThemes', saved.id);
    }
  }

  /** The list is the user's own: nothing that later happens to the theme changes it. */
  copy(theme: Theme): List {
    const name = theme.title[this.workspace.preferences.language];
    return this.lists.create(name, theme.references, theme.id);
  }

  /** Shows the device's copy at once, then asks the server. Never rejects. */
  refresh(): Promise<void> {
    return (this.refreshing ??= this.load().finally(() => (this.refreshing = null)));
  }

  private get savedIds(): Set<string> {
    return new Set(this.workspace.replica.all('savedThemes').map((saved) => saved.themeId));
  }

  private async load() {
    if (!this.loaded) {
      const cached = await this.cache.read<Theme[]>('themes');
      runInAction(() => (this.catalogue = cached ?? starterThemes()));
    }
    let failure: unknown;
    const themes = await this.workspace.ports.services.catalogue.themes().catch((error) => {
      failure = error;
      return null;
    });
    runInAction(() => {
      this.freshness = themes ? 'current' : isServerDown(failure) ? 'server-down' : 'offline';
      this.catalogue = themes ?? this.catalogue;
    });
    if (themes) await this.cache.write([['themes', themes]]);
  }
}
