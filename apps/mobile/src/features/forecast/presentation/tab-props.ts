import type { Figures } from '@cwg/advice';
import type { Forecast, ForecastLeg } from '@cwg/contracts';

export interface TabProps {
  forecast: Forecast;
  figures: Figures;
}

/** For the tabs that show one way at a time. */
export interface LegProps {
  leg: ForecastLeg;
  figures: Figures;
}
