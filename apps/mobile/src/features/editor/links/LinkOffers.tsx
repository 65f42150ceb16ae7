import type { LinkTarget } from '@notebook/model';
import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useNoteChoices } from '@/components/aside';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip, Text, touchTarget } from '@/ui';
import type { Surface } from '../surface';
import { useLinkTarget } from './useLinkTarget';

const mostOffered = 6;

interface LinkOffersProps {
  surface: Surface;
  sought: string;
}

/** The notes that fit what is being typed after `[[`. The keyboard stays, and Enter takes the first. */
export const LinkOffers = observer(function LinkOffers({
  surface,
  sought,
}: LinkOffersProps): ReactNode {
  const { t } = useTranslation();
  const choices = useNoteChoices(sought);
  const offers = choices.best(mostOffered).map(useLinkTarget());
  const isSettled = sought.trim() !== '' && choices.text === sought && !choices.isRunning;
  const { id, title } = (isSettled && offers[0]) || {};
  useEffect(() => {
    if (!id || !title) return;
    surface.offerLink({ sought, note: { id, title } });
    return () => surface.offerLink(null);
  }, [surface, sought, id, title]);

  function link(note: LinkTarget) {
    surface.linkTo(note);
    surface.focus();
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 8, alignItems: 'center', minHeight: touchTarget }}
    >
      {offers.map((note) => (
        <Chip
          key={note.id}
          icon={Link}
          label={note.title}
          aria-label={t('links.linkTo', { title: note.title })}
          onPress={() => link(note)}
          style={{ maxWidth: 260 }}
        />
      ))}
      {offers.length === 0 && !choices.isRunning && (
        <Text variant="caption" color="muted">
          {t('links.none')}
        </Text>
      )}
    </ScrollView>
  );
});
