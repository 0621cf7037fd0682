import type { Route } from '@cwg/contracts';
import { useState } from 'react';
import { useFigures } from '@/features/preferences/application/preferences';
import { forecastList } from '../forecasts';
import { openingForm, type PlanOrigin } from './opening-form';
import { changedForm, type PlanForm } from './plan-form';

export type ChangeForm = (patch: Partial<PlanForm>) => void;

export function usePlanForm(route: Route, origin: PlanOrigin, now: number): [PlanForm, ChangeForm] {
  const figures = useFigures();
  const loaded = forecastList.use((forecasts) => forecasts !== null);
  const open = () => {
    const earlier = forecastList.value?.filter(({ routeId }) => routeId === route.id) ?? [];
    const form = openingForm({ ...origin, timeZone: route.timeZone, earlier, figures, now });
    return { form, loaded, figures, timeZone: route.timeZone };
  };
  const [opened, setOpened] = useState(open);
  const [edited, setEdited] = useState<PlanForm>();
  // On a new device, or just after an upgrade, these can arrive when the form is already open.
  const overtaken =
    opened.loaded !== loaded || opened.figures !== figures || opened.timeZone !== route.timeZone;
  if (overtaken) setOpened(open());

  return [
    edited ?? opened.form,
    (patch) => setEdited((form = opened.form) => changedForm(form, patch)),
  ];
}
