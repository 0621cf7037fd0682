import type { Figures } from '@cwg/advice';
import type { Route } from '@cwg/contracts';
import type { PlanForm } from '../../application/planning/plan-form';
import type { RidePlan } from '../../application/planning/ride-plan';
import type { ChangeForm } from '../../application/planning/use-plan-form';

export interface SectionProps {
  route: Route;
  form: PlanForm;
  plan: RidePlan;
  figures: Figures;
  change: ChangeForm;
}
