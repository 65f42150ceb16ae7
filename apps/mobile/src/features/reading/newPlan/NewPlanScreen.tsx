import { PlanForm } from '@notebook/client';
import { booksOfCanon, planLimits } from '@notebook/model';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import {
  Button,
  centeredColumn,
  Divider,
  Screen,
  ScreenContent,
  Text,
  TextField,
  usePageInsets,
} from '@/ui';
import { BookChoice } from './BookChoice';
import { BookSets } from './BookSets';
import { planFacts } from '../planFacts';
import { PlanLength } from './PlanLength';
import { RestDays } from './RestDays';

const testaments = ['oldTestament', 'newTestament'] as const;

// Up to this many books make a good name by themselves.
const booksInName = 3;

export const NewPlanScreen = observer(function NewPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { reading, preferences } = useWorkspace();
  const [form] = useState(() => new PlanForm(preferences.values.canonSize, reading.today));
  const canon = booksOfCanon(form.canonSize);
  const { bottom } = usePageInsets();
  const names = form.books.map((book) => book.names[language]);
  const fallbackTitle =
    names.length > 0 && names.length <= booksInName
      ? names.join(', ')
      : t('reading.own.defaultName');

  function start() {
    reading.createPlan(form.outline(fallbackTitle));
    router.dismissTo('/reading');
  }

  return (
    <Screen>
      <DetailHeader title={t('reading.own.title')} parent="/reading" besideList />
      <ScreenContent>
        <TextField
          label={t('reading.own.name')}
          placeholder={fallbackTitle}
          limit={planLimits.title}
          value={form.title}
          onChangeText={(title) => form.update({ title })}
        />
        <PlanLength form={form} />
        <RestDays form={form} />
        {testaments.map((testament) => (
          <BookChoice
            key={testament}
            title={t(`reading.own.${testament}`)}
            books={canon.filter(
              ({ section }) => (section === 'new') === (testament === 'newTestament'),
            )}
            chosen={new Set(form.chosen)}
            onChange={(codes, chosen) => form.choose(codes, chosen)}
          />
        ))}
      </ScreenContent>
      <Divider />
      <View style={[centeredColumn, styles.footer, { marginBottom: bottom }]}>
        <BookSets form={form} />
        <Outcome form={form} />
        <Button label={t('reading.plan.start')} disabled={!form.isComplete} onPress={start} />
      </View>
    </Screen>
  );
});

const Outcome = observer(function Outcome({ form }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const { chapterCount, dayCount, wantedDays } = form;

  function outcome(): string {
    if (chapterCount === 0) return t('reading.own.chooseBooks');
    if (wantedDays === null) return t('reading.chapters', { count: chapterCount });
    const finishes = t('reading.pace.finishes', { date: dates.full(form.finishesOn) });
    const facts = `${planFacts(t, chapterCount, dayCount)} · ${finishes}`;
    return dayCount < wantedDays ? `${facts}\n${t('reading.own.shortened')}` : facts;
  }

  return (
    <Text aria-live="polite" variant="caption" color="muted" center>
      {outcome()}
    </Text>
  );
});

const styles = StyleSheet.create({ footer: { paddingVertical: 12, gap: 8 } });
