import type { Figures } from '@cwg/advice';
import type { Forecast } from '@cwg/contracts';

export interface TabProps {
  forecast: Forecast;
  figures: Figures;
}
