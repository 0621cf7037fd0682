import { finishOf, MAX_COMFORT_OFFSET_C, type Feedback, type Preferences } from '@cwg/contracts';
import { changePreferences } from '../accounts/preferences';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import { findForecast, forecastNotFound } from './forecast-store';

/** A lower offset gives warmer advice. */
const STEP_C: Record<Feedback, number> = { cold: -1, right: 0, warm: 1, skipped: 0 };

function withinRange(offsetC: number): number {
  return Math.max(-MAX_COMFORT_OFFSET_C, Math.min(MAX_COMFORT_OFFSET_C, offsetC));
}

/** A ride counts once: a new answer first undoes what the last one did. */
export function recordFeedback(
  db: Database,
  user_id: string,
  forecast_id: string,
  feedback: Feedback,
  now: number,
): Promise<Preferences> {
  return db.transaction().execute((trx) =>
    changePreferences(trx, user_id, async ({ comfortOffsetC }) => {
      const forecast = await findForecast(trx, user_id, forecast_id, now);
      if (!forecast) throw forecastNotFound();
      if (feedback !== 'skipped' && now < Date.parse(finishOf(forecast))) {
        throw new ApiError('conflict', 'That ride is not over yet.');
      }
      if (forecast.feedback === feedback) return {};

      const earlier = await trx
        .deleteFrom('ride_feedback')
        .where('user_id', '=', user_id)
        .where('forecast_id', '=', forecast_id)
        .returning('offset_step')
        .executeTakeFirst();
      const beforeC = withinRange(comfortOffsetC - (earlier?.offset_step ?? 0));
      const afterC = withinRange(beforeC + STEP_C[feedback]);
      await trx
        .insertInto('ride_feedback')
        .values({ user_id, forecast_id, feedback, offset_step: afterC - beforeC })
        .execute();
      return { comfortOffsetC: afterC };
    }),
  );
}
