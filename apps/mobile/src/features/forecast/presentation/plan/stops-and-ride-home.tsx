import { MAX_STOPS } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { Action, Column, Field, FieldError, Hint, Row, Section } from '@/components/ui';
import { clockIn, TIME_FORMAT, timeIn } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { pauseIn, type StopText } from '../../application/planning/plan-form';
import type { SectionProps } from './section-props';
import { TimeRow } from './time-row';

const words = strings.plan;
const CAFE_MIN = '30';
const AFTER_WORK = '17:30';

/** Halfway from the last stop to the finish. */
function suggestedStop({ form, plan, figures }: SectionProps): StopText {
  const lastKm = Math.max(0, ...form.stops.map((stop) => pauseIn(stop, figures).km || 0));
  const km = (lastKm + (plan.distanceKm ?? 0)) / 2;
  return { at: String(Math.floor(figures.fromMetric('distance', km))), minutes: CAFE_MIN };
}

function suggestedReturn({ route: { timeZone }, form, plan }: SectionProps): string {
  if (!(plan.arrivalAt > timeIn(timeZone, form.day, AFTER_WORK))) return AFTER_WORK;
  return clockIn(timeZone, plan.arrivalAt).add(2, 'hours').startOf('hour').format(TIME_FORMAT);
}

function Stops({ form: { stops }, plan, figures, change }: SectionProps): ReactNode {
  return (
    <Section title={words.stops}>
      {stops.map((stop, index) => {
        const replace = (...by: StopText[]): void =>
          change({ stops: stops.flatMap((other, at) => (at === index ? by : other)) });
        const field = (part: keyof StopText, label: string) => ({
          label,
          'aria-label': words.ofStop(index + 1, label),
          value: stop[part],
          onChangeText: (text: string) => replace({ ...stop, [part]: text }),
          selectTextOnFocus: true,
          grow: true,
        });
        const remove = words.removeStop(index + 1);
        return (
          <Column key={index} gap="xs">
            <Row>
              <Field {...field('at', words.stopAt(figures.marker))} inputMode="decimal" />
              <Field
                {...field('minutes', words.minutes)}
                inputMode="numeric"
                beside={<Action look="text" icon="close" label={remove} onPress={replace} />}
              />
            </Row>
            <FieldError>{plan.problems.stops[index]}</FieldError>
          </Column>
        );
      })}
    </Section>
  );
}

function RideHome({ form, plan, change, backAt }: SectionProps & { backAt: string }): ReactNode {
  return (
    <Section title={words.rideHome}>
      <TimeRow label={words.backAt} value={backAt} onChange={(time) => change({ backAt: time })}>
        <Action
          look="text"
          icon="close"
          label={words.removeRideHome}
          onPress={() => change({ backAt: null })}
        />
      </TimeRow>
      <Hint>{backAt && backAt < form.time ? words.backNextDay : words.backSameDay}</Hint>
      <FieldError>{plan.problems.rideHome}</FieldError>
    </Section>
  );
}

/** Two quiet buttons, until the rider wants either. */
export function StopsAndRideHome(props: SectionProps): ReactNode {
  const { form, change } = props;
  const addStop = (): void => change({ stops: [...form.stops, suggestedStop(props)] });
  const addRideHome = (): void => change({ backAt: suggestedReturn(props) });
  return (
    <>
      {form.backAt !== null && <RideHome {...props} backAt={form.backAt} />}
      {form.stops.length > 0 && <Stops {...props} />}
      <Row wrap>
        {form.stops.length < MAX_STOPS && (
          <Action grow look="outline" label={words.addStop} onPress={addStop} />
        )}
        {form.backAt === null && (
          <Action grow look="outline" label={words.addRideHome} onPress={addRideHome} />
        )}
      </Row>
    </>
  );
}
