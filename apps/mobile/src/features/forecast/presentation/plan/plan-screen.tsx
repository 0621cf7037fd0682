import { SPEED_FIELD } from '@cwg/advice';
import type { Route } from '@cwg/contracts';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import {
  Action,
  Choice,
  Column,
  ThemedText,
  Field,
  Hint,
  ItemPage,
  Page,
  FieldError,
  Row,
  Section,
  TimeField,
  useNow,
} from '@/components/ui';
import { PlatformCredits } from '@/features/connections/presentation/platform-credit';
import { useFigures, usePreferences } from '@/features/preferences/application/preferences';
import { loadRoute, routeList } from '@/features/routes/application/routes';
import { DeleteRoute } from '@/features/routes/presentation/delete-route';
import { routeFacts } from '@/features/routes/presentation/route-facts';
import { me } from '@/features/session/application/me';
import { durationLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import {
  DAY_FORMAT,
  durationText,
  newPlanForm,
  planRide,
  type PlanForm,
} from '../../application/ride-plan';
import { ForecastAction } from './forecast-action';
import { StartFromHere } from './start-from-here';

const words = strings.plan;
const DAYS_AHEAD = 7;

function dayOptions(now: number): Record<string, string> {
  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => {
    const day = moment(now).add(ahead, 'days');
    return [day.format(DAY_FORMAT), ahead === 0 ? strings.common.today : day.format('ddd D')];
  });
  return Object.fromEntries(days);
}

function Plan({ route }: { route: Route }): ReactNode {
  const now = useNow();
  const preferences = usePreferences();
  const figures = useFigures();
  const [form, setForm] = useState(() => newPlanForm(now));
  const change = (patch: Partial<PlanForm>): void => setForm((before) => ({ ...before, ...patch }));
  const plan = planRide(form, route, preferences, now);
  const { duration, hillyMin, request } = plan;

  return (
    <Page shows={[routeList, me]} footer={<ForecastAction routeId={route.id} request={request} />}>
      <Column gap="hair">
        <ThemedText kind="heading">{route.name}</ThemedText>
        <Hint>{routeFacts(route, figures)}</Hint>
        <PlatformCredits of={[route.platform]} />
      </Column>
      <Section title={words.start}>
        <Choice
          label={words.day}
          options={dayOptions(now)}
          perLine={4}
          value={form.day}
          onChange={(day) => change({ day })}
        />
        <Row spread wrap>
          <ThemedText>{words.time}</ThemedText>
          <TimeField
            label={words.time}
            value={form.time}
            shown={figures.clockTime(moment(form.time, 'HH:mm').toISOString())}
            onChange={(time) => change({ time })}
          />
        </Row>
        <FieldError>{plan.startProblem}</FieldError>
      </Section>
      <Section title={words.effort}>
        <Choice
          label={words.effort}
          options={strings.efforts}
          value={form.effort}
          onChange={(effort) => change({ effort })}
        />
      </Section>
      <Section title={words.duration}>
        <Row>
          {(['hours', 'minutes'] as const).map((part) => (
            <Field
              key={part}
              grow
              label={words[part]}
              inputMode="numeric"
              selectTextOnFocus
              value={duration[part]}
              onChangeText={(text) => change({ duration: { ...duration, [part]: text } })}
            />
          ))}
        </Row>
        <FieldError>{plan.durationProblem}</FieldError>
        {!form.duration && (
          <Hint>{words.atSpeed(figures.of('speed', preferences[SPEED_FIELD[form.effort]]))}</Hint>
        )}
        {hillyMin !== null && (
          <Action
            look="outline"
            label={words.hilly(durationLabel(hillyMin))}
            onPress={() => change({ duration: durationText(hillyMin) })}
          />
        )}
      </Section>
      <Section title={words.direction}>
        <Choice
          label={words.direction}
          options={words.directions}
          value={form.direction}
          onChange={(direction) => change({ direction })}
        />
        <StartFromHere
          routeId={route.id}
          joining={form.joining}
          distanceKm={plan.distanceKm}
          figures={figures}
          onChange={(joining) => change({ joining })}
        />
      </Section>
      <DeleteRoute route={route} />
    </Page>
  );
}

export function PlanScreen({ routeId }: { routeId: string }): ReactNode {
  return (
    <ItemPage
      key={routeId}
      list={routeList}
      id={routeId}
      load={loadRoute}
      render={(route) => <Plan route={route} />}
    />
  );
}
