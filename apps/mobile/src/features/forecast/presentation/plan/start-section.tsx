import moment from 'moment';
import type { ReactNode } from 'react';
import { Action, Choice, FieldError, Hint, Section } from '@/components/ui';
import { zoneLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { daysOnOffer, soonestStart } from '../../application/planning/plan-form';
import type { SectionProps } from './section-props';
import { TimeRow } from './time-row';

const words = strings.plan;

export function StartSection(props: SectionProps & { now: number }): ReactNode {
  const { route, form, plan, change, now } = props;
  const days = daysOnOffer(route.timeZone, now).map((day, ahead) => [
    day,
    ahead === 0 ? strings.common.today : moment(day).format('ddd D'),
  ]);
  const soonest = soonestStart(route.timeZone, now);
  const zone = zoneLabel(route.timeZone, plan.request?.startAt ?? now);

  return (
    <Section title={words.start}>
      <Choice<string>
        label={words.day}
        options={Object.fromEntries(days)}
        perLine={4}
        value={form.day}
        onChange={(day) => change({ day })}
      />
      <TimeRow label={words.time} value={form.time} onChange={(time) => change({ time })}>
        <Action look="outline" label={words.now} onPress={() => change(soonest)} />
      </TimeRow>
      {zone && <Hint>{words.inZone(zone)}</Hint>}
      <FieldError>{plan.problems.start}</FieldError>
    </Section>
  );
}
