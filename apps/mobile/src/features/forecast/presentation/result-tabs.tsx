import { Activity, memo, useState, type ReactNode } from 'react';
import { Choice, Column } from '@/components/ui';
import { strings } from '@/localization/strings';
import { MapTab } from './map/map-tab';
import type { TabProps } from './tab-props';
import { WearTab } from './wear/wear-tab';
import { WeatherTab } from './weather/weather-tab';

const words = strings.result;
const TABS = { wear: memo(WearTab), weather: memo(WeatherTab), map: memo(MapTab) };

/** Hidden tabs are prepared in idle time and keep their state. */
export function ResultTabs(props: TabProps): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('wear');
  return (
    <>
      <Choice tabs label={words.views} options={words.tabs} value={tab} onChange={setTab} />
      {Object.entries(TABS).map(([name, Tab]) => (
        <Activity key={name} mode={name === tab ? 'visible' : 'hidden'}>
          <Column gap="l">
            <Tab {...props} />
          </Column>
        </Activity>
      ))}
    </>
  );
}
