import type { ReactNode } from 'react';
import { Card, Column, GarmentGlyph, Overline, Row, ThemedText } from '@/components/ui';
import { garmentList } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import type { TabProps } from '../tab-props';
import { FeelTrend } from './feel-trend';
import { everydayLine, outfitAtStart, weatherLine } from './headline';

const words = strings.wear;
const GLYPHS_IN_A_ROW = 7;

export function HeadlineCard({ forecast, figures }: TabProps): ReactNode {
  const { recommendation, rideHome } = forecast;
  const { title, worn, others, pocketed, forRideHome } = outfitAtStart(recommendation);
  const everyday = everydayLine(recommendation, figures);
  const carrying = [
    pocketed.length > 0 &&
      words[recommendation.takeBag ? 'toCarry' : 'pockets'](garmentList(pocketed)),
    forRideHome.length > 0 && words.forRideHome(garmentList(forRideHome)),
    recommendation.takeBag && words.bag,
  ].filter((line) => typeof line === 'string');

  return (
    <Card style={{ borderColor: useColors().edge }}>
      <Column gap="xs">
        <Overline>{words.atStart}</Overline>
        <ThemedText kind="headline">{title}</ThemedText>
        {others.length > 0 && <ThemedText>{words.plus(garmentList(others))}</ThemedText>}
        {everyday && <ThemedText kind="strong">{everyday}</ThemedText>}
      </Column>
      <Row wrap gap="xs">
        {worn.map((garment) => (
          <GarmentGlyph
            key={garment}
            garment={garment}
            size={worn.length > GLYPHS_IN_A_ROW ? 28 : 40}
          />
        ))}
      </Row>
      {carrying.length > 0 && (
        <Column gap="xs">
          {carrying.map((line) => (
            <ThemedText key={line} tone="accent">
              {line}
            </ThemedText>
          ))}
        </Column>
      )}
      <ThemedText kind="strong">{weatherLine(forecast, figures)}</ThemedText>
      <FeelTrend forecast={forecast} figures={figures} />
      {rideHome && (
        <ThemedText kind="smallStrong">
          {words.rideHome(figures.time(rideHome.startAt), weatherLine(rideHome, figures))}
        </ThemedText>
      )}
    </Card>
  );
}
