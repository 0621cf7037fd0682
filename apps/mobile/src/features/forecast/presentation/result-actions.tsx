import type { Forecast } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Action, Column, ConfirmedAction, useNow } from '@/components/ui';
import { strings } from '@/localization/strings';
import { deleteForecast } from '../application/deletion';
import { useStanding } from '../application/standing';
import { planAgain } from './replan/plan-again';

const words = strings.deleteForecast;

export function ResultActions({ forecast }: { forecast: Forecast }): ReactNode {
  const { hasRoute, outdatedBy, update, newerId } = useStanding(forecast, useNow());
  const offeredAbove = outdatedBy && !update && !newerId;
  return (
    <Column>
      {hasRoute && !offeredAbove && (
        <Action
          look="outline"
          label={strings.result.planAgain}
          onPress={() => planAgain(forecast)}
        />
      )}
      <ConfirmedAction
        look="danger"
        label={words.action}
        question={{
          title: words.question,
          detail: words.detail,
          answers: [{ value: true, label: words.action, destructive: true }],
        }}
        work={() => deleteForecast(forecast.id)}
        done={words.done}
        next={router.back}
      />
    </Column>
  );
}
