import type { ReactNode } from 'react';
import { MissingAppPrompt, WhichBible } from '@/components/bibleApp';
// Not through these features' indexes, which would load their screens before the list is drawn.
import { AwaitedPhoto } from '@/features/editor/photos/AwaitedPhoto';
import { UndoDeletion } from '@/features/history/UndoDeletion';
import { ReadingCompanion } from '@/features/reading/ReadingCompanion';
import { WorkspaceLayout } from '@/features/shell';
import { SessionPrompts } from '@/features/sign-in';

export const unstable_settings = { anchor: '(tabs)' };

export default function Layout(): ReactNode {
  return (
    <WorkspaceLayout>
      <MissingAppPrompt />
      <WhichBible />
      <UndoDeletion />
      <AwaitedPhoto />
      <SessionPrompts />
      <ReadingCompanion />
    </WorkspaceLayout>
  );
}
