import type { NewReply, GroupWords } from '@notebook/model';
import type { GroupService } from '../../../ports';

/** Something that a member does in a group and that can wait for a signal. Each can be repeated. */
export type Act = { id: string } & (
  | { kind: 'reply' | 'edit'; shareId: string; words: NewReply }
  | { kind: 'amen'; shareId: string; on: boolean }
  | { kind: 'replyRemoval'; shareId: string }
  | { kind: 'prayer'; words: GroupWords }
  | { kind: 'update'; prayerId: string; words: GroupWords }
  | { kind: 'prayed' | 'answered'; on: boolean }
  | { kind: 'prayerRemoval' }
);

/** A later act with the same key takes the place of one that still waits. */
export function keyOf(act: Act): string {
  return `${'on' in act ? act.kind : 'words'}/${act.id}`;
}

export function perform(service: GroupService, groupId: string, act: Act): Promise<void> {
  const { id } = act;
  switch (act.kind) {
    case 'reply':
      return service.sendReply({ groupId, shareId: act.shareId }, id, act.words);
    case 'edit':
      return service.editReply({ groupId, shareId: act.shareId }, id, act.words);
    case 'amen':
      return service.setAmen({ groupId, shareId: act.shareId }, id, act.on);
    case 'replyRemoval':
      return service.deleteReply({ groupId, shareId: act.shareId }, id);
    case 'prayer':
      return service.askForPrayer(groupId, id, act.words);
    case 'update':
      return service.updatePrayer(groupId, act.prayerId, id, act.words);
    case 'prayed':
    case 'answered':
      return service.markPrayer(groupId, id, act.kind, act.on);
    case 'prayerRemoval':
      return service.deletePrayer(groupId, id);
  }
}
