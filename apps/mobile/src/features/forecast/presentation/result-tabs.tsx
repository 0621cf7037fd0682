import { finishOf } from '@cwg/contracts';
import { Activity, memo, useState, type ReactNode } from 'react';
import { Choice, Column, Hint } from '@/components/ui';
import { strings } from '@/localization/strings';
import { MapTab } from './map/map-tab';
import type { TabProps } from './tab-props';
import { WearTab } from './wear/wear-tab';
import { WeatherTab } from './weather/weather-tab';

const words = strings.result;
const [Wear, Weather, RouteMap] = [memo(WearTab), memo(WeatherTab), memo(MapTab)];

/** Hidden tabs are prepared in idle time and keep their state. */
export function ResultTabs({ forecast, figures }: TabProps): ReactNode {
  const [tab, setTab] = useState<keyof typeof words.tabs>('wear');
  const [way, setWay] = useState<keyof typeof strings.weather.legs>('out');
  const leg = (way === 'home' && forecast.rideHome) || forecast;
  const pane = (name: typeof tab, content: ReactNode): ReactNode => (
    <Activity mode={name === tab ? 'visible' : 'hidden'}>
      <Column gap="l">{content}</Column>
    </Activity>
  );
  return (
    <>
      <Choice tabs label={words.views} options={words.tabs} value={tab} onChange={setTab} />
      {tab !== 'wear' && forecast.rideHome && (
        <Choice
          label={strings.weather.leg}
          options={strings.weather.legs}
          value={way}
          onChange={setWay}
        />
      )}
      {tab !== 'wear' && leg.outlook?.offTimetable && (
        <Hint>{strings.weather.offTimetable(figures.time(finishOf(leg)))}</Hint>
      )}
      {pane('wear', <Wear forecast={forecast} figures={figures} />)}
      {pane('weather', <Weather leg={leg} figures={figures} />)}
      {pane('map', <RouteMap key={way} leg={leg} figures={figures} />)}
    </>
  );
}
