import { finishOf, MAX_COMFORT_OFFSET_C, type Feedback, type Forecast } from '@cwg/contracts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import {
  Card,
  Choice,
  Column,
  FieldError,
  Hint,
  Section,
  ThemedText,
  useNow,
  useSpoken,
  useTask,
} from '@/components/ui';
import { useFigures, usePreferences } from '@/features/preferences/application/preferences';
import { momentLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { giveFeedback } from '../../application/feedback';
import { plannedRides } from '../../application/planned-rides';
import { outfitAtStart } from '../wear/headline';

const words = strings.feedback;

function useOutcome(feedback: Feedback | undefined): string | undefined {
  const { comfortOffsetC } = usePreferences();
  const figures = useFigures();
  if (feedback !== 'cold' && feedback !== 'warm') return feedback && words.unmoved;
  const limitC = feedback === 'cold' ? -MAX_COMFORT_OFFSET_C : MAX_COMFORT_OFFSET_C;
  return comfortOffsetC === limitC
    ? words.atLimit[feedback](figures.of('temperatureChange', MAX_COMFORT_OFFSET_C))
    : words.moved[feedback](figures.of('temperatureChange', 1));
}

function Question({ forecast, onAnswer }: { forecast: Forecast; onAnswer?(): void }): ReactNode {
  const figures = useFigures(forecast);
  const [tapped, setTapped] = useState<Feedback>();
  const [given, setGiven] = useState<Feedback>();
  const { run, busy, failure } = useTask(async (feedback: Feedback) => {
    onAnswer?.();
    setTapped(feedback);
    await giveFeedback(forecast.id, feedback);
    setGiven(feedback);
  });
  const outcome = useOutcome(busy || failure ? undefined : given);
  useSpoken(outcome);

  return (
    <Section title={words.question}>
      <Card>
        <Column gap="hair">
          <ThemedText kind="strong">{outfitAtStart(forecast.recommendation).title}</ThemedText>
          <Hint>{`${forecast.routeName} · ${momentLabel(forecast.startAt, figures)}`}</Hint>
        </Column>
        <Choice
          label={words.question}
          options={words.answers}
          value={busy ? tapped : (given ?? forecast.feedback ?? undefined)}
          onChange={run}
        />
        {busy && <Hint>{words.saving}</Hint>}
        {outcome && <ThemedText kind="small">{outcome}</ThemedText>}
        <FieldError>{failure?.message}</FieldError>
      </Card>
    </Section>
  );
}

/** Home asks once. The answer stays, to be read or changed, until the rider moves on. */
export function LastRideFeedback(): ReactNode {
  const unrated = plannedRides.use((rides) => rides?.unrated);
  const [answered, setAnswered] = useState<Forecast>();
  useFocusEffect(useCallback(() => () => setAnswered(undefined), []));
  const ride = answered ?? unrated;
  return ride && <Question key={ride.id} forecast={ride} onAnswer={() => setAnswered(ride)} />;
}

/** On the forecast of a ride that Home asked about, where the answer can be changed later. */
export function FeedbackOn({ forecast }: { forecast: Forecast }): ReactNode {
  const isOver = useNow() >= Date.parse(finishOf(forecast));
  const asked = plannedRides.use((rides) => rides?.unrated?.id === forecast.id);
  return (asked || (isOver && forecast.feedback)) && <Question forecast={forecast} />;
}
