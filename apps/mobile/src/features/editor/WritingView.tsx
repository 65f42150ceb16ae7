import { InsertedReferences, type NoteDraft } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AtCaret } from './bar/AtCaret';
import { FindBar } from './bar/FindBar';
import { FormatBar } from './bar/FormatBar';
import { passagesOf } from './chips/passagesOf';
import { NoteHead } from './head/NoteHead';
import { LimitNotice } from './LimitNotice';
import { NoteNotices } from './NoteNotices';
import { TextSurface, WritingFrame, type Surface } from './surface';
import { StartOffer } from './templates/StartOffer';
import { useReferenceReading } from './useReferenceReading';

interface WritingViewProps {
  draft: NoteDraft;
  surface: Surface;
  folded: boolean;
  onShare(): void;
}

export const WritingView = observer(function WritingView({
  draft,
  surface,
  folded,
  onShare,
}: WritingViewProps): ReactNode {
  const [firstFocus] = useState(() => draft.isNew && (draft.title ? 'body' : 'title'));
  const [inserted] = useState(() => new InsertedReferences(draft));
  const reading = useReferenceReading(draft);

  useLayoutEffect(() => void (firstFocus === 'body' && surface.focus()), [firstFocus, surface]);
  useEffect(() => inserted.watch(), [inserted]);
  useEffect(() => surface.forgetUndo(), [surface, draft.undoEpoch]);

  return (
    <WritingFrame
      bar={
        <>
          {/* Down here they can come and go without moving the line being typed. */}
          <StartOffer draft={draft} surface={surface} />
          <NoteNotices draft={draft} />
          <LimitNotice draft={draft} />
          {surface.isFinding ? (
            <FindBar surface={surface} />
          ) : (
            <FormatBar
              inserted={inserted}
              surface={surface}
              language={reading.language}
              psalms={reading.psalmNumbering}
              near={passagesOf(draft).main}
            />
          )}
        </>
      }
    >
      <NoteHead
        draft={draft}
        folded={folded}
        autoFocus={firstFocus === 'title'}
        onTitleDone={() => surface.focus()}
        onShare={onShare}
      />
      <TextSurface surface={surface} reading={reading}>
        <AtCaret draft={draft} surface={surface} />
      </TextSurface>
    </WritingFrame>
  );
});
