import type { Forecast } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Action,
  Column,
  ConfirmedAction,
  FieldError,
  Hint,
  Row,
  Section,
  useNow,
} from '@/components/ui';
import { strings } from '@/localization/strings';
import { space } from '@/theme/theme';
import { giveFeedback } from '../../application/feedback';
import { useNextRide } from '../../application/planned-rides';
import { useStanding } from '../../application/standing';
import { ForecastRow } from '../forecast-row';
import { useForecasting } from '../use-forecasting';

const words = strings.nextRide;

function NextRideActions({ forecast, now }: { forecast: Forecast; now: number }): ReactNode {
  const { outdatedBy, update, scope } = useStanding(forecast, now);
  const { run, busy, failure } = useForecasting('push');
  return (
    <Column gap="xs" style={styles.actions}>
      {outdatedBy === 'preferences' && <Hint>{strings.result.outdated.preferences}</Hint>}
      <Row wrap>
        {outdatedBy && update && (
          <Action
            grow
            label={strings.result.update[scope]}
            busy={busy}
            onPress={() => run(update)}
          />
        )}
        <ConfirmedAction
          grow
          look="text"
          label={words.remove}
          question={{
            title: words.question,
            detail: words.detail,
            answers: [{ value: true, label: words.remove }],
          }}
          work={() => giveFeedback(forecast.id, 'skipped')}
          done={words.removed}
        />
      </Row>
      <FieldError>{failure?.message}</FieldError>
    </Column>
  );
}

export function NextRide(): ReactNode {
  const now = useNow();
  const forecast = useNextRide(now);
  if (!forecast) return null;
  return (
    <Section title={words.title}>
      <ForecastRow forecast={forecast}>
        <NextRideActions key={forecast.id} forecast={forecast} now={now} />
      </ForecastRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.l, paddingVertical: space.s },
});
