import { SPEED_FIELD } from '@cwg/advice';
import type { ReactNode } from 'react';
import { Action, Field, FieldError, Hint, Row, Section } from '@/components/ui';
import { usePreferences } from '@/features/preferences/application/preferences';
import { durationLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { durationText } from '../../application/planning/plan-form';
import type { SectionProps } from './section-props';

const words = strings.plan;

export function DurationSection({ form, plan, figures, change }: SectionProps): ReactNode {
  const { duration, hillyMin } = plan;
  const speed = figures.of('speed', usePreferences()[SPEED_FIELD[form.effort]]);
  const hints = [
    !form.duration && words.atSpeed(speed),
    form.stops.length > 0 && words.withoutStops,
  ].filter(Boolean);

  return (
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
      <FieldError>{plan.problems.duration}</FieldError>
      {hints.length > 0 && <Hint>{hints.join(' ')}</Hint>}
      {hillyMin !== null && (
        <Action
          look="outline"
          label={words.hilly(durationLabel(hillyMin))}
          onPress={() => change({ duration: durationText(hillyMin) })}
        />
      )}
      {form.duration && (
        <Action
          look="text"
          label={words.resetDuration(durationLabel(plan.flatMin))}
          onPress={() => change({ duration: null })}
        />
      )}
    </Section>
  );
}
