import {
  builtInTemplates,
  cleanText,
  compareNames,
  findNamedReferences,
  nameKey,
  noteLimits,
  templateBodyOf,
  timestampOf,
  type Language,
  type Note,
  type SavedTemplate,
  type Template,
} from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { NoteDraft, NoteFields } from '../notes/NoteDraft';

/** The built-in templates and the user's own. Observable. */
export class TemplateStore {
  constructor(
    private readonly workspace: Pick<WorkspaceCore, 'replica' | 'preferences' | 'ports'>,
  ) {}

  get saved(): SavedTemplate[] {
    return [...this.workspace.replica.all('templates')].sort((a, b) =>
      compareNames(a.name, b.name),
    );
  }

  /** What new notes start with. It may name one that has been deleted. */
  get defaultId(): string | null {
    return this.workspace.preferences.values.defaultTemplateId ?? null;
  }

  /** The user's own come first. */
  all(language: Language): Template[] {
    return [...this.saved, ...builtInTemplates(language)];
  }

  find(id: string | null | undefined, language: Language): Template | undefined {
    return id ? this.all(language).find((template) => template.id === id) : undefined;
  }

  named(name: string): SavedTemplate | undefined {
    return this.saved.find((template) => nameKey(template.name) === nameKey(name));
  }

  setDefault(id: string | null): void {
    this.workspace.preferences.update({ defaultTemplateId: id });
  }

  /** What a new note gets from the template that it names, or else from the default. */
  startOf({ templateId = this.defaultId, language }: Note): NoteFields {
    const template = this.find(templateId, language);
    return template ? fieldsOf(template) : {};
  }

  /** The note's text is empty, or its template as that was given. */
  isUnwritten({ body, note }: NoteDraft): boolean {
    return body === '' || body === this.find(note.templateId, note.language)?.body;
  }

  /** Takes the place of an unwritten text, and goes below any other, which it returns the way to undo. */
  apply(draft: NoteDraft, template: Template): (() => void) | void {
    if (this.isUnwritten(draft)) return draft.prefill(fieldsOf(template));
    const { templateId = null } = draft.note;
    const added = (draft.body.endsWith('\n') ? '' : '\n') + template.body;
    draft.update({ templateId: template.id, body: draft.body + added });
    return () => {
      if (draft.body.endsWith(added))
        draft.update({ templateId, body: draft.body.slice(0, draft.body.length - added.length) });
    };
  }

  takeAway(draft: NoteDraft): void {
    if (this.isUnwritten(draft)) draft.prefill({ templateId: null, body: '' });
  }

  canSave(text: string): boolean {
    return text.length <= noteLimits.body && templateBodyOf(text).trim() !== '';
  }

  /** It replaces the user's own of that name. Returns the way to undo. */
  save(
    name: string,
    {
      body,
      language,
      psalmNumbering = 'hebrew',
    }: Pick<Note, 'body' | 'language' | 'psalmNumbering'>,
  ): () => void {
    const { replica, ports } = this.workspace;
    const replaced = this.named(name);
    const id = replaced?.id ?? ports.newId();
    replica.save('templates', {
      ...replaced,
      id,
      name: cleanText(name.trim()),
      body: cleanText(templateBodyOf(body)),
      language,
      psalmNumbering,
      updatedAt: timestampOf(ports.clock.now()),
    });
    return () => this.putBack(id, replaced);
  }

  rename(id: string, name: string): void {
    const { replica } = this.workspace;
    const template = replica.get('templates', id);
    if (template) replica.save('templates', { ...template, name: cleanText(name.trim()) });
  }

  /** Returns the way to undo. */
  remove(id: string): () => void {
    const removed = this.workspace.replica.get('templates', id);
    this.workspace.replica.remove('templates', id);
    return () => this.putBack(id, removed);
  }

  private putBack(id: string, template: SavedTemplate | undefined) {
    if (template) this.workspace.replica.save('templates', template);
    else this.workspace.replica.remove('templates', id);
  }
}

function fieldsOf({ id, body, language, psalmNumbering = 'hebrew' }: Template): NoteFields {
  // Only a psalm in its text is a reason to overrule the writer's numbering.
  const citesPsalm = findNamedReferences(body, language, psalmNumbering).some(
    ({ reference }) => reference.bookCode === 'PSA',
  );
  return { templateId: id, body, language, ...(citesPsalm && { psalmNumbering }) };
}
